import { ActivityIndicator, StyleSheet } from 'react-native'

import type { Area } from '@/api/areas'
import { ZoomableImage } from '@/components/files/ZoomableImage'
import { QueryContent } from '@/components/QueryContent'
import { useColors } from '@/hooks/useColors'
import { useLocalFile } from '@/hooks/useLocalFile'

interface FullSizePhotoProps {
  area: Area
  fileUrl: string
  label: string
  onZoomChange?(isZoomed: boolean): void
}

/** Shows the thumbnail until the original is on the phone. */
export function FullSizePhoto({ area, fileUrl, label, onZoomChange }: FullSizePhotoProps) {
  const original = useLocalFile(area, fileUrl, 'original')
  const thumbnail = useLocalFile(area, fileUrl, 'thumbnail')
  const spinner = <ActivityIndicator aria-hidden color={useColors().primary} style={StyleSheet.absoluteFill} />

  return (
    <QueryContent query={{ ...original, data: original.data ?? thumbnail.data }} skeleton={spinner}>
      {(uri) => <ZoomableImage uri={uri} label={label} onZoomChange={onZoomChange} />}
    </QueryContent>
  )
}
