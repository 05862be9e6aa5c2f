import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Chip } from '../Chip'
import { showErrorToast } from '../Toast'
import { Touchable } from '../Touchable'
import { MIN_TOUCH_SIZE } from '@/constants/layout'
import { useUpload, useUploadProgress } from '@/hooks/useUpload'
import { useMembership } from '@/sync/contexts'

/** The progress of a running upload, or the retry button of a failed one. */
export function UploadBadge({ fileUrl }: { fileUrl: string }) {
  const { t } = useTranslation()
  const { queue } = useMembership()
  const upload = useUpload(fileUrl)
  const progress = useUploadProgress(fileUrl)

  if (upload?.status === 'failed') {
    const retryUpload = () => void queue.resend(upload.id).catch(showErrorToast)
    return (
      <Touchable aria-label={t('files.retryUpload')} onPress={retryUpload} style={styles.badge}>
        <Chip tone="warning" icon="rotate-cw" label={t('files.retry')} />
      </Touchable>
    )
  }
  if (!upload || progress === undefined) return null
  const percentage = Math.round(progress * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('files.uploading')}
      aria-valuenow={percentage}
      style={styles.badge}
    >
      <Chip tone="warning" icon="upload" label={t('files.percentage', { percentage })} />
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
})
