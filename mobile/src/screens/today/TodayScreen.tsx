import { useTranslation } from 'react-i18next'

import { ModuleTiles } from './ModuleTiles'
import { SetupSteps } from './SetupSteps'
import { WelcomeCard } from './WelcomeCard'
import { Screen } from '@/components/Screen'
import { TabHeader } from '@/components/ScreenHeader'
import { ScreenScrollView } from '@/components/ScreenScrollView'
import { useChildNames } from '@/hooks/useChildNames'
import { useMembers } from '@/hooks/useMembers'
import { usePermissions } from '@/hooks/usePermissions'
import { useToday } from '@/hooks/useToday'
import { useMembership } from '@/sync/contexts'
import { formatDate } from '@/utils/formatDates'

export function TodayScreen() {
  const { t } = useTranslation()
  const today = useToday()
  const { account, refresher } = useMembership()
  const { getMemberName } = useMembers()
  const { isParent } = usePermissions()
  const { children } = useChildNames()
  const isFirstRun = isParent && children.length === 0
  const title = isFirstRun ? t('today.welcome', { name: getMemberName(account.userId) }) : t('modules.today')

  return (
    <Screen header={<TabHeader caption={formatDate(today, 'weekdayLong')} title={title} />}>
      <ScreenScrollView onRefresh={() => refresher.refreshAll()}>
        {isFirstRun && <WelcomeCard />}
        {isParent && <SetupSteps />}
        <ModuleTiles />
      </ScreenScrollView>
    </Screen>
  )
}
