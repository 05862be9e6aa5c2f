import { useTranslation } from 'react-i18next'

import type { DayEntry } from './dayEntries'
import { useChildNames } from '@/hooks/useChildNames'
import { useHomes } from '@/hooks/useHomes'

export function useEntryTitle(): (entry: DayEntry) => string {
  const { t } = useTranslation()
  const homes = useHomes()
  const { formatChildNames } = useChildNames()

  return (entry) => {
    if (entry.kind === 'event') return entry.occurrence.title
    if (entry.kind === 'handover') return t('calendar.handoverTo', { home: homes[entry.handover.toHome].label })
    return t('calendar.birthday', { name: formatChildNames([entry.birthday.childId]), age: entry.birthday.age })
  }
}
