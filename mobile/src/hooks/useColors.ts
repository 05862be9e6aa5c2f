import { useColorScheme } from 'react-native'

import { darkColors, lightColors, type Colors } from '@/constants/colors'

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors
}
