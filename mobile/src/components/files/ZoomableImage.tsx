import { Image } from 'expo-image'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

const MAX_SCALE = 5
const DOUBLE_TAP_SCALE = 2.5

interface ZoomableImageProps {
  uri: string
  label: string
  onZoomChange?(isZoomed: boolean): void
}

/** Fills its parent. Pinch or double tap zooms, and a drag moves the zoomed image. */
export function ZoomableImage({ uri, label, onZoomChange }: ZoomableImageProps) {
  const [isZoomed, setIsZoomed] = useState(false)
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 })
  const scale = useSharedValue(1)
  // In the image's unscaled points, so that the same detail stays centred while the scale changes.
  const offset = useSharedValue({ x: 0, y: 0 })

  function reportZoom(isNowZoomed: boolean): void {
    setIsZoomed(isNowZoomed)
    onZoomChange?.(isNowZoomed)
  }

  function limitOffset(x: number, y: number, currentScale: number) {
    'worklet'
    const fraction = (1 - 1 / currentScale) / 2
    return { x: clamp(x, -width * fraction, width * fraction), y: clamp(y, -height * fraction, height * fraction) }
  }

  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => scheduleOnRN(reportZoom, scale.get() > 1))
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y } = offset.get()
      offset.set(limitOffset(x + changeX / scale.get(), y + changeY / scale.get(), scale.get()))
    })
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      if (!isZoomed) offset.set(limitOffset(width / 2 - x, height / 2 - y, DOUBLE_TAP_SCALE))
      scale.set(withTiming(isZoomed ? 1 : DOUBLE_TAP_SCALE))
      scheduleOnRN(reportZoom, !isZoomed)
    })

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y } = limitOffset(offset.get().x, offset.get().y, scale.get())
    return { transform: [{ scale: scale.get() }, { translateX: x }, { translateY: y }] }
  })

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)} touchAction={isZoomed ? 'none' : 'pan-x'}>
      <View style={styles.frame} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            source={{ uri }}
            accessible
            accessibilityLabel={label}
            contentFit="contain"
            cachePolicy="none"
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
})
