import { useTranslation } from 'react-i18next'

import { PendingDeletionCard } from './PendingDeletionCard'
import { showToast } from '@/components/Toast'
import { useAction } from '@/hooks/useAction'
import { useFamily } from '@/hooks/useFamily'
import { useMembership } from '@/sync/contexts'
import { formatDateOfInstant } from '@/utils/formatDates'

/** Tells every member that the family will be deleted. Outside the notice period it renders nothing. */
export function FamilyDeletionNotice() {
  const { t } = useTranslation()
  const { deletionDueAt, role } = useFamily()
  const { account, refresher } = useMembership()
  const action = useAction(async () => {
    await account.api.post('/family/cancel-deletion')
    showToast(t('deletion.familyKept'))
    await refresher.refreshScope('family')
  })

  if (!deletionDueAt) return null
  return (
    <PendingDeletionCard
      title={t('deletion.familyDueTitle', { date: formatDateOfInstant(deletionDueAt, 'medium') })}
      message={t('deletion.familyDueMessage')}
      cancellation={role === 'owner' ? { label: t('deletion.cancelFamilyDeletion'), action } : undefined}
    />
  )
}
