import { use } from 'react'
import { useTranslation } from 'react-i18next'

import { RowCard } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Section } from '@/components/Section'
import { FamilyContext } from '@/hooks/useFamily'
import { isOnlyMember } from '@/screens/familySettings/members'

/** What deleting the account removes and what it leaves. */
export function AccountDeletionEffects() {
  const { t } = useTranslation()
  const family = use(FamilyContext)
  const ownedFamily = family?.role === 'owner' ? family : undefined

  return (
    <>
      <Section title={t('deletion.whatGoes')}>
        <RowCard>
          <ListRow
            icon="user"
            tone="danger"
            title={t('deletion.personalDetails')}
            subtitle={t('deletion.personalDetailsDetail')}
          />
          {ownedFamily && (
            <ListRow
              icon="home"
              tone="danger"
              title={t('deletion.ownedFamily', { name: ownedFamily.name })}
              subtitle={isOnlyMember(ownedFamily) ? undefined : t('deletion.ownedFamilyDetail')}
            />
          )}
        </RowCard>
      </Section>
      <Section title={t('deletion.whatStays')}>
        <RowCard>
          {!ownedFamily && (
            <ListRow
              icon="users"
              title={t('deletion.authoredRecords')}
              subtitle={t('deletion.authoredRecordsDetail')}
            />
          )}
          <ListRow icon="archive" title={t('deletion.otherCopies')} subtitle={t('deletion.otherCopiesDetail')} />
          {ownedFamily?.unlocked && (
            <ListRow icon="unlock" title={t('deletion.purchase')} subtitle={t('deletion.purchaseDetail')} />
          )}
        </RowCard>
      </Section>
    </>
  )
}
