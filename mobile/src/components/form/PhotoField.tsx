import { useController, type FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { PhotoTile } from '../files/PhotoTile'
import { Icon } from '../Icon'
import { Touchable } from '../Touchable'
import { Field, type FieldProps } from './Field'
import { useSubmitBlock } from './useSubmitBlock'
import type { Area } from '@/api/areas'
import { elevation, MIN_TOUCH_SIZE, radii, spacing } from '@/constants/layout'
import { useColors } from '@/hooks/useColors'
import { useFilePicker } from '@/hooks/useFilePicker'

/** Four tiles fit in one row of a 390-point screen. */
const TILE_SIZE = 82

type PhotoFieldProps<Values extends FieldValues> = FieldProps<Values, unknown> & {
  area: Area
  /** With a count the value is a list of file URLs; without, one file URL or null. */
  maxCount?: number
}

export function PhotoField<Values extends FieldValues>(props: PhotoFieldProps<Values>) {
  const { control, name, label, hint, area, maxCount } = props
  const { t } = useTranslation()
  const colors = useColors()
  const { pickPhotos, isPicking } = useFilePicker()
  useSubmitBlock(isPicking)
  const { field, fieldState } = useController({ control, name })
  const photoUrls: string[] = [field.value ?? []].flat()
  const remainingCount = (maxCount ?? 1) - photoUrls.length

  const setPhotoUrls = (urls: string[]) => field.onChange(maxCount ? urls : (urls[0] ?? null))

  async function addPhotos(): Promise<void> {
    const addedUrls = await pickPhotos(remainingCount)
    if (addedUrls.length > 0) setPhotoUrls([...photoUrls, ...addedUrls])
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <View style={styles.tiles}>
        {photoUrls.map((fileUrl, index) => (
          <View key={fileUrl}>
            <PhotoTile area={area} fileUrl={fileUrl} photoUrls={photoUrls} style={styles.tile} />
            <Touchable
              aria-label={t('files.removePhoto', { position: index + 1 })}
              disabled={isPicking}
              onPress={() => setPhotoUrls(photoUrls.filter((url) => url !== fileUrl))}
              style={styles.removeButton}
            >
              <View style={[styles.removeIcon, { backgroundColor: colors.surface }]}>
                <Icon name="x" size={16} />
              </View>
            </Touchable>
          </View>
        ))}
        {remainingCount > 0 && (
          <Touchable
            aria-label={t('files.addPhoto')}
            disabled={isPicking}
            onPress={addPhotos}
            style={[styles.tile, styles.addButton, { backgroundColor: colors.primaryTint }]}
          >
            {isPicking ? (
              <ActivityIndicator color={colors.primary} aria-hidden />
            ) : (
              <Icon name="camera" size={26} color="primary" />
            )}
          </Touchable>
        )}
      </View>
    </Field>
  )
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { width: TILE_SIZE, height: TILE_SIZE },
  addButton: { borderRadius: radii.badge, ...centered },
  removeButton: { position: 'absolute', top: 0, right: 0, width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, ...centered },
  removeIcon: { width: 28, height: 28, borderRadius: radii.pill, ...centered, ...elevation.card },
})
