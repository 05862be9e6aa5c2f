import { useWindowDimensions } from 'react-native'

import { MAX_FONT_SCALE } from '@/components/Text'

const LARGE_TEXT_SCALE = 1.5

/** The scale of body text. With `isLargeText`, a layout stacks its columns and omits decoration. */
export function useFontScale(): { fontScale: number; isLargeText: boolean } {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE)
  return { fontScale, isLargeText: fontScale >= LARGE_TEXT_SCALE }
}
