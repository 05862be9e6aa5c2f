import { listPermittedScreens } from './familyScreens'
import { MainTabs } from './MainTabs'
import { StackNavigator } from './StackNavigator'
import { usePermissions } from '@/hooks/usePermissions'
import { PurchaseCompletion } from '@/screens/billing/PurchaseCompletion'
import { NotificationEffects } from '@/screens/notifications/NotificationEffects'

export function FamilyNavigator() {
  const screens = listPermittedScreens(usePermissions())
  return (
    <StackNavigator screens={[{ name: 'Tabs', component: MainTabs }, ...screens]}>
      <PurchaseCompletion />
      <NotificationEffects />
    </StackNavigator>
  )
}
