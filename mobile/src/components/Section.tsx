import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from './Text'
import { Touchable } from './Touchable'
import { MIN_TOUCH_SIZE, spacing } from '@/constants/layout'

interface SectionHeaderProps {
  title: string
  action?: { label: string; onPress(): void }
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text variant="section" role="heading" style={styles.title}>
        {title}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" color="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  )
}

export function Section({ children, ...headerProps }: PropsWithChildren<SectionHeaderProps>) {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: {
    minHeight: 28,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    paddingHorizontal: spacing.xs,
    gap: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  // The negative margin keeps a full touch target without making the header taller.
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    marginVertical: -spacing.sm,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
})
