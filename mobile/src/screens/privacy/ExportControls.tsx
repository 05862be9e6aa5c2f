import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useExportDownload, type ExportSource } from './useExportDownload'
import { Button } from '@/components/Button'
import { ErrorNotice, Notice } from '@/components/Notice'
import { Text } from '@/components/Text'
import { radii, spacing } from '@/constants/layout'
import { useColors } from '@/hooks/useColors'
import { formatFileSize, MEBIBYTE } from '@/utils/files'

// The expected size is an estimate, so the bar never claims to be complete.
const MAX_PERCENTAGE = 97

interface ExportControlsProps {
  label: string
  source: ExportSource
  expectedBytes?: number
}

/** The button that starts a download, then its progress, then the button that shares it. */
export function ExportControls({ label, source, expectedBytes = 0 }: ExportControlsProps) {
  const { t } = useTranslation()
  const { action, receivedBytes, isReady, cancel } = useExportDownload(source)

  if (receivedBytes !== undefined) {
    return (
      <>
        <DownloadProgress receivedBytes={receivedBytes} expectedBytes={Math.max(expectedBytes, MEBIBYTE)} />
        <Button label={t('common.cancel')} variant="plain" isCompact onPress={cancel} />
      </>
    )
  }
  return (
    <>
      <ErrorNotice error={action.error} />
      {isReady && <Notice tone="success" icon="check-circle" message={t('dataExport.ready')} />}
      <Button
        label={isReady ? t('dataExport.share') : label}
        icon={isReady ? 'share' : 'download'}
        onPress={action.run}
      />
    </>
  )
}

function DownloadProgress({ receivedBytes, expectedBytes }: { receivedBytes: number; expectedBytes: number }) {
  const { t } = useTranslation()
  const colors = useColors()
  const percentage = Math.min(Math.round((100 * receivedBytes) / expectedBytes), MAX_PERCENTAGE)
  const status =
    receivedBytes > 0 ? t('dataExport.downloaded', { size: formatFileSize(receivedBytes) }) : t('dataExport.preparing')

  return (
    <View accessible role="progressbar" aria-label={status} aria-valuenow={percentage} style={styles.progress}>
      <Text variant="rowTitle">{status}</Text>
      <View style={[styles.track, { backgroundColor: colors.primaryTint }]}>
        <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors.primary }]} />
      </View>
      <Text variant="caption">{t('dataExport.keepOpen')}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  track: { borderRadius: radii.pill },
  bar: { height: 10, minWidth: 10, borderRadius: radii.pill },
})
