import type { ScreenDefinition } from './screenDefinition'
import type { Permissions } from '@/hooks/usePermissions'
import { accountScreens } from '@/screens/account/routes'
import { billingScreens } from '@/screens/billing/routes'
import { calendarScreens } from '@/screens/calendar/routes'
import { childScreens } from '@/screens/children/routes'
import { contactScreens } from '@/screens/contacts/routes'
import { documentScreens } from '@/screens/documents/routes'
import { expenseScreens } from '@/screens/expenses/routes'
import { familySettingsScreens } from '@/screens/familySettings/routes'
import { fileScreens } from '@/screens/files/routes'
import { historyScreens } from '@/screens/history/routes'
import { messageScreens } from '@/screens/messages/routes'
import { notificationScreens } from '@/screens/notifications/routes'
import { notSentScreens } from '@/screens/notSent/routes'
import { packingScreens } from '@/screens/packing/routes'
import { privacyScreens } from '@/screens/privacy/routes'
import { requestScreens } from '@/screens/requests/routes'
import { scheduleScreens } from '@/screens/schedule/routes'
import { searchScreens } from '@/screens/search/routes'
import { timelineScreens } from '@/screens/timeline/routes'
import { wishlistScreens } from '@/screens/wishlist/routes'

const familyScreens: ScreenDefinition[] = [
  ...accountScreens,
  ...billingScreens,
  ...calendarScreens,
  ...childScreens,
  ...contactScreens,
  ...documentScreens,
  ...expenseScreens,
  ...familySettingsScreens,
  ...fileScreens,
  ...historyScreens,
  ...messageScreens,
  ...notSentScreens,
  ...notificationScreens,
  ...packingScreens,
  ...privacyScreens,
  ...requestScreens,
  ...scheduleScreens,
  ...searchScreens,
  ...timelineScreens,
  ...wishlistScreens,
]

function isPermitted({ area, requires }: ScreenDefinition, permissions: Permissions): boolean {
  if (area && !(requires === 'edit' ? permissions.canEdit(area) : permissions.canView(area))) return false
  if (requires === 'parent') return permissions.isParent
  if (requires === 'owner') return permissions.isOwner
  return true
}

export function listPermittedScreens(permissions: Permissions): ScreenDefinition[] {
  return familyScreens.filter((screen) => isPermitted(screen, permissions))
}
