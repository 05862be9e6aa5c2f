import type { PropsWithChildren } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'

import { ChoiceChip } from '../ChoiceChip'
import type { IconName } from '../Icon'
import type { Option } from '../SegmentedControl'
import { Field, type FieldProps } from './Field'
import { spacing } from '@/constants/layout'

type ChoiceFieldProps<Values extends FieldValues, Value> = FieldProps<Values, unknown> & {
  options: (Option<Value> & { icon?: IconName })[]
}

export function ChoiceGroup({
  label,
  role,
  children,
}: PropsWithChildren<{ label: string; role: 'radiogroup' | 'group' }>) {
  return (
    <View role={role} aria-label={label} style={styles.group}>
      {children}
    </View>
  )
}

/** One of a few options, as chips. */
export function ChoiceField<Values extends FieldValues, Value>(props: ChoiceFieldProps<Values, Value>) {
  const { control, name, label, hint, options } = props
  const { field, fieldState } = useController({ control, name })
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <ChoiceGroup role="radiogroup" label={label}>
        {options.map((option) => (
          <ChoiceChip
            key={String(option.value)}
            label={option.label}
            icon={option.icon}
            isSelected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </ChoiceGroup>
    </Field>
  )
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
})
