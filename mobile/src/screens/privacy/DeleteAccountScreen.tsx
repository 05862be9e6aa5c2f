import { useTranslation } from 'react-i18next'

import { AccountDeletionEffects } from './AccountDeletionEffects'
import { AccountDeletionForm } from './AccountDeletionForm'
import { ExportFirstButton } from './ExportFirstButton'
import { PendingDeletionCard } from './PendingDeletionCard'
import { invalidateAccountQueries, useProfile } from '@/api/family'
import { DELETION_REQUEST_PATH, deletionRequestQuery, useDeletionRequest } from '@/api/privacy'
import type { DeletionRequestRead } from '@/api/schema'
import { QueryContent } from '@/components/QueryContent'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScreenScrollView } from '@/components/ScreenScrollView'
import { Text } from '@/components/Text'
import { showToast } from '@/components/Toast'
import { useAction } from '@/hooks/useAction'
import { useAccount } from '@/sync/contexts'
import { formatDateOfInstant } from '@/utils/formatDates'

export function DeleteAccountScreen() {
  const { t } = useTranslation()
  const profile = useProfile()
  const request = useDeletionRequest().data

  return (
    <Screen header={<ScreenHeader title={t('deletion.accountTitle')} />} offlineMessage={t('deletion.offline')}>
      <ScreenScrollView key={request?.id}>
        {request ? <PendingRequest request={request} /> : <Text>{t('deletion.accountMessage')}</Text>}
        <AccountDeletionEffects />
        {!request && (
          <>
            <ExportFirstButton />
            <QueryContent query={profile} isSection>
              {(user) => <AccountDeletionForm profile={user} />}
            </QueryContent>
          </>
        )}
      </ScreenScrollView>
    </Screen>
  )
}

function PendingRequest({ request }: { request: DeletionRequestRead }) {
  const { t } = useTranslation()
  const { api, queryClient } = useAccount()
  const action = useAction(async () => {
    await api.delete(DELETION_REQUEST_PATH)
    queryClient.setQueryData(deletionRequestQuery.queryKey, null)
    showToast(t('deletion.accountKept'))
    void invalidateAccountQueries(queryClient)
  })
  return (
    <PendingDeletionCard
      title={t('deletion.accountDueTitle', { date: formatDateOfInstant(request.dueAt, 'medium') })}
      message={t('deletion.accountDueMessage')}
      cancellation={{ label: t('deletion.keepAccount'), action }}
    />
  )
}
