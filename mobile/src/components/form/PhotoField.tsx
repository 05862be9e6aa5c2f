import { useController, type FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { RemovablePhoto, TILE_SIZE } from '../files/RemovablePhoto'
import { Icon } from '../Icon'
import { Touchable } from '../Touchable'
import { Field, type FieldProps } from './Field'
import { useSubmitBlock } from './useSubmitBlock'
import type { Area } from '@/api/areas'
import { radii, spacing } from '@/constants/layout'
import { useColors } from '@/hooks/useColors'
import { useFilePicker } from '@/hooks/useFilePicker'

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
          <RemovablePhoto
            key={fileUrl}
            area={area}
            fileUrl={fileUrl}
            photoUrls={photoUrls}
            removeLabel={t('files.removePhoto', { position: index + 1 })}
            isDisabled={isPicking}
            onRemove={() => setPhotoUrls(photoUrls.filter((url) => url !== fileUrl))}
          />
        ))}
        {remainingCount > 0 && (
          <Touchable
            aria-label={t('files.addPhoto')}
            disabled={isPicking}
            onPress={addPhotos}
            style={[styles.addButton, { backgroundColor: colors.primaryTint }]}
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

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  addButton: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: radii.badge,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
