import { NotificationFeedbackType, notificationAsync } from 'expo-haptics'
import { useTranslation } from 'react-i18next'

import { useRequestWriter, type ParentRequest } from '@/api/requests'
import { Button } from '@/components/Button'
import { useDialogs } from '@/components/Dialog'
import { ErrorNotice } from '@/components/Notice'
import { Text } from '@/components/Text'
import { showToast } from '@/components/Toast'
import { useAction } from '@/hooks/useAction'
import { useMembers } from '@/hooks/useMembers'
import type { Synced } from '@/sync/types'

export function RequesterActions({ request }: { request: Synced<ParentRequest> }) {
  const { t } = useTranslation()
  const { confirmAction } = useDialogs()
  const { otherParent } = useMembers()
  const { changeStatus } = useRequestWriter()

  const withdrawal = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('requests.withdrawTitle'),
      message: t('requests.withdrawMessage'),
      confirmLabel: t('requests.withdrawRequest'),
    })
    if (!isConfirmed) return
    await changeStatus(request, 'withdraw')
    void notificationAsync(NotificationFeedbackType.Success)
    showToast(t('requests.results.withdraw'))
  })

  return (
    <>
      {otherParent && !request.syncStatus && (
        <Text variant="caption">{t('requests.waitingFor', { name: otherParent.displayName ?? '' })}</Text>
      )}
      <ErrorNotice error={withdrawal.error} />
      <Button label={t('requests.withdraw')} variant="secondary" onPress={withdrawal.run} />
    </>
  )
}
