import { useTranslation } from 'react-i18next'

import { useDialogs } from '@/components/Dialog'
import { showErrorToast, showToast } from '@/components/Toast'

interface DeleteRequest {
  recordId: string
  /** The record's name in the question and the toast. */
  label: string
  /** What else the deletion affects. */
  message?: string
  deleteRecord(): Promise<void>
}

/** Returns the function that asks, deletes and reports. It resolves to whether the record was deleted. */
export function useConfirmedDelete(): (request: DeleteRequest) => Promise<boolean> {
  const { t } = useTranslation()
  const { confirmAction } = useDialogs()

  return async ({ label, message, deleteRecord }) => {
    const isConfirmed = await confirmAction({
      title: t('common.deleteTitle', { label }),
      message,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    })
    if (!isConfirmed) return false
    try {
      await deleteRecord()
    } catch (error) {
      showErrorToast(error)
      return false
    }
    showToast(t('common.deleted', { label }))
    return true
  }
}
