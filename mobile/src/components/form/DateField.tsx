import { endOfDay } from 'date-fns/endOfDay'
import { useState } from 'react'
import { useController, type FieldValues } from 'react-hook-form'

import { Field, type FieldProps } from './Field'
import { PickerButton } from './PickerButton'
import { useServices } from '@/services/context'
import { getToday, parseDate, toDateString, type DateString } from '@/utils/dates'
import { formatDate, type DateStyle } from '@/utils/formatDates'

// The range that the server accepts.
const MIN_DATE = '1900-01-01'
const MAX_DATE = '2199-12-31'

type DateFieldProps<Values extends FieldValues> = FieldProps<Values, DateString | null> & {
  dateStyle?: DateStyle
  minimumDate?: DateString
  maximumDate?: DateString
  placeholder?: string
  /** Adds a button that sets the value to null. */
  isOptional?: boolean
  /** Runs after the user picked `date`, for example to move an end date along. */
  onPick?(date: DateString, previousDate: DateString | null): void
}

export function DateField<Values extends FieldValues>(props: DateFieldProps<Values>) {
  const { control, name, label, hint, placeholder, isOptional, onPick } = props
  const { dateStyle = 'weekdayShort', minimumDate = MIN_DATE, maximumDate = MAX_DATE } = props
  const { DatePicker } = useServices()
  const { field, fieldState } = useController({ control, name })
  const [isOpen, setIsOpen] = useState(false)
  const value: DateString | null = field.value

  function confirmDate(pickedDate: Date): void {
    setIsOpen(false)
    field.onChange(toDateString(pickedDate))
    onPick?.(toDateString(pickedDate), value)
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <PickerButton
        label={label}
        icon="calendar"
        valueText={value && formatDate(value, dateStyle)}
        placeholder={placeholder}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
        onClear={isOptional ? () => field.onChange(null) : undefined}
      />
      {isOpen && (
        <DatePicker
          title={label}
          mode="date"
          value={parseDate(value ?? (minimumDate > getToday() ? minimumDate : getToday()))}
          minimumDate={parseDate(minimumDate)}
          maximumDate={endOfDay(parseDate(maximumDate))}
          onConfirm={confirmDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </Field>
  )
}
