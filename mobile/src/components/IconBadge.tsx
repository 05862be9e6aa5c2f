import { StyleSheet, View } from 'react-native'

import { Icon, type IconName } from './Icon'
import type { Tone } from '@/constants/colors'
import { radii } from '@/constants/layout'
import { useColors } from '@/hooks/useColors'

export function IconBadge({ icon, tone = 'primary' }: { icon: IconName; tone?: Tone }) {
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[`${tone}Tint`] }]}>
      <Icon name={icon} color={tone} />
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { width: 40, height: 40, borderRadius: radii.badge, alignItems: 'center', justifyContent: 'center' },
})
