import { t } from 'i18next'

import type { MimeType } from '@/api/schema'
import { deviceLocale } from '@/utils/locale'

const KIBIBYTE = 1024
export const MEBIBYTE = 1024 * KIBIBYTE
export const MAX_FILE_BYTES = 20 * MEBIBYTE
export const MAX_PHOTO_EDGE_PIXELS = 2048
export const SIGNATURE_BYTES = 12

const FILE_URL_PREFIX = '/files/'
// A character takes up to 4 of the 255 bytes that a file name may have.
const MAX_FILENAME_LENGTH = 60

const FILE_TYPES: Record<MimeType, { extension: string; signature: RegExp }> = {
  'application/pdf': { extension: 'pdf', signature: /^%PDF/ },
  'image/jpeg': { extension: 'jpg', signature: /^\xff\xd8\xff/ },
  'image/png': { extension: 'png', signature: /^\x89PNG/ },
  'image/heic': { extension: 'heic', signature: /^[^]{4}ftyp(heic|heix|mif1|msf1)/ },
}

export const MIME_TYPES = Object.keys(FILE_TYPES) as MimeType[]

export function buildFileUrl(fileId: string): string {
  return FILE_URL_PREFIX + fileId
}

export function getFileId(fileUrl: string): string {
  return fileUrl.slice(FILE_URL_PREFIX.length)
}

/** For a record's `getReferencedIds`. */
export function getFileIds(...fileUrls: (string | null | undefined)[]): string[] {
  return fileUrls.flatMap((fileUrl) => (fileUrl ? [getFileId(fileUrl)] : []))
}

/** `signature` holds the first SIGNATURE_BYTES bytes of a file. */
export function detectMimeType(signature: Uint8Array): MimeType | undefined {
  const text = String.fromCharCode(...signature)
  return MIME_TYPES.find((mimeType) => FILE_TYPES[mimeType].signature.test(text))
}

/** Returns a name that is valid in a path and a URI, whatever `title` holds. */
export function buildFilename(title: string, mimeType: MimeType): string {
  const characters = [...title.replace(/[\s\x00-\x1f/\\:*?"<>|.%#[\]^]+/g, ' ').trim()]
  return `${characters.slice(0, MAX_FILENAME_LENGTH).join('') || t('common.appName')}.${FILE_TYPES[mimeType].extension}`
}

/** "PDF, 240 KB" */
export function describeFile({ mimeType, sizeBytes }: { mimeType: MimeType; sizeBytes: number }): string {
  return `${FILE_TYPES[mimeType].extension.toUpperCase()}, ${formatFileSize(sizeBytes)}`
}

export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < MEBIBYTE) return t('files.kilobytes', { size: Math.ceil(sizeBytes / KIBIBYTE) })
  const size = (sizeBytes / MEBIBYTE).toLocaleString(deviceLocale, { maximumFractionDigits: 1 })
  return t('files.megabytes', { size })
}
