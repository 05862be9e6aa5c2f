import { StyleSheet, View } from 'react-native'

import { Button } from './Button'
import type { IconName } from './Icon'
import { Illustration } from './Illustration'
import { Text } from './Text'
import { spacing } from '@/constants/layout'

interface EmptyStateProps {
  icon: IconName
  title: string
  message: string
  action?: { label: string; icon?: IconName; isBusy?: boolean; onPress(): void }
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <Illustration icon={icon} />
      <Text variant="heading" isCentered>
        {title}
      </Text>
      <Text isCentered>{message}</Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xxl, paddingHorizontal: spacing.lg, gap: spacing.sm },
  action: { marginTop: spacing.md, alignSelf: 'center', paddingHorizontal: spacing.xl },
})
