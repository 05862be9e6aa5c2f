import { StyleSheet, View } from 'react-native'

import { SkeletonBlock, SkeletonRows } from './Skeleton'
import { radii, spacing } from '@/constants/layout'

/** The loading state of a screen that starts with a large avatar and a name. */
export function ProfileSkeleton() {
  return (
    <>
      <View style={styles.identity}>
        <SkeletonBlock width={88} height={88} radius={radii.pill} />
        <SkeletonBlock width="35%" height={24} />
        <SkeletonBlock width="50%" height={14} />
      </View>
      <SkeletonRows rowCount={2} />
    </>
  )
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.md, paddingBottom: spacing.md },
})
