import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useDeviceErrorHandler } from './useDeviceErrorHandler'
import { ApiError } from '@/api/errors'
import type { MimeType } from '@/api/schema'
import { useDialogs } from '@/components/Dialog'
import { useServices } from '@/services/context'
import { useMembership } from '@/sync/contexts'
import { detectMimeType, MAX_FILE_BYTES } from '@/utils/files'

type FileSource = 'document' | 'camera' | 'library'

const SOURCE_ICONS = { document: 'folder', camera: 'camera', library: 'image' } as const

/** A file that is stored on the phone and displayable at `fileUrl`, ready for `queueUploads`. */
export interface StagedFile {
  fileUrl: string
  mimeType: MimeType
  sizeBytes: number
  /** Only a file from the document picker has one. */
  name?: string
}

/** The functions ask for the source and explain any failure. They never reject. */
interface FilePicking {
  /** Returns file URLs. */
  pickPhotos(maxCount: number): Promise<string[]>
  pickDocument(): Promise<StagedFile | undefined>
  /** True from the choice of a source until the files are stored. */
  isPicking: boolean
}

export function useFilePicker(): FilePicking {
  const { t } = useTranslation()
  const { filePicker } = useServices()
  const { files } = useMembership()
  const { chooseOption } = useDialogs()
  const handleDeviceError = useDeviceErrorHandler()
  const [isPicking, setIsPicking] = useState(false)

  async function stageImage(uri: string, mimeType: 'image/jpeg' | 'image/png'): Promise<StagedFile> {
    return { ...(await files.stageFile(await filePicker.compressImage(uri, mimeType))), mimeType }
  }

  async function stageDocument(): Promise<StagedFile[]> {
    const document = await filePicker.pickDocument()
    if (!document) return []
    const { uri, name, sizeBytes, signature } = document
    const mimeType = detectMimeType(signature)
    if (mimeType && mimeType !== 'application/pdf') {
      return [{ ...(await stageImage(uri, mimeType === 'image/png' ? mimeType : 'image/jpeg')), name }]
    }
    if (mimeType && sizeBytes <= MAX_FILE_BYTES) return [{ ...(await files.stageFile(uri)), mimeType, name }]

    filePicker.discardDocument(uri)
    if (sizeBytes > MAX_FILE_BYTES) {
      throw new ApiError(null, { code: 'file_too_large', detail: `sizeBytes ${sizeBytes} exceeds ${MAX_FILE_BYTES}` })
    }
    throw new ApiError(null, { code: 'unsupported_file_type', detail: 'The signature is unknown' })
  }

  async function stagePhotos(source: 'camera' | 'library', maxCount: number): Promise<StagedFile[]> {
    const photos: StagedFile[] = []
    // One at a time, because a decoded photo can take hundreds of megabytes.
    for (const uri of await filePicker.pickPhotos(source, maxCount)) photos.push(await stageImage(uri, 'image/jpeg'))
    return photos
  }

  async function pickFiles(title: string, sources: FileSource[], maxCount: number): Promise<StagedFile[]> {
    const options = sources.map((value) => ({ value, label: t(`files.sources.${value}`), icon: SOURCE_ICONS[value] }))
    const source = await chooseOption({ title, options })
    if (!source) return []
    setIsPicking(true)
    try {
      return await (source === 'document' ? stageDocument() : stagePhotos(source, maxCount))
    } catch (error) {
      void handleDeviceError(error)
      return []
    } finally {
      setIsPicking(false)
    }
  }

  return {
    isPicking,
    pickPhotos: async (maxCount) =>
      (await pickFiles(t('files.addPhoto'), ['camera', 'library'], maxCount)).map((photo) => photo.fileUrl),
    pickDocument: async () => (await pickFiles(t('files.addFile'), ['document', 'camera', 'library'], 1))[0],
  }
}
