import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type DimensionValue, type ViewProps } from 'react-native'

import { Card, RowCard } from './Card'
import { radii, spacing } from '@/constants/layout'
import { useColors } from '@/hooks/useColors'

interface SkeletonBlockProps {
  height: number
  width?: DimensionValue
  radius?: number
}

export function SkeletonBlock({ height, width = '100%', radius = radii.badge }: SkeletonBlockProps) {
  return <View style={{ height, width, borderRadius: radius, backgroundColor: useColors().neutralTint }} />
}

/** A screen reader reads the whole container as one loading indicator. */
function useLoadingProps(): ViewProps {
  const { t } = useTranslation()
  return { accessible: true, role: 'progressbar', 'aria-label': t('common.loading') }
}

export function SkeletonView(props: ViewProps) {
  return <View {...useLoadingProps()} {...props} />
}

export function SkeletonCard(props: ViewProps) {
  return <Card {...useLoadingProps()} {...props} />
}

/** An avatar beside a name. */
export function SkeletonByline() {
  return (
    <View style={styles.byline}>
      <SkeletonBlock width={40} height={40} radius={radii.pill} />
      <SkeletonBlock width="45%" height={14} />
    </View>
  )
}

export function SkeletonRows({ rowCount = 3 }: { rowCount?: number }) {
  return (
    <SkeletonView>
      <RowCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={40} height={40} />
            <View style={styles.lines}>
              <SkeletonBlock width="60%" height={14} />
              <SkeletonBlock width="40%" height={11} />
            </View>
          </View>
        ))}
      </RowCard>
    </SkeletonView>
  )
}

export function SkeletonFields({ fieldCount }: { fieldCount: number }) {
  return (
    <SkeletonView style={styles.fields}>
      {Array.from({ length: fieldCount }, (_, index) => (
        <View key={index} style={styles.field}>
          <SkeletonBlock width="30%" height={14} />
          <SkeletonBlock height={52} radius={radii.input} />
        </View>
      ))}
    </SkeletonView>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fields: { gap: spacing.lg },
  field: { gap: spacing.sm },
  lines: { flex: 1, gap: spacing.sm },
})
