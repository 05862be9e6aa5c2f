import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { useDialogs } from '@/components/Dialog'
import { showErrorToast } from '@/components/Toast'
import { destinationsByRecordType } from '@/navigation/recordDestinations'
import { useOpenDestination } from '@/navigation/useOpenDestination'
import { useMembership } from '@/sync/contexts'
import { findDependents } from '@/sync/dependencies'
import { createEditStamp } from '@/sync/editStamps'
import type { QueuedWrite } from '@/sync/types'

/** Sending the same write again can never succeed after these. */
const FINAL_CODES = ['status_changed', 'settlement_changed', 'already_bought']
/** The form is unavailable after these, or an edit would not help. */
const UNEDITABLE_CODES = [
  ...FINAL_CODES,
  'stale_write',
  'expense_settled',
  'not_found',
  'area_access_denied',
  'action_forbidden',
]

interface FailedWriteActions {
  dependentCount: number
  resendWrite?(): void
  editWrite?(): void
  discardWrite(): void
}

export function useFailedWriteActions(write: QueuedWrite): FailedWriteActions {
  const { t } = useTranslation()
  const { queue } = useMembership()
  const { confirmAction } = useDialogs()
  const openDestination = useOpenDestination()
  const dependentCount = useStore(queue.store, (state) => findDependents(state.writes, write).length)
  const { code = 'unexpected', updatedAt: conflictStamp } = write.failure ?? {}
  const formDestination = destinationsByRecordType[write.recordType]?.getForm?.(write.recordId)
  const isEditable = formDestination && ['create', 'update'].includes(write.action) && !UNEDITABLE_CODES.includes(code)

  function resendWrite(): void {
    const changes = conflictStamp ? { body: { ...write.body, updatedAt: createEditStamp(conflictStamp) } } : {}
    queue.resend(write.id, changes).catch(showErrorToast)
  }

  async function discardWrite(): Promise<void> {
    const dependentsMessage = dependentCount > 0 ? t('sync.discardDependents', { count: dependentCount }) : ''
    const isConfirmed = await confirmAction({
      title: t('sync.discardTitle'),
      message: `${t('sync.discardMessage')} ${dependentsMessage}`.trim(),
      confirmLabel: t('sync.discardChange'),
      isDestructive: true,
    })
    if (isConfirmed) await queue.discard(write).catch(showErrorToast)
  }

  async function keepSavedValues(): Promise<void> {
    // The edit's other fields have no conflict, so they are still sent.
    const { updatedAt, ...values } = write.body ?? {}
    const remainingValues = Object.entries(values).filter(([field]) => !(field in (write.failure?.currentValues ?? {})))
    if (remainingValues.length === 0) return queue.discard(write)
    return queue.resend(write.id, { body: { ...Object.fromEntries(remainingValues), updatedAt } })
  }

  return {
    dependentCount,
    resendWrite: FINAL_CODES.includes(code) ? undefined : resendWrite,
    editWrite: isEditable ? () => openDestination(formDestination) : undefined,
    discardWrite: code === 'stale_write' ? () => keepSavedValues().catch(showErrorToast) : discardWrite,
  }
}
