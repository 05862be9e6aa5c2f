import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { MessageStatus } from './describeStatus'
import { Chip } from '@/components/Chip'
import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import type { Tone } from '@/constants/colors'
import { MIN_TOUCH_SIZE, spacing } from '@/constants/layout'
import { joinDetails } from '@/utils/text'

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

interface StatusLineProps extends MessageStatus {
  messageId: string
  isOwn: boolean
  /** Makes the line a button. */
  onShowDetails?(messageId: string): void
}

export const StatusLine = memo(function StatusLine(props: StatusLineProps) {
  const { label, icon, isWarning, messageId, isOwn, onShowDetails } = props
  const { t } = useTranslation()
  const color = isWarning ? 'warning' : 'textTertiary'
  const style = [styles.status, isOwn && styles.ownStatus]
  const content = (
    <>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="caption" color={color} style={styles.statusLabel}>
        {label}
      </Text>
    </>
  )
  if (!onShowDetails) return <View style={style}>{content}</View>
  return (
    <Touchable
      aria-label={joinDetails(label, t('messages.details'))}
      onPress={() => onShowDetails(messageId)}
      style={[style, styles.statusButton]}
    >
      {content}
      <Icon name="chevron-right" size={16} color={color} />
    </Touchable>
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
  statusButton: { minHeight: MIN_TOUCH_SIZE, paddingBottom: spacing.xl },
  statusLabel: { flexShrink: 1, fontSize: 13 },
})
