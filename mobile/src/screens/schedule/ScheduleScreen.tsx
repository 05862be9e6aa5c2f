import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { ActivePatterns } from './ActivePatterns'
import { NightCountsSection } from './NightCountsSection'
import { activePatternsQuery } from '@/api/schedule'
import { RowCard } from '@/components/Card'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScreenScrollView } from '@/components/ScreenScrollView'
import { usePermissions } from '@/hooks/usePermissions'
import { PackingLink } from '@/screens/packing/PackingLink'
import { useMembership } from '@/sync/contexts'

export function ScheduleScreen() {
  const { t } = useTranslation()
  const { isParent } = usePermissions()
  const { refresher } = useMembership()
  const { data: patterns, isLoadingError } = useQuery({ ...activePatternsQuery, enabled: isParent })
  return (
    <Screen header={<ScreenHeader title={t('schedule.title')} />}>
      <ScreenScrollView onRefresh={() => refresher.refreshScope('calendar')}>
        {isParent && <ActivePatterns />}
        <RowCard>
          <PackingLink />
        </RowCard>
        {/* One error or empty state is enough. The counts load again with the retry. */}
        {!isLoadingError && patterns?.items.length !== 0 && <NightCountsSection />}
      </ScreenScrollView>
    </Screen>
  )
}
