import { StyleSheet } from 'react-native'

import { CATEGORY_APPEARANCES } from './categories'
import type { DocumentCategory, DocumentRead } from '@/api/schema'
import { FileImage } from '@/components/files/FileImage'
import { IconBadge } from '@/components/IconBadge'
import { radii } from '@/constants/layout'

interface DocumentPreviewProps {
  file: Pick<DocumentRead, 'fileUrl' | 'mimeType'>
  category: DocumentCategory
}

/** The thumbnail, or the category's icon for a type that the server makes none of. */
export function DocumentPreview({ file, category }: DocumentPreviewProps) {
  if (file.mimeType !== 'image/jpeg' && file.mimeType !== 'image/png') {
    return <IconBadge {...CATEGORY_APPEARANCES[category]} />
  }
  return <FileImage area="documents" fileUrl={file.fileUrl} style={styles.thumbnail} />
}

const styles = StyleSheet.create({
  thumbnail: { width: 40, height: 40, borderRadius: radii.badge },
})
