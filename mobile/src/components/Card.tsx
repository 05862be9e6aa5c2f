import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'

import { elevation, radii, spacing } from '@/constants/layout'
import { useColors } from '@/hooks/useColors'

export function Card({ style, ...props }: ViewProps) {
  return <View style={[styles.card, { backgroundColor: useColors().surface }, style]} {...props} />
}

export function Divider() {
  return <View style={[styles.divider, { backgroundColor: useColors().border }]} />
}

/** A card of rows with a divider between them. Without rows it renders nothing. */
export function RowCard({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement)
  if (rows.length === 0) return null
  return (
    <Card style={styles.rowCard}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  )
}

/** One row of a virtualized list that looks like a RowCard. */
export function RowCardSegment({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>) {
  const backgroundColor = useColors().surface
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment, { backgroundColor }]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, padding: spacing.lg, gap: spacing.md, ...elevation.card },
  rowCard: { paddingVertical: 0, gap: 0 },
  divider: { height: 1 },
  segment: { paddingHorizontal: spacing.lg },
  firstSegment: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastSegment: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
})
