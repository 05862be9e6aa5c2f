import { useTranslation } from 'react-i18next'

import type { NightRead } from '@/api/schema'
import type { Tone } from '@/constants/colors'
import { useChildNames } from '@/hooks/useChildNames'
import { useHomes } from '@/hooks/useHomes'

/** Returns the function that words one date's nights. It names the children unless all of them share the home. */
export function useNightLabels(): (nights: NightRead[]) => { label: string; tone: Tone }[] {
  const { t } = useTranslation()
  const homes = useHomes()
  const { children, formatChildNames } = useChildNames()

  return (nights) =>
    nights.map(({ home, childIds }) => ({
      tone: homes[home].tone,
      label:
        childIds.length === children.length
          ? t('calendar.nightAt', { home: homes[home].label })
          : t('calendar.childrenAt', { names: formatChildNames(childIds), home: homes[home].label }),
    }))
}
