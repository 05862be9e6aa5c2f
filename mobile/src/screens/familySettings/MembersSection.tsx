import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { RowCard } from '@/components/Card'
import { Chip } from '@/components/Chip'
import { ListRow } from '@/components/ListRow'
import { MemberAvatar } from '@/components/MemberAvatar'
import { Section } from '@/components/Section'
import { useHomes } from '@/hooks/useHomes'
import { useMembers } from '@/hooks/useMembers'
import { usePermissions } from '@/hooks/usePermissions'
import { useAccount } from '@/sync/contexts'
import { joinDetails } from '@/utils/text'

export function MembersSection() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const account = useAccount()
  const homes = useHomes()
  const { isOwner } = usePermissions()
  const { activeMembers, getMemberName } = useMembers()

  return (
    <Section title={t('familySettings.members')}>
      <RowCard>
        {activeMembers.map(({ userId, role, home, needsPermissionReview }) => {
          const name = getMemberName(userId)
          return (
            <ListRow
              key={userId}
              leading={<MemberAvatar userId={userId} />}
              title={userId === account.userId ? t('familySettings.ownName', { name }) : name}
              subtitle={joinDetails(t(`familySettings.roles.${role}`), home && homes[home].label)}
              footer={isOwner && needsPermissionReview && <Chip tone="warning" label={t('familySettings.review')} />}
              onPress={() => navigation.navigate('Member', { userId })}
            />
          )
        })}
      </RowCard>
    </Section>
  )
}
