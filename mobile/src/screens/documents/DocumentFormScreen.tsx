import { useTranslation } from 'react-i18next'
import type { z } from 'zod/v3'

import { getCategoryOptions } from './categories'
import { documentFormSchema, getDocumentFormDefaults, suggestTitle } from './documentForm'
import { FileField } from './FileField'
import { useDocuments, useDocumentWriter } from '@/api/documents'
import type { DocumentRead } from '@/api/schema'
import { ChoiceField } from '@/components/form/ChoiceField'
import { FormScreen } from '@/components/form/FormScreen'
import { RecordLoader } from '@/components/form/RecordLoader'
import { TextField } from '@/components/form/TextField'
import { useZodForm } from '@/components/form/useZodForm'
import { useChildNames } from '@/hooks/useChildNames'
import type { StagedFile } from '@/hooks/useFilePicker'
import type { ScreenProps } from '@/navigation/routes'
import { useMembership } from '@/sync/contexts'
import { queueUploads } from '@/sync/uploads'
import { selectRecord } from '@/sync/useOverlaidList'

export function DocumentFormScreen({ route }: ScreenProps<'DocumentForm'>) {
  const { t } = useTranslation()
  const { documentId, defaults } = route.params
  const query = selectRecord(useDocuments(), documentId)
  if (!documentId) return <DocumentForm defaults={defaults} />
  return (
    <RecordLoader title={t('documents.editTitle')} query={query}>
      {(document) => <DocumentForm document={document} />}
    </RecordLoader>
  )
}

function DocumentForm({ document, defaults = {} }: { document?: DocumentRead; defaults?: Partial<DocumentRead> }) {
  const { t } = useTranslation()
  const membership = useMembership()
  const { children } = useChildNames()
  const { createRecord, updateRecord } = useDocumentWriter()
  const form = useZodForm(documentFormSchema, getDocumentFormDefaults(document ?? defaults))
  const { control } = form

  function fillTitle({ name }: StagedFile): void {
    if (name && !form.getValues('title')) form.setValue('title', suggestTitle(name), { shouldValidate: true })
  }

  async function saveDocument({ file, ...values }: z.output<typeof documentFormSchema>): Promise<void> {
    if (document) return updateRecord(document, values)
    const { fileUrl, mimeType, sizeBytes } = file
    await queueUploads(membership, { area: 'documents', fileUrls: [fileUrl], label: values.title })
    await createRecord({ ...values, fileUrl, mimeType, sizeBytes })
  }

  return (
    <FormScreen title={document ? t('documents.editTitle') : t('documents.add')} form={form} onSubmit={saveDocument}>
      {!document && <FileField control={control} onPicked={fillTitle} />}
      <TextField
        control={control}
        name="title"
        label={t('fields.title')}
        placeholder={t('documents.titlePlaceholder')}
        returnKeyType="done"
      />
      {children.length > 0 && (
        <ChoiceField
          control={control}
          name="childId"
          label={t('fields.childId')}
          options={[
            { value: null, label: t('documents.wholeFamily') },
            ...children.map(({ id, name }) => ({ value: id, label: name })),
          ]}
        />
      )}
      <ChoiceField control={control} name="category" label={t('fields.category')} options={getCategoryOptions()} />
    </FormScreen>
  )
}
