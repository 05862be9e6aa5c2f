import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type DimensionValue } from 'react-native'

import { RowCard } from './Card'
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

export function SkeletonRows({ rowCount = 3 }: { rowCount?: number }) {
  const { t } = useTranslation()
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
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
    </View>
  )
}

export function SkeletonFields({ fieldCount }: { fieldCount: number }) {
  const { t } = useTranslation()
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.fields}>
      {Array.from({ length: fieldCount }, (_, index) => (
        <View key={index} style={styles.field}>
          <SkeletonBlock width="30%" height={14} />
          <SkeletonBlock height={52} radius={radii.input} />
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  fields: { gap: spacing.lg },
  field: { gap: spacing.sm },
  lines: { flex: 1, gap: spacing.sm },
})
