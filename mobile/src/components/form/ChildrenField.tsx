import { useController, type FieldValues } from 'react-hook-form'

import { ChoiceChip } from '../ChoiceChip'
import { ChoiceGroup } from './ChoiceField'
import { Field, type FieldProps } from './Field'
import { useChildNames } from '@/hooks/useChildNames'

/** Any number of the family's children. Without children it renders nothing. */
export function ChildrenField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, string[]>) {
  const { children } = useChildNames()
  const { field, fieldState } = useController({ control, name })
  const selectedIds: string[] = field.value
  if (children.length === 0) return null

  function toggleChild(childId: string): void {
    field.onChange(
      selectedIds.includes(childId) ? selectedIds.filter((id) => id !== childId) : [...selectedIds, childId]
    )
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <ChoiceGroup role="group" label={label}>
        {children.map((child) => (
          <ChoiceChip
            key={child.id}
            role="checkbox"
            label={child.name}
            icon={selectedIds.includes(child.id) ? 'check' : undefined}
            isSelected={selectedIds.includes(child.id)}
            onPress={() => toggleChild(child.id)}
          />
        ))}
      </ChoiceGroup>
    </Field>
  )
}
