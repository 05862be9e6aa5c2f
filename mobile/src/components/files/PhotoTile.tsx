import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Touchable } from '../Touchable'
import { FileImage, type FileImageProps } from './FileImage'
import { UploadBadge } from './UploadBadge'
import { radii, spacing } from '@/constants/layout'

interface PhotoTileProps extends FileImageProps {
  /** The photos that the viewer swipes through, `fileUrl` among them. */
  photoUrls?: string[]
  /** Screen readers offer it under `label`. */
  longPressAction?: { label: string; run(): void }
}

/** A thumbnail with its upload state, which opens the full-screen viewer. `style` gives its size. */
export function PhotoTile({ area, fileUrl, photoUrls = [fileUrl], longPressAction, style }: PhotoTileProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const initialIndex = photoUrls.indexOf(fileUrl)

  return (
    <View style={style}>
      <Touchable
        aria-label={t('files.photoPosition', { position: initialIndex + 1, count: photoUrls.length })}
        onPress={() => navigation.navigate('PhotoViewer', { area, photoUrls, initialIndex })}
        onLongPress={longPressAction?.run}
        accessibilityActions={longPressAction && [{ name: 'longpress', label: longPressAction.label }]}
        onAccessibilityAction={longPressAction?.run}
        style={StyleSheet.absoluteFill}
      >
        <FileImage area={area} fileUrl={fileUrl} style={styles.image} />
      </Touchable>
      <View style={styles.badge}>
        <UploadBadge fileUrl={fileUrl} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  image: { flex: 1, borderRadius: radii.badge },
  badge: { position: 'absolute', left: spacing.sm, bottom: 0 },
})
