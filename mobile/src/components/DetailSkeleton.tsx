import { StyleSheet, View } from 'react-native'

import { SkeletonBlock, SkeletonRows } from './Skeleton'
import { radii, spacing } from '@/constants/layout'

/** The loading state of a screen that starts with a centred icon badge or large avatar, and a title. */
export function DetailSkeleton({ hasAvatar }: { hasAvatar?: boolean }) {
  return (
    <>
      <View style={styles.heading}>
        {hasAvatar ? (
          <SkeletonBlock width={88} height={88} radius={radii.pill} />
        ) : (
          <SkeletonBlock width={40} height={40} />
        )}
        <SkeletonBlock width="50%" height={28} />
        <SkeletonBlock width="35%" height={14} />
      </View>
      <SkeletonRows />
    </>
  )
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.md, paddingBottom: spacing.sm },
})
