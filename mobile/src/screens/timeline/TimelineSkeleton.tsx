import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/Card'
import { SkeletonBlock } from '@/components/Skeleton'
import { radii, spacing } from '@/constants/layout'

export function TimelineSkeleton() {
  const { t } = useTranslation()
  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')}>
      <View style={styles.header}>
        <SkeletonBlock width={40} height={40} radius={radii.pill} />
        <SkeletonBlock width="45%" height={14} />
      </View>
      <SkeletonBlock width="85%" height={14} />
      <SkeletonBlock height={170} />
    </Card>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
})
