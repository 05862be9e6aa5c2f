import { StyleSheet, useWindowDimensions, type ViewStyle } from 'react-native'

import { spacing } from '@/constants/layout'

/** Below this width, seven columns inside an inset card are narrower than MIN_TOUCH_SIZE. */
const MIN_INSET_WIDTH = 370

/** Styles for a card and its grid of tappable days. On a narrow screen they span the full width. */
export function useWeekGridStyles(): { card?: ViewStyle; grid?: ViewStyle } {
  return useWindowDimensions().width < MIN_INSET_WIDTH ? fullWidthStyles : {}
}

const fullWidthStyles = StyleSheet.create({
  card: { marginHorizontal: -spacing.lg, borderRadius: 0 },
  grid: { marginHorizontal: -spacing.md },
})
