import { Picker } from '@react-native-picker/picker'
import { useState } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Button } from '../Button'
import type { IconName } from '../Icon'
import type { Option } from '../SegmentedControl'
import { Sheet } from '../Sheet'
import { Field, type FieldProps } from './Field'
import { PickerButton } from './PickerButton'
import { radii } from '@/constants/layout'
import { typography } from '@/constants/typography'
import { useColors } from '@/hooks/useColors'

type SelectFieldProps<Values extends FieldValues> = FieldProps<Values, string> & {
  icon: IconName
  options: Option<string>[]
  onPick?(value: string): void
}

/** One of many options, in the platform's picker. */
export function SelectField<Values extends FieldValues>(props: SelectFieldProps<Values>) {
  const { control, name, label, hint, icon, options, onPick } = props
  const { t } = useTranslation()
  const colors = useColors()
  const { field, fieldState } = useController({ control, name })
  const [isOpen, setIsOpen] = useState(false)
  const selectedOption = options.find((option) => option.value === field.value)

  function selectValue(value: string): void {
    field.onChange(value)
    onPick?.(value)
  }

  function confirmSelection(): void {
    // Without a selection the picker shows the first option and reports no change.
    if (!selectedOption && options[0]) selectValue(options[0].value)
    setIsOpen(false)
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <PickerButton
        label={label}
        icon={icon}
        valueText={selectedOption?.label ?? null}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <Picker<string>
          testID="select-picker"
          accessibilityLabel={label}
          selectedValue={field.value}
          onValueChange={selectValue}
          dropdownIconColor={colors.textTertiary}
          itemStyle={{ color: colors.textPrimary }}
          style={[styles.picker, { color: colors.textPrimary, backgroundColor: colors.background }]}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
        <Button label={t('common.done')} onPress={confirmSelection} />
      </Sheet>
    </Field>
  )
}

const styles = StyleSheet.create({
  picker: {
    minHeight: 52,
    borderWidth: 0,
    borderRadius: radii.input,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
})
