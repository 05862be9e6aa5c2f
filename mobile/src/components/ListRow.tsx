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
  titleLineCount?: number
  subtitle?: string | null
  icon?: IconName
  tone?: Tone
  /** Replaces the icon, for example with an avatar. */
  leading?: ReactNode
  /** Replaces the chevron of a pressable row. It must not hold a control if the row is pressable. */
  trailing?: ReactNode
  /** Shown below the subtitle, for example chips. */
  footer?: ReactNode
  /** A second control beside a pressable row, in place of the chevron. */
  control?: ReactNode
  isDisabled?: boolean
  onPress?(): void
}

export function ListRow(props: ListRowProps) {
  const { title, titleLineCount, subtitle, icon, tone, leading, trailing, footer, control, isDisabled, onPress } = props
  const content = (
    <>
      {leading ?? (icon && <IconBadge icon={icon} tone={tone} />)}
      <View style={styles.texts}>
        <Text variant="rowTitle" color={isDisabled ? 'textTertiary' : undefined} numberOfLines={titleLineCount}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {footer}
      </View>
      {trailing || (onPress && !control && <Icon name="chevron-right" color="textTertiary" />)}
    </>
  )
  if (!onPress) return <View style={styles.row}>{content}</View>
  const pressableRow = (
    <Touchable onPress={onPress} disabled={isDisabled} style={[styles.row, Boolean(control) && styles.fill]}>
      {content}
    </Touchable>
  )
  if (!control) return pressableRow
  return (
    <View style={styles.controlRow}>
      {pressableRow}
      {control}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: 62, paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  controlRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  texts: { flex: 1, gap: 1 },
})
