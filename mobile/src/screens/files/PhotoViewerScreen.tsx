import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { ScrollView } from 'react-native-gesture-handler'

import { FullSizePhoto } from './FullSizePhoto'
import { useFileSharing } from './useFileSharing'
import { IconButton } from '@/components/IconButton'
import { Screen } from '@/components/Screen'
import { Text } from '@/components/Text'
import { ToastHost } from '@/components/Toast'
import { spacing } from '@/constants/layout'
import { useBottomInset } from '@/hooks/useBottomInset'
import { usePermissions } from '@/hooks/usePermissions'
import type { ScreenProps } from '@/navigation/routes'

export function PhotoViewerScreen({ route, navigation }: ScreenProps<'PhotoViewer'>) {
  const { area, photoUrls, initialIndex } = route.params
  const { t } = useTranslation()
  const { width } = useWindowDimensions()
  const bottomInset = useBottomInset()
  const sharing = useFileSharing(area)
  const isPermitted = usePermissions().canView(area)
  const pager = useRef<ScrollView>(null)
  const [index, setIndex] = useState(initialIndex)
  const [zoomedIndex, setZoomedIndex] = useState<number>()

  // The route serves every area, so hiding one does not remove it.
  useEffect(() => {
    if (!isPermitted) navigation.goBack()
  }, [isPermitted, navigation])

  const formatPosition = (photoIndex: number) =>
    t('files.photoPosition', { position: photoIndex + 1, count: photoUrls.length })
  const showPhoto = (photoIndex: number, animated = true) =>
    pager.current?.scrollTo({ x: photoIndex * width, animated })
  const trackOffset = (x: number) => setIndex(Math.min(Math.max(Math.round(x / width), 0), photoUrls.length - 1))
  const sharePhoto = () => sharing.run({ fileUrl: photoUrls[index]!, title: t('files.photo'), mimeType: 'image/jpeg' })

  const header = (
    <View style={styles.bar}>
      <IconButton icon="x" label={t('common.close')} onPress={navigation.goBack} />
      <Text variant="rowTitle" role="heading" isCentered maxFontSizeMultiplier={1.4} style={styles.fill}>
        {formatPosition(index)}
      </Text>
      <IconButton icon="share" label={t('files.share')} isDisabled={sharing.isRunning} onPress={sharePhoto} />
    </View>
  )

  return (
    <Screen header={header}>
      <ScrollView
        ref={pager}
        testID="photo-pager"
        horizontal
        pagingEnabled
        scrollEnabled={zoomedIndex !== index}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={(event) => trackOffset(event.nativeEvent.contentOffset.x)}
        onContentSizeChange={() => showPhoto(index, false)}
        style={styles.fill}
      >
        {photoUrls.map((fileUrl, photoIndex) => (
          <View key={fileUrl} aria-hidden={photoIndex !== index} style={[styles.page, { width }]}>
            <FullSizePhoto
              area={area}
              fileUrl={fileUrl}
              label={formatPosition(photoIndex)}
              onZoomChange={(isZoomed) => setZoomedIndex(isZoomed ? photoIndex : undefined)}
            />
          </View>
        ))}
      </ScrollView>
      <View style={[styles.bar, { paddingBottom: bottomInset + spacing.lg }]}>
        {photoUrls.length > 1 && (
          <>
            <IconButton
              icon="chevron-left"
              label={t('files.previousPhoto')}
              isDisabled={index === 0}
              onPress={() => showPhoto(index - 1)}
            />
            <IconButton
              icon="chevron-right"
              label={t('files.nextPhoto')}
              isDisabled={index === photoUrls.length - 1}
              onPress={() => showPhoto(index + 1)}
            />
          </>
        )}
      </View>
      <ToastHost />
    </Screen>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { height: '100%', justifyContent: 'center' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
})
