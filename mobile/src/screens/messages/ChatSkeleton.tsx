import { StyleSheet, View } from 'react-native'

import { SkeletonBlock, SkeletonView } from '@/components/Skeleton'
import { radii, spacing } from '@/constants/layout'

export function ChatSkeleton() {
  return (
    <SkeletonView style={styles.skeleton}>
      <SkeletonBlock width="70%" height={68} radius={radii.card} />
      <View style={styles.ownBubble}>
        <SkeletonBlock width="55%" height={44} radius={radii.card} />
      </View>
      <SkeletonBlock width="40%" height={44} radius={radii.card} />
    </SkeletonView>
  )
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, justifyContent: 'flex-end', gap: spacing.lg },
  ownBubble: { alignItems: 'flex-end' },
})
