import Feather from '@expo/vector-icons/Feather'

import type { ColorName } from '@/constants/colors'
import { useColors } from '@/hooks/useColors'

export type IconName = keyof typeof Feather.glyphMap

interface IconProps {
  name: IconName
  size?: number
  color?: ColorName
}

/** Decorative. The enclosing control carries the label. */
export function Icon({ name, size = 20, color = 'textPrimary' }: IconProps) {
  return <Feather name={name} size={size} color={useColors()[color]} aria-hidden />
}
