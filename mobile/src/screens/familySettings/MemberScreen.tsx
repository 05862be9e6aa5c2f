import { useTranslation } from 'react-i18next'

import { PermissionsSection } from './PermissionsSection'
import { RemoveMemberButton } from './RemoveMemberButton'
import type { MemberRead } from '@/api/schema'
import { CallButton } from '@/components/CallButton'
import { RowCard } from '@/components/Card'
import { EmptyState } from '@/components/EmptyState'
import { ListRow } from '@/components/ListRow'
import { MemberAvatar } from '@/components/MemberAvatar'
import { Notice } from '@/components/Notice'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScreenScrollView } from '@/components/ScreenScrollView'
import { useFamily } from '@/hooks/useFamily'
import { useMembers } from '@/hooks/useMembers'
import { usePermissions } from '@/hooks/usePermissions'
import type { ScreenProps } from '@/navigation/routes'
import { useAccount, useMembership } from '@/sync/contexts'
import { formatDateOfInstant } from '@/utils/formatDates'

export function MemberScreen({ route }: ScreenProps<'Member'>) {
  const { t } = useTranslation()
  const { refresher } = useMembership()
  const member = useMembers().activeMembers.find(({ userId }) => userId === route.params.userId)

  return (
    <Screen
      offlineMessage={t('sync.offlineWithoutQueue')}
      header={<ScreenHeader title={member && t(`familySettings.roles.${member.role}`)} />}
    >
      <ScreenScrollView onRefresh={() => refresher.refreshScope('family')}>
        {member ? (
          <MemberDetails member={member} />
        ) : (
          <EmptyState icon="user" title={t('common.formerMember')} message={t('familySettings.formerMemberMessage')} />
        )}
      </ScreenScrollView>
    </Screen>
  )
}

function MemberDetails({ member }: { member: MemberRead }) {
  const { t } = useTranslation()
  const family = useFamily()
  const { isOwner } = usePermissions()
  const name = useMembers().getMemberName(member.userId)
  const isSelf = member.userId === useAccount().userId
  const levels = isSelf && member.role === 'guardian' ? family.permissions : member.permissions

  return (
    <>
      <RowCard>
        <ListRow
          leading={<MemberAvatar userId={member.userId} size={52} />}
          title={name}
          subtitle={t('familySettings.joinedOn', {
            date: formatDateOfInstant(member.joinedAt, 'medium'),
          })}
        />
        {member.phone ? (
          <ListRow
            icon="phone"
            title={member.phone}
            subtitle={t('fields.phone')}
            control={!isSelf && <CallButton name={name} phone={member.phone} />}
          />
        ) : null}
      </RowCard>
      {levels ? (
        <PermissionsSection guardian={member} levels={levels} />
      ) : (
        <Notice tone="primary" message={t(`familySettings.roleDescriptions.${member.role}`)} />
      )}
      {isOwner && !isSelf && <RemoveMemberButton member={member} />}
    </>
  )
}
