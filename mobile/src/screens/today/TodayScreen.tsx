import { useTranslation } from 'react-i18next'

import { ModuleTiles } from './ModuleTiles'
import { SetupSteps } from './SetupSteps'
import { WelcomeCard } from './WelcomeCard'
import { Screen } from '@/components/Screen'
import { TabHeader } from '@/components/ScreenHeader'
import { ScreenScrollView } from '@/components/ScreenScrollView'
import { TileGrid } from '@/components/Tile'
import { useChildNames } from '@/hooks/useChildNames'
import { useMembers } from '@/hooks/useMembers'
import { usePermissions } from '@/hooks/usePermissions'
import { useToday } from '@/hooks/useToday'
import { NextDaysSection } from '@/screens/calendar/NextDaysSection'
import { BalanceTiles } from '@/screens/expenses/BalanceTiles'
import { GuardianReviewCard } from '@/screens/familySettings/GuardianReviewCard'
import { UnreadTile } from '@/screens/messages/UnreadTile'
import { NotificationBell } from '@/screens/notifications/NotificationBell'
import { FamilyDeletionNotice } from '@/screens/privacy/FamilyDeletionNotice'
import { PendingRequestsCard } from '@/screens/requests/PendingRequestsCard'
import { HandoverCard } from '@/screens/schedule/HandoverCard'
import { SearchButton } from '@/screens/search/SearchButton'
import { LatestUpdates } from '@/screens/timeline/LatestUpdates'
import { useMembership } from '@/sync/contexts'
import { formatDate } from '@/utils/formatDates'

export function TodayScreen() {
  const { t } = useTranslation()
  const today = useToday()
  const { account, refresher } = useMembership()
  const { getMemberName } = useMembers()
  const { isParent, canView } = usePermissions()
  const { children } = useChildNames()
  const isFirstRun = isParent && children.length === 0
  const title = isFirstRun ? t('today.welcome', { name: getMemberName(account.userId) }) : t('modules.today')
  const refreshAll = () => refresher.refreshAll()

  return (
    <Screen
      header={
        <TabHeader
          caption={formatDate(today, 'weekdayLong')}
          title={title}
          actions={
            <>
              <SearchButton />
              <NotificationBell />
            </>
          }
        />
      }
    >
      <ScreenScrollView onRefresh={refreshAll}>
        <FamilyDeletionNotice />
        <GuardianReviewCard />
        {canView('calendar') && <HandoverCard />}
        {isFirstRun && <WelcomeCard />}
        {isParent && <SetupSteps />}
        {isParent && <PendingRequestsCard />}
        {!isFirstRun && canView('calendar') && <NextDaysSection onRetry={refreshAll} />}
        {(canView('messages') || canView('expenses')) && (
          <TileGrid>
            {!isFirstRun && canView('messages') && <UnreadTile />}
            {canView('expenses') && <BalanceTiles isHiddenWhenZero={isFirstRun} />}
          </TileGrid>
        )}
        {children.length > 0 && canView('timeline') && <LatestUpdates />}
        <ModuleTiles />
      </ScreenScrollView>
    </Screen>
  )
}
