import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon, type IconName } from './Icon'
import { IconBadge } from './IconBadge'
import { Text } from './Text'
import { Touchable } from './Touchable'
import type { Tone } from '@/constants/colors'
import { spacing } from '@/constants/layout'
import { useFontScale } from '@/hooks/useFontScale'

/** At a font scale of 1. If `trailing` would leave less for the texts, it moves below them. */
const MIN_TEXT_WIDTH = 130
/** A word this long, such as an email address, does not fit on one line at the full font scale. */
const LONG_WORD_PATTERN = /[^\s-]{15}/
const LONG_WORD_MAX_FONT_SCALE = 1.3

function getMaxFontScale(text: string): number | undefined {
  return LONG_WORD_PATTERN.test(text) ? LONG_WORD_MAX_FONT_SCALE : undefined
}

interface ListRowProps {
  title: string
  titleLineCount?: number
  subtitle?: string | null
  /** Omitted with large text, which needs the width. */
  icon?: IconName
  tone?: Tone
  /** Replaces the icon, for example with an avatar. */
  leading?: ReactNode
  /** Replaces the chevron of a pressable row. It must not hold a control if the row is pressable. */
  trailing?: ReactNode
  /** Shown below the subtitle, for example chips. */
  footer?: ReactNode
  /** A button at the trailing edge, in place of the chevron. It never moves below the texts. */
  control?: ReactNode
  isDisabled?: boolean
  onPress?(): void
}

export function ListRow(props: ListRowProps) {
  const { title, titleLineCount, subtitle, icon, tone, leading, trailing, footer, control, isDisabled, onPress } = props
  const { fontScale, isLargeText } = useFontScale()
  const content = (
    <>
      {leading ?? (icon && !isLargeText && <IconBadge icon={icon} tone={tone} />)}
      <View style={styles.body}>
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text
            variant="rowTitle"
            color={isDisabled ? 'textTertiary' : undefined}
            numberOfLines={titleLineCount}
            maxFontSizeMultiplier={getMaxFontScale(title)}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" maxFontSizeMultiplier={getMaxFontScale(subtitle)}>
              {subtitle}
            </Text>
          ) : null}
          {footer}
        </View>
        {trailing}
      </View>
      {onPress && !trailing && !control && <Icon name="chevron-right" color="textTertiary" />}
    </>
  )
  const rowStyle = [styles.row, Boolean(control) && styles.fill]
  const row = onPress ? (
    <Touchable onPress={onPress} disabled={isDisabled} style={rowStyle}>
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle}>{content}</View>
  )
  if (!control) return row
  return (
    <View style={styles.controlRow}>
      {row}
      {control}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: 62, paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  controlRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: 1 },
})
