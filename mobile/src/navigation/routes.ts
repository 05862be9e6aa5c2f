import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

import type { AccountRoutes } from '@/screens/account/routes'
import type { AuthRoutes } from '@/screens/auth/routes'
import type { BillingRoutes } from '@/screens/billing/routes'
import type { CalendarRoutes } from '@/screens/calendar/routes'
import type { ChildRoutes } from '@/screens/children/routes'
import type { ContactRoutes } from '@/screens/contacts/routes'
import type { DocumentRoutes } from '@/screens/documents/routes'
import type { ExpenseRoutes } from '@/screens/expenses/routes'
import type { FamilySettingsRoutes } from '@/screens/familySettings/routes'
import type { FileRoutes } from '@/screens/files/routes'
import type { HistoryRoutes } from '@/screens/history/routes'
import type { MessageRoutes } from '@/screens/messages/routes'
import type { NotificationRoutes } from '@/screens/notifications/routes'
import type { NotSentRoutes } from '@/screens/notSent/routes'
import type { PackingRoutes } from '@/screens/packing/routes'
import type { PrivacyRoutes } from '@/screens/privacy/routes'
import type { RequestRoutes } from '@/screens/requests/routes'
import type { ScheduleRoutes } from '@/screens/schedule/routes'
import type { SearchRoutes } from '@/screens/search/routes'
import type { StartRoutes } from '@/screens/start/routes'
import type { TimelineRoutes } from '@/screens/timeline/routes'
import type { WishlistRoutes } from '@/screens/wishlist/routes'

export type TabParamList = {
  Today: undefined
  Calendar: { date?: string } | undefined
  Messages: undefined
  Expenses: undefined
  Family: undefined
}

export type RootParamList = {
  Launch: undefined
  Tabs: NavigatorScreenParams<TabParamList> | undefined
} & AccountRoutes &
  AuthRoutes &
  BillingRoutes &
  CalendarRoutes &
  ChildRoutes &
  ContactRoutes &
  DocumentRoutes &
  ExpenseRoutes &
  FamilySettingsRoutes &
  FileRoutes &
  HistoryRoutes &
  MessageRoutes &
  NotSentRoutes &
  NotificationRoutes &
  PackingRoutes &
  PrivacyRoutes &
  RequestRoutes &
  ScheduleRoutes &
  SearchRoutes &
  StartRoutes &
  TimelineRoutes &
  WishlistRoutes

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<RootParamList, Name>

/** A route with its parameters, for useOpenDestination. */
export type Destination = {
  [Name in keyof RootParamList]: { name: Name; params: RootParamList[Name] }
}[keyof RootParamList]

type AppParamList = RootParamList

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges the routes into useNavigation's type
    interface RootParamList extends AppParamList {}
  }
}
