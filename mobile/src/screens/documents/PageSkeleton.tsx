import { StyleSheet } from 'react-native'

import { SkeletonBlock, SkeletonCard } from '@/components/Skeleton'
import { spacing } from '@/constants/layout'

const LINE_WIDTHS = ['95%', '85%', '90%', '60%'] as const

export function PageSkeleton() {
  return (
    <SkeletonCard style={styles.page}>
      <SkeletonBlock width="50%" height={24} />
      {LINE_WIDTHS.map((width) => (
        <SkeletonBlock key={width} width={width} height={12} />
      ))}
    </SkeletonCard>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, marginHorizontal: spacing.lg, padding: spacing.xl },
})
