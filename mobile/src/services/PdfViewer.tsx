import { File } from 'expo-file-system'
import { startActivityAsync } from 'expo-intent-launcher'
import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { WebView } from 'react-native-webview'

import type { PdfViewerProps } from './types'
import { EmptyState } from '@/components/EmptyState'
import { useAction } from '@/hooks/useAction'

const FLAG_GRANT_READ_URI_PERMISSION = 1

function InlinePdfViewer({ uri, title }: PdfViewerProps) {
  return (
    <WebView
      aria-label={title}
      source={{ uri }}
      allowingReadAccessToURL={uri}
      // A link in the document opens in the browser.
      originWhitelist={['file://*']}
    />
  )
}

/** Android's WebView cannot render PDF, so the phone's own viewer opens it. */
function ExternalPdfViewer({ uri, title }: PdfViewerProps) {
  const { t } = useTranslation()
  const opening = useAction(() =>
    startActivityAsync('android.intent.action.VIEW', {
      data: new File(uri).contentUri,
      type: 'application/pdf',
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    })
  )
  const openViewer = useEffectEvent(opening.run)
  useEffect(() => void openViewer(), [])

  return (
    <EmptyState
      icon="file-text"
      title={title}
      message={opening.error ? t('files.noPdfApp') : t('files.opensInPdfApp')}
      action={{ label: t('files.openPdf'), icon: 'external-link', onPress: opening.run }}
    />
  )
}

export const PdfViewer = Platform.OS === 'android' ? ExternalPdfViewer : InlinePdfViewer
