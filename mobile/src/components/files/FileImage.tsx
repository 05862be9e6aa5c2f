import { Image } from 'expo-image'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { Icon } from '../Icon'
import type { Area } from '@/api/areas'
import { useColors } from '@/hooks/useColors'
import { useLocalFile } from '@/hooks/useLocalFile'

export interface FileImageProps {
  /** The area of the record that names the file. Hiding the area deletes the phone's copy. */
  area: Area
  fileUrl: string
  style?: StyleProp<ViewStyle>
}

/** The thumbnail of a picked, queued or uploaded image, cropped to `style`. Decorative: its control has the label. */
export function FileImage({ area, fileUrl, style }: FileImageProps) {
  const { data: uri, error } = useLocalFile(area, fileUrl, 'thumbnail')
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: useColors().neutralTint }, style]}>
      {error && <Icon name="cloud-off" color="textTertiary" />}
      {/* A disk cache would keep a copy that no sign-out deletes. */}
      {uri && (
        <Image source={{ uri }} alt="" recyclingKey={fileUrl} cachePolicy="memory" style={StyleSheet.absoluteFill} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
})
