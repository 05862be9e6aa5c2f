import { useController, type FieldValues } from 'react-hook-form'

import { RowCard } from '../Card'
import { SwitchRow } from '../SwitchRow'
import type { FieldProps } from './Field'

export function SwitchField<Values extends FieldValues>({ control, name, label, hint }: FieldProps<Values, boolean>) {
  const { field } = useController({ control, name })
  return (
    <RowCard>
      <SwitchRow title={label} subtitle={hint} value={field.value} onChange={field.onChange} />
    </RowCard>
  )
}
