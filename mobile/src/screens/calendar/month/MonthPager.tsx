import { useEffect, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import type { MonthIndex } from '@/utils/months'

const ACTIVATION_DISTANCE = 16
/** A swipe turns the page if it would pass this share of the width after coasting for COASTING_SECONDS. */
const TURN_THRESHOLD = 0.3
const COASTING_SECONDS = 0.15
const ANIMATION = { duration: 220 }

interface MonthPagerProps {
  month: MonthIndex
  onChangeMonth(month: MonthIndex): void
  renderMonth(month: MonthIndex): ReactNode
}

/** Follows a horizontal swipe. Only the current month and its two neighbours are mounted. */
export function MonthPager({ month, onChangeMonth, renderMonth }: MonthPagerProps) {
  const [width, setWidth] = useState(0)
  // A fractional MonthIndex. Pages derive their offset from it, so a change of `month` moves nothing abruptly.
  const position = useSharedValue(month)

  useEffect(() => {
    position.set(Math.abs(position.get() - month) <= 1 ? withTiming(month, ANIMATION) : month)
  }, [month, position])

  const swipe = Gesture.Pan()
    .enabled(width > 0)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => position.set(month - translationX / width))
    .onEnd(({ translationX, velocityX }) => {
      const distance = (translationX + velocityX * COASTING_SECONDS) / width
      const targetMonth = Math.abs(distance) > TURN_THRESHOLD ? month - Math.sign(distance) : month
      position.set(withTiming(targetMonth, ANIMATION))
      if (targetMonth !== month) scheduleOnRN(onChangeMonth, targetMonth)
    })

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View style={styles.pager} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {(width > 0 ? [month - 1, month, month + 1] : [month]).map((pageMonth) => (
          <Page key={pageMonth} month={pageMonth} isCurrent={pageMonth === month} position={position} width={width}>
            {renderMonth(pageMonth)}
          </Page>
        ))}
      </View>
    </GestureDetector>
  )
}

interface PageProps {
  month: MonthIndex
  isCurrent: boolean
  position: SharedValue<number>
  width: number
  children: ReactNode
}

/** The current page alone gives the pager its height. */
function Page({ month, isCurrent, position, width, children }: PageProps) {
  const offset = useAnimatedStyle(() => ({ transform: [{ translateX: (month - position.get()) * width }] }))
  return (
    <Animated.View aria-hidden={!isCurrent} style={[!isCurrent && styles.neighbour, offset]}>
      {children}
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  pager: { overflow: 'hidden' },
  neighbour: { position: 'absolute', top: 0, left: 0, right: 0 },
})
