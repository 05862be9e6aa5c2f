import { StyleSheet, View } from 'react-native'

import { Icon } from '@/components/Icon'
import { MemberAvatar } from '@/components/MemberAvatar'
import { radii } from '@/constants/layout'
import { useColors } from '@/hooks/useColors'

/** Without `otherUserId` it stands for the family thread. */
export function ThreadAvatar({ otherUserId, size }: { otherUserId: string | undefined; size: number }) {
  const backgroundColor = useColors().primaryTint
  if (otherUserId) return <MemberAvatar userId={otherUserId} size={size} />
  return (
    <View style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <Icon name="users" size={size * 0.46} color="primary" />
    </View>
  )
}

const styles = StyleSheet.create({
  avatar: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
})
