import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon, type IconName } from './Icon'
import { IconBadge } from './IconBadge'
import { Text } from './Text'
import { Touchable } from './Touchable'
import type { Tone } from '@/constants/colors'
import { spacing } from '@/constants/layout'

interface ListRowProps {
  title: string
  subtitle?: string | null
  icon?: IconName
  tone?: Tone
  /** Replaces the icon, for example with an avatar. */
  leading?: ReactNode
  /** Replaces the chevron of a pressable row. It must not hold a control if the row is pressable. */
  trailing?: ReactNode
  /** Shown below the subtitle, for example chips. */
  footer?: ReactNode
  onPress?(): void
}

export function ListRow({ title, subtitle, icon, tone, leading, trailing, footer, onPress }: ListRowProps) {
  const content = (
    <>
      {leading ?? (icon && <IconBadge icon={icon} tone={tone} />)}
      <View style={styles.texts}>
        <Text variant="rowTitle">{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {footer}
      </View>
      {trailing || (onPress && <Icon name="chevron-right" color="textTertiary" />)}
    </>
  )
  if (!onPress) return <View style={styles.row}>{content}</View>
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: 62, paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 1 },
})
