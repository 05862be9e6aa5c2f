import { listPermittedScreens } from './familyScreens'
import { MainTabs } from './MainTabs'
import { StackNavigator } from './StackNavigator'
import { SyncAnnouncements } from '@/components/SyncAnnouncements'
import { usePermissions } from '@/hooks/usePermissions'
import { PurchaseCompletion } from '@/screens/billing/PurchaseCompletion'
import { ReminderEffects } from '@/screens/calendar/reminders/ReminderEffects'
import { NotificationEffects } from '@/screens/notifications/NotificationEffects'

export function FamilyNavigator() {
  const permissions = usePermissions()
  const screens = listPermittedScreens(permissions)
  return (
    <StackNavigator screens={[{ name: 'Tabs', component: MainTabs }, ...screens]}>
      <PurchaseCompletion />
      <NotificationEffects />
      <SyncAnnouncements />
      {permissions.canView('calendar') && <ReminderEffects />}
    </StackNavigator>
  )
}
