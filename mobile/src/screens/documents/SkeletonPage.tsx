import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Card } from '@/components/Card'
import { SkeletonBlock } from '@/components/Skeleton'
import { spacing } from '@/constants/layout'

const LINE_WIDTHS = ['95%', '85%', '90%', '60%'] as const

export function SkeletonPage() {
  const { t } = useTranslation()
  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')} style={styles.page}>
      <SkeletonBlock width="50%" height={24} />
      {LINE_WIDTHS.map((width) => (
        <SkeletonBlock key={width} width={width} height={12} />
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, marginHorizontal: spacing.lg, padding: spacing.xl },
})
