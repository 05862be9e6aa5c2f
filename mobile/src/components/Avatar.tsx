import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from './Text'
import type { Tone } from '@/constants/colors'
import { radii } from '@/constants/layout'
import { useColors } from '@/hooks/useColors'
import { getInitial } from '@/utils/text'

interface AvatarProps {
  name: string
  tone: Tone
  size?: number
  /** Covers the initial. */
  photo?: ReactNode
}

export function Avatar({ name, tone, size = 40, photo }: AvatarProps) {
  const backgroundColor = useColors()[`${tone}Tint`]
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <Text
        variant="heading"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {getInitial(name)}
      </Text>
      {photo}
    </View>
  )
}

const styles = StyleSheet.create({
  avatar: { borderRadius: radii.pill, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
})
