import { t } from 'i18next'
import { z } from 'zod/v3'

import type { DocumentCategory, DocumentRead } from '@/api/schema'
import type { StagedFile } from '@/hooks/useFilePicker'
import { createRequiredTextSchema, TEXT_LIMITS } from '@/utils/validation'

export const documentFormSchema = z.object({
  file: z.custom<StagedFile | null>().pipe(z.custom<StagedFile>(Boolean, t('documents.fileRequired'))),
  title: createRequiredTextSchema(TEXT_LIMITS.title, t('documents.titleRequired')),
  childId: z.string().nullable(),
  category: z.custom<DocumentCategory>(),
})

export type DocumentFormValues = z.input<typeof documentFormSchema>

export function getDocumentFormDefaults(values: Partial<DocumentRead>): DocumentFormValues {
  const { fileUrl, mimeType, sizeBytes = 0 } = values
  return {
    file: fileUrl && mimeType ? { fileUrl, mimeType, sizeBytes } : null,
    title: values.title ?? '',
    childId: values.childId ?? null,
    category: values.category ?? 'other',
  }
}

/** "School_trip.PDF" becomes "School trip". */
export function suggestTitle(filename: string): string {
  return filename
    .replace(/\.\w{3,4}$/, '')
    .replaceAll('_', ' ')
    .slice(0, TEXT_LIMITS.title)
}
