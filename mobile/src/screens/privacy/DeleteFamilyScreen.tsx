import { useTranslation } from 'react-i18next'

import { ExportFirstButton } from './ExportFirstButton'
import { FamilyDeletionNotice } from './FamilyDeletionNotice'
import { fetchFamily } from '@/api/family'
import { RowCard } from '@/components/Card'
import { ConfirmedActionButton } from '@/components/ConfirmedActionButton'
import { ListRow } from '@/components/ListRow'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScreenScrollView } from '@/components/ScreenScrollView'
import { Section } from '@/components/Section'
import { Text } from '@/components/Text'
import { showToast } from '@/components/Toast'
import { useFamily } from '@/hooks/useFamily'
import { isOnlyMember } from '@/screens/familySettings/members'
import { changeFamily } from '@/screens/start/changeFamily'
import { useAccount } from '@/sync/contexts'

export function DeleteFamilyScreen() {
  const { t } = useTranslation()
  const account = useAccount()
  const family = useFamily()
  const { name, deletionDueAt, unlocked } = family
  const isImmediate = isOnlyMember(family)
  const message = isImmediate ? t('deletion.familyAloneMessage') : t('deletion.familyMessage')

  // The server decides between a notice and an immediate deletion, so the family is fetched afterwards.
  const deleteFamily = () =>
    changeFamily(account, async () => {
      await account.api.delete('/family')
      const remainingFamily = await fetchFamily(account.api)
      if (!remainingFamily) showToast(t('deletion.familyDeleted'))
      return remainingFamily
    })

  return (
    <Screen header={<ScreenHeader title={t('deletion.familyTitle')} />} offlineMessage={t('deletion.offline')}>
      <ScreenScrollView>
        {deletionDueAt ? <FamilyDeletionNotice /> : <Text>{message}</Text>}
        <Section title={t('deletion.whatGoes')}>
          <RowCard>
            <ListRow
              icon="home"
              tone="danger"
              title={t('deletion.ownedFamily', { name })}
              subtitle={t('deletion.familyRecordsDetail')}
            />
          </RowCard>
        </Section>
        <Section title={t('deletion.whatStays')}>
          <RowCard>
            <ListRow icon="users" title={t('deletion.accounts')} subtitle={t('deletion.accountsDetail')} />
            <ListRow icon="archive" title={t('deletion.otherCopies')} subtitle={t('deletion.otherCopiesDetail')} />
            {unlocked && (
              <ListRow icon="unlock" title={t('deletion.purchase')} subtitle={t('deletion.purchaseDetail')} />
            )}
          </RowCard>
        </Section>
        {!deletionDueAt && <ExportFirstButton />}
        {(isImmediate || !deletionDueAt) && (
          <ConfirmedActionButton
            label={isImmediate ? t('deletion.deleteFamilyNow') : t('deletion.scheduleFamilyDeletion')}
            title={t('deletion.familyConfirmTitle', { name })}
            message={message}
            confirmLabel={t('deletion.familyConfirm')}
            onConfirm={deleteFamily}
          />
        )}
      </ScreenScrollView>
    </Screen>
  )
}
