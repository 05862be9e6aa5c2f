import { useTranslation } from 'react-i18next'

import { ChoiceChip } from './ChoiceChip'
import { useChildNames } from '@/hooks/useChildNames'

interface ChildFilterChipsProps {
  childId: string | undefined
  onChange(childId: string | undefined): void
}

/** "Everyone" and one chip per child, for a ChoiceChipBar. */
export function ChildFilterChips({ childId, onChange }: ChildFilterChipsProps) {
  const { t } = useTranslation()
  const { children } = useChildNames()
  return [{ id: undefined, name: t('common.everyone') }, ...children].map(({ id, name }) => (
    <ChoiceChip key={String(id)} label={name} isSelected={id === childId} onPress={() => onChange(id)} />
  ))
}
