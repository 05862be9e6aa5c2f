import { useTranslation } from 'react-i18next'

import { useDialogs } from '@/components/Dialog'
import { showErrorToast, showToast } from '@/components/Toast'
import { useMembership } from '@/sync/contexts'
import { findQueuedDelete, queueRestore } from '@/sync/restore'

interface DeleteRequest {
  recordId: string
  /** The record's name in the question and the toast. */
  label: string
  /** What else the deletion affects. */
  message?: string
  deleteRecord(): Promise<void>
}

/** Returns the function that asks, deletes and offers Undo. It resolves to whether the record was deleted. */
export function useConfirmedDelete(): (request: DeleteRequest) => Promise<boolean> {
  const { t } = useTranslation()
  const { confirmAction } = useDialogs()
  const { queue } = useMembership()

  function createUndoAction(recordId: string) {
    // A record that the server refused is discarded without a delete, and cannot be restored.
    const write = findQueuedDelete(queue, recordId)
    return write && { label: t('history.undo'), onPress: () => void queueRestore(queue, write).catch(showErrorToast) }
  }

  return async ({ recordId, label, message, deleteRecord }) => {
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
    showToast(t('common.deleted', { label }), createUndoAction(recordId))
    return true
  }
}
