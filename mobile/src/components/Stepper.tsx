import { StyleSheet, View } from 'react-native'

import type { IconName } from './Icon'
import { IconButton } from './IconButton'
import { Text } from './Text'
import { spacing } from '@/constants/layout'

interface Step {
  icon: IconName
  label: string
  isDisabled?: boolean
}

interface StepperProps {
  valueText: string
  previous: Step
  next: Step
  onStep(direction: -1 | 1): void
}

export function Stepper({ valueText, previous, next, onStep }: StepperProps) {
  return (
    <View style={styles.stepper}>
      <IconButton {...previous} variant="tinted" onPress={() => onStep(-1)} />
      <Text variant="rowTitle" isCentered aria-live="polite" maxFontSizeMultiplier={1.4} style={styles.value}>
        {valueText}
      </Text>
      <IconButton {...next} variant="tinted" onPress={() => onStep(1)} />
    </View>
  )
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flexGrow: 1, flexShrink: 1 },
})
