import { useController, type FieldValues } from 'react-hook-form'

import { Field, type FieldProps } from './Field'
import { getReturnKeyProps } from './returnKey'
import { TextInput, type TextInputProps } from './TextInput'

type TextFieldProps<Values extends FieldValues> = FieldProps<Values, string> &
  Omit<TextInputProps, 'value' | 'hasError' | 'ref'> & {
    /** Runs on the return key, which then reads "next". Usually `form.setFocus` of the following field. */
    onNext?(): void
  }

export function TextField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const { control, name, label, hint, onNext, onChangeText, ...inputProps } = props
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name })

  return (
    <Field label={label} hint={hint} error={error?.message}>
      <TextInput
        ref={ref}
        label={label}
        value={value}
        onChangeText={(text) => {
          onChange(text)
          onChangeText?.(text)
        }}
        onBlur={onBlur}
        hasError={Boolean(error)}
        {...(!inputProps.multiline && getReturnKeyProps(onNext))}
        {...inputProps}
      />
    </Field>
  )
}
