import { Picker } from '@react-native-picker/picker'
import { useRef, useState } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet, View } from 'react-native'

import { Button } from '../Button'
import type { IconName } from '../Icon'
import type { Option } from '../SegmentedControl'
import { Sheet } from '../Sheet'
import { Field, type FieldProps } from './Field'
import { PickerButton } from './PickerButton'
import { radii } from '@/constants/layout'
import { typography } from '@/constants/typography'
import { useColors } from '@/hooks/useColors'

/** Android's picker opens a dialog of its own. The iOS picker is a wheel, which needs a sheet. */
const HAS_PICKER_DIALOG = Platform.OS === 'android'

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
  const dialogPickerRef = useRef<Picker<string>>(null)
  const selectedOption = options.find((option) => option.value === field.value)

  function selectValue(value: string): void {
    // Android also reports a tap on the selected option.
    if (value === field.value) return
    field.onChange(value)
    onPick?.(value)
  }

  function confirmSelection(): void {
    // Without a selection the picker shows the first option and reports no change.
    if (!selectedOption && options[0]) selectValue(options[0].value)
    setIsOpen(false)
  }

  const pickerProps = {
    testID: `${name}-picker`,
    selectedValue: field.value,
    onValueChange: selectValue,
    children: options.map((option) => <Picker.Item key={option.value} {...option} />),
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <PickerButton
        label={label}
        icon={icon}
        valueText={selectedOption?.label ?? null}
        hasError={fieldState.invalid}
        hasChevron
        onPress={() => (HAS_PICKER_DIALOG ? dialogPickerRef.current?.focus() : setIsOpen(true))}
      />
      {HAS_PICKER_DIALOG ? (
        <View aria-hidden style={styles.dialogAnchor}>
          <Picker<string> ref={dialogPickerRef} mode="dialog" prompt={label} {...pickerProps} />
        </View>
      ) : (
        <Sheet isVisible={isOpen} title={label} onClose={() => setIsOpen(false)}>
          <Picker<string>
            accessibilityLabel={label}
            itemStyle={{ color: colors.textPrimary }}
            style={[styles.picker, { color: colors.textPrimary, backgroundColor: colors.background }]}
            {...pickerProps}
          />
          <Button label={t('common.done')} onPress={confirmSelection} />
        </Sheet>
      )}
    </Field>
  )
}

const styles = StyleSheet.create({
  dialogAnchor: { position: 'absolute', width: '100%', opacity: 0, pointerEvents: 'none' },
  picker: {
    minHeight: 52,
    borderWidth: 0,
    borderRadius: radii.input,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
})
