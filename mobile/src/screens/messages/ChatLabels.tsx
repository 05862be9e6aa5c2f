import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import type { MessageStatus } from './describeStatus'
import { Chip } from '@/components/Chip'
import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import type { Tone } from '@/constants/colors'
import { spacing } from '@/constants/layout'

export const DaySeparator = memo(function DaySeparator({ label }: { label: string }) {
  return (
    <View accessible role="heading" style={styles.day}>
      <Chip label={label} />
    </View>
  )
})

export const SenderLabel = memo(function SenderLabel({ name, tone }: { name: string; tone: Tone }) {
  return (
    <Text variant="label" color={tone} numberOfLines={1} style={styles.sender}>
      {name}
    </Text>
  )
})

export const StatusLine = memo(function StatusLine({
  label,
  icon,
  isWarning,
  isOwn,
}: MessageStatus & { isOwn: boolean }) {
  const color = isWarning ? 'warning' : 'textTertiary'
  return (
    <View style={[styles.status, isOwn && styles.ownStatus]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="caption" color={color} style={styles.statusLabel}>
        {label}
      </Text>
    </View>
  )
})

const LABEL_INSET = spacing.lg + 6

const styles = StyleSheet.create({
  day: { alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.md },
  sender: { paddingHorizontal: LABEL_INSET, paddingBottom: spacing.xs },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: LABEL_INSET,
    paddingBottom: spacing.md,
  },
  ownStatus: { justifyContent: 'flex-end' },
  statusLabel: { flexShrink: 1, fontSize: 13 },
})
