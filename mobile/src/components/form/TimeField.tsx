import { lightFormat } from 'date-fns/lightFormat'
import { useState } from 'react'
import { useController, type FieldValues } from 'react-hook-form'

import { Field, type FieldProps } from './Field'
import { PickerButton } from './PickerButton'
import { useServices } from '@/services/context'
import { parseTimeOfDay, type TimeString } from '@/utils/dates'
import { formatTime } from '@/utils/formatDates'

type TimeFieldProps<Values extends FieldValues> = FieldProps<Values, TimeString> & {
  /** Runs after the user picked `time`, for example to move an end time along. */
  onPick?(time: TimeString, previousTime: TimeString): void
}

export function TimeField<Values extends FieldValues>({ control, name, label, hint, onPick }: TimeFieldProps<Values>) {
  const { DatePicker } = useServices()
  const { field, fieldState } = useController({ control, name })
  const [isOpen, setIsOpen] = useState(false)
  const value = parseTimeOfDay(field.value)

  function confirmTime(pickedTime: Date): void {
    const time = lightFormat(pickedTime, 'HH:mm')
    setIsOpen(false)
    field.onChange(time)
    onPick?.(time, field.value)
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <PickerButton
        label={label}
        icon="clock"
        valueText={formatTime(value)}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker title={label} mode="time" value={value} onConfirm={confirmTime} onCancel={() => setIsOpen(false)} />
      )}
    </Field>
  )
}
