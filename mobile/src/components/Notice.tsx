import { StyleSheet, View } from 'react-native'

import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'
import { getErrorMessage } from '@/api/errors'
import type { Tone } from '@/constants/colors'
import { MIN_TOUCH_SIZE, radii, spacing } from '@/constants/layout'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useColors } from '@/hooks/useColors'

interface NoticeProps {
  message: string
  tone?: Tone
  icon?: IconName
  maxFontScale?: number
  onPress?(): void
}

export function Notice({ message, tone = 'warning', icon = 'info', maxFontScale, onPress }: NoticeProps) {
  const style = [styles.notice, { backgroundColor: useColors()[`${tone}Tint`] }]
  const content = (
    <>
      <Icon name={icon} size={18} color={tone} />
      <Text variant="label" color={tone} maxFontSizeMultiplier={maxFontScale} style={styles.message}>
        {message}
      </Text>
      {onPress && <Icon name="chevron-right" size={18} color={tone} />}
    </>
  )
  if (!onPress) return <View style={style}>{content}</View>
  return (
    <Touchable aria-label={message} onPress={onPress} style={style}>
      {content}
    </Touchable>
  )
}

/** Shows and announces the calm message for `error`. Without an error it renders nothing. */
export function ErrorNotice({ error }: { error: unknown }) {
  const message = error ? getErrorMessage(error) : null
  useAnnouncement(message)
  return message ? <Notice message={message} icon="alert-circle" /> : null
}

const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.input,
  },
  message: { flex: 1 },
})
