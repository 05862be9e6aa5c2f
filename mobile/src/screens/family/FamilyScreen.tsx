import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { RowCard } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Screen } from '@/components/Screen'
import { TabHeader } from '@/components/ScreenHeader'
import { ScreenScrollView } from '@/components/ScreenScrollView'
import { useFamily } from '@/hooks/useFamily'
import { usePermissions } from '@/hooks/usePermissions'
import { linksByArea } from '@/navigation/moduleLinks'
import { useOpenDestination } from '@/navigation/useOpenDestination'
import { ChildrenSection } from '@/screens/children/ChildrenSection'
import { useMembership } from '@/sync/contexts'

const LISTED_AREAS = ['timeline', 'documents', 'contacts', 'wishlist'] as const

export function FamilyScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const openDestination = useOpenDestination()
  const family = useFamily()
  const { canView } = usePermissions()
  const { refresher } = useMembership()

  return (
    <Screen header={<TabHeader caption={family.name} title={t('modules.family')} />}>
      <ScreenScrollView onRefresh={() => refresher.refreshScope('children')}>
        {canView('children') && <ChildrenSection />}
        <RowCard>
          {LISTED_AREAS.filter(canView).map((area) => (
            <ListRow
              key={area}
              icon={linksByArea[area].icon}
              title={t(`modules.${area}`)}
              onPress={() => openDestination(linksByArea[area].destination)}
            />
          ))}
        </RowCard>
        <RowCard>
          <ListRow
            icon="clock"
            tone="neutral"
            title={t('modules.activity')}
            onPress={() => navigation.navigate('Activity')}
          />
          <ListRow
            icon="settings"
            tone="neutral"
            title={t('modules.familySettings')}
            onPress={() => navigation.navigate('FamilySettings')}
          />
          <ListRow
            icon="user"
            tone="neutral"
            title={t('modules.account')}
            onPress={() => navigation.navigate('Account')}
          />
        </RowCard>
      </ScreenScrollView>
    </Screen>
  )
}
