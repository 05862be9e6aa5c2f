import { StyleSheet, View } from 'react-native'

import { Icon } from '../Icon'
import { Touchable } from '../Touchable'
import { PhotoTile } from './PhotoTile'
import type { Area } from '@/api/areas'
import { MIN_TOUCH_SIZE, radii } from '@/constants/layout'
import { useColors } from '@/hooks/useColors'

/** Four tiles fit in one row of a 390-point screen. */
export const TILE_SIZE = 82

interface RemovablePhotoProps {
  area: Area
  fileUrl: string
  photoUrls?: string[]
  removeLabel: string
  isDisabled?: boolean
  onRemove(): void
}

/** The thumbnail of a picked photo, with a remove button in its corner. */
export function RemovablePhoto({ removeLabel, isDisabled, onRemove, ...tileProps }: RemovablePhotoProps) {
  const { surface, textTertiary } = useColors()
  return (
    <View style={styles.tile}>
      <PhotoTile {...tileProps} style={styles.tile} />
      <Touchable aria-label={removeLabel} disabled={isDisabled} onPress={onRemove} style={styles.removeButton}>
        <View style={[styles.removeIcon, { backgroundColor: surface, borderColor: textTertiary }]}>
          <Icon name="x" size={16} />
        </View>
      </Touchable>
    </View>
  )
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const

const styles = StyleSheet.create({
  tile: { width: TILE_SIZE, height: TILE_SIZE },
  removeButton: { position: 'absolute', top: 0, right: 0, width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, ...centered },
  removeIcon: { width: 28, height: 28, borderWidth: 1, borderRadius: radii.pill, ...centered },
})
