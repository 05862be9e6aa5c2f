import { useTranslation } from 'react-i18next'
import { z } from 'zod/v3'

import { invalidateAccountQueries } from '@/api/family'
import { DELETION_REQUEST_PATH, deletionRequestQuery } from '@/api/privacy'
import type { DeletionRequestRead, DeletionRequestCreate, UserRead } from '@/api/schema'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { useDialogs } from '@/components/Dialog'
import { useZodForm } from '@/components/form/useZodForm'
import { ErrorNotice } from '@/components/Notice'
import { Section } from '@/components/Section'
import { useAction } from '@/hooks/useAction'
import { identityProofSchema } from '@/screens/account/accountForms'
import { getIdentityProofDefault, IdentityProofField } from '@/screens/account/IdentityProofField'
import { useAccount } from '@/sync/contexts'

const deletionFormSchema = z.object({ proof: identityProofSchema })

export function AccountDeletionForm({ profile }: { profile: UserRead }) {
  const { t } = useTranslation()
  const { api, queryClient } = useAccount()
  const { confirmAction } = useDialogs()
  const form = useZodForm(deletionFormSchema, { proof: getIdentityProofDefault(profile) })

  async function requestDeletion({ proof }: { proof: DeletionRequestCreate }): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('deletion.accountConfirmTitle'),
      message: t('deletion.accountConfirmMessage'),
      confirmLabel: t('deletion.accountConfirm'),
      isDestructive: true,
    })
    if (!isConfirmed) return
    const { data: request } = await api.post<DeletionRequestRead>(DELETION_REQUEST_PATH, proof)
    queryClient.setQueryData(deletionRequestQuery.queryKey, request)
    // An owner's request starts the family's notice.
    void invalidateAccountQueries(queryClient)
  }

  const submission = useAction(() => form.handleSubmit(requestDeletion)())

  return (
    <Section title={t('deletion.confirmIdentity')}>
      <Card>
        <IdentityProofField control={form.control} name="proof" email={profile.email} />
        <ErrorNotice error={submission.error} />
        <Button
          label={t('deletion.requestAccountDeletion')}
          variant="danger"
          isBusy={submission.isRunning}
          onPress={submission.run}
        />
      </Card>
    </Section>
  )
}
