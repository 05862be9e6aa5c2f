import type { PropsWithChildren } from 'react'
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { Text } from '../Text'
import { radii, spacing } from '@/constants/layout'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useColors } from '@/hooks/useColors'

/** The props of a field that edits a form value of type `Value`. */
export interface FieldProps<Values extends FieldValues, Value> {
  control: Control<Values, unknown, unknown>
  name: FieldPathByValue<Values, Value>
  label: string
  hint?: string
}

interface FieldFrameProps {
  label: string
  hint?: string
  error?: string
}

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldFrameProps>) {
  useAnnouncement(error && `${label}: ${error}`)
  return (
    <View style={styles.field}>
      <Text variant="label" style={styles.text}>
        {label}
      </Text>
      {children}
      {error || hint ? (
        <Text
          variant="caption"
          color={error ? 'warning' : undefined}
          role={error ? 'alert' : undefined}
          style={styles.text}
        >
          {error ?? hint}
        </Text>
      ) : null}
    </View>
  )
}

/** The box that text, date and select controls share. */
export function useInputBoxStyle({
  isFocused,
  hasError,
}: {
  isFocused?: boolean
  hasError?: boolean
}): StyleProp<ViewStyle> {
  const colors = useColors()
  const restingColor = isFocused ? colors.primary : colors.border
  return [styles.box, { backgroundColor: colors.surface, borderColor: hasError ? colors.warning : restingColor }]
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  text: { paddingHorizontal: spacing.xs },
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderRadius: radii.input,
  },
})
