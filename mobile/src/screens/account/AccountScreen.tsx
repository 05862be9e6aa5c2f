import Constants from 'expo-constants'
import { use } from 'react'
import { useTranslation } from 'react-i18next'

import { PreferencesSection } from './PreferencesSection'
import { SecuritySection } from './SecuritySection'
import { SignOutButton } from './SignOutButton'
import { useProfile } from '@/api/family'
import { useDeletionRequest } from '@/api/privacy'
import { Avatar } from '@/components/Avatar'
import { RowCard } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { MemberAvatar } from '@/components/MemberAvatar'
import { QueryContent } from '@/components/QueryContent'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScreenScrollView } from '@/components/ScreenScrollView'
import { Section } from '@/components/Section'
import { SkeletonRows } from '@/components/Skeleton'
import { Text } from '@/components/Text'
import { FamilyContext } from '@/hooks/useFamily'
import type { ScreenProps } from '@/navigation/routes'
import { formatDateOfInstant } from '@/utils/formatDates'
import { formatEmailAddress } from '@/utils/text'

const AVATAR_SIZE = 52

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const { t } = useTranslation()
  const profile = useProfile()
  const deletionRequest = useDeletionRequest()
  const deletionDueAt = deletionRequest.data?.dueAt
  const hasFamily = use(FamilyContext) !== null

  return (
    <Screen offlineMessage={t('sync.offlineWithoutQueue')} header={<ScreenHeader title={t('modules.account')} />}>
      <ScreenScrollView onRefresh={() => Promise.all([profile.refetch(), deletionRequest.refetch()])}>
        <QueryContent query={profile} isSection skeleton={<SkeletonRows rowCount={1} />}>
          {({ id, displayName, email }) => (
            <RowCard>
              <ListRow
                leading={
                  hasFamily ? (
                    <MemberAvatar userId={id} size={AVATAR_SIZE} />
                  ) : (
                    <Avatar name={displayName} tone="primary" size={AVATAR_SIZE} />
                  )
                }
                title={displayName}
                subtitle={formatEmailAddress(email)}
                onPress={() => navigation.navigate('ProfileForm')}
              />
            </RowCard>
          )}
        </QueryContent>
        {hasFamily && <PreferencesSection />}
        <SecuritySection />
        <Section title={t('account.data')}>
          <RowCard>
            {hasFamily && (
              <ListRow
                icon="upload-cloud"
                title={t('account.notSent')}
                onPress={() => navigation.navigate('NotSent')}
              />
            )}
            <ListRow
              icon="download"
              title={t('account.exportData')}
              onPress={() => navigation.navigate('ExportData')}
            />
            <ListRow
              icon="trash-2"
              tone={deletionDueAt ? 'warning' : 'neutral'}
              title={t('account.deleteAccount')}
              subtitle={
                deletionDueAt && t('account.deletionScheduled', { date: formatDateOfInstant(deletionDueAt, 'medium') })
              }
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </RowCard>
        </Section>
        <SignOutButton />
        <Text variant="caption" isCentered>
          {t('account.version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </ScreenScrollView>
    </Screen>
  )
}
