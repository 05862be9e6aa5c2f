import { useTranslation } from 'react-i18next'

import { FamilyDetailsCard } from './FamilyDetailsCard'
import { InvitePanel } from './InvitePanel'
import { LeaveFamilyButton } from './LeaveFamilyButton'
import { isOnlyMember } from './members'
import { MembersSection } from './MembersSection'
import { Button } from '@/components/Button'
import { RowCard } from '@/components/Card'
import { IconButton } from '@/components/IconButton'
import { ListRow } from '@/components/ListRow'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScreenScrollView } from '@/components/ScreenScrollView'
import { useFamily } from '@/hooks/useFamily'
import { usePermissions } from '@/hooks/usePermissions'
import type { ScreenProps } from '@/navigation/routes'
import { useMembership } from '@/sync/contexts'

export function FamilySettingsScreen({ navigation }: ScreenProps<'FamilySettings'>) {
  const { t } = useTranslation()
  const family = useFamily()
  const { isOwner } = usePermissions()
  const { refresher } = useMembership()
  const editButton = isOwner && (
    <IconButton
      icon="edit-2"
      label={t('familySettings.editDetails')}
      onPress={() => navigation.navigate('FamilyForm')}
    />
  )

  return (
    <Screen
      offlineMessage={t('sync.offlineWithoutQueue')}
      header={<ScreenHeader title={t('modules.familySettings')} actions={editButton} />}
    >
      <ScreenScrollView onRefresh={() => refresher.refreshScope('family')}>
        <FamilyDetailsCard />
        <MembersSection />
        {isOwner && <InvitePanel />}
        <RowCard>
          {Object.values(family.permissions).includes('edit') && (
            <ListRow
              icon="rotate-ccw"
              tone="neutral"
              title={t('familySettings.recentlyDeleted')}
              subtitle={t('familySettings.recentlyDeletedDetail')}
              onPress={() => navigation.navigate('RecentlyDeleted')}
            />
          )}
          {isOnlyMember(family) && (
            <ListRow
              icon="key"
              tone="neutral"
              title={t('familySettings.joinAnother')}
              subtitle={t('familySettings.joinAnotherDetail')}
              onPress={() => navigation.navigate('JoinFamily')}
            />
          )}
        </RowCard>
        {isOwner ? (
          <Button
            label={t('familySettings.deleteFamily')}
            variant="plainDanger"
            onPress={() => navigation.navigate('DeleteFamily')}
          />
        ) : (
          <LeaveFamilyButton />
        )}
      </ScreenScrollView>
    </Screen>
  )
}
