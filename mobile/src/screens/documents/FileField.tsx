import { useController, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { DocumentFormValues } from './documentForm'
import { Button } from '@/components/Button'
import { RowCard } from '@/components/Card'
import { PhotoTile } from '@/components/files/PhotoTile'
import { Field } from '@/components/form/Field'
import { IconButton } from '@/components/IconButton'
import { ListRow } from '@/components/ListRow'
import { useFilePicker, type StagedFile } from '@/hooks/useFilePicker'
import { describeFile } from '@/utils/files'

interface FileFieldProps {
  control: Control<DocumentFormValues, unknown, unknown>
  onPicked(file: StagedFile): void
}

export function FileField({ control, onPicked }: FileFieldProps) {
  const { t } = useTranslation()
  const { pickDocument, isPicking } = useFilePicker()
  const { field, fieldState } = useController({ control, name: 'file' })
  const file = field.value

  async function pickFile(): Promise<void> {
    const pickedFile = await pickDocument()
    if (!pickedFile) return
    field.onChange(pickedFile)
    onPicked(pickedFile)
  }

  return (
    <Field label={t('documents.file')} hint={t('documents.fileHint')} error={fieldState.error?.message}>
      {file ? (
        <RowCard>
          <ListRow
            icon="file-text"
            leading={
              file.mimeType === 'application/pdf' ? undefined : (
                <PhotoTile area="documents" fileUrl={file.fileUrl} style={styles.preview} />
              )
            }
            title={file.name ?? t('files.photo')}
            subtitle={describeFile(file)}
            trailing={
              <IconButton
                icon="x"
                variant="plain"
                label={t('documents.removeFile')}
                onPress={() => field.onChange(null)}
              />
            }
          />
        </RowCard>
      ) : (
        <Button label={t('files.addFile')} icon="paperclip" variant="secondary" isBusy={isPicking} onPress={pickFile} />
      )}
    </Field>
  )
}

const styles = StyleSheet.create({
  preview: { width: 64, height: 64 },
})
