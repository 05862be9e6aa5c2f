import { useState } from 'react'
import { RefreshControl, type ScrollViewProps } from 'react-native'

import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton'
import { spacing } from '@/constants/layout'
import { useBottomInset } from '@/hooks/useBottomInset'
import { useColors } from '@/hooks/useColors'

export interface ScrollOptions {
  /** Enables pull to refresh. */
  onRefresh?(): Promise<unknown>
  hasFloatingButton?: boolean
}

/** The padding, keyboard and refresh behaviour that ScreenScrollView and ScreenList share. */
export function useScrollProps({ onRefresh, hasFloatingButton }: ScrollOptions) {
  const colors = useColors()
  const bottomInset = useBottomInset()
  const [isRefreshing, setIsRefreshing] = useState(false)

  function refresh(): void {
    setIsRefreshing(true)
    void onRefresh?.().finally(() => setIsRefreshing(false))
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      paddingTop: spacing.xs,
      paddingHorizontal: spacing.lg,
      paddingBottom: bottomInset + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : spacing.xl),
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refresh}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    ),
  } satisfies ScrollViewProps
}
