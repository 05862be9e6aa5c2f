import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import type { TabParamList } from './routes'
import { useUnreadMessageCount } from '@/api/messages'
import { formatBadgeCount } from '@/components/CountBadge'
import { Icon, type IconName } from '@/components/Icon'
import { fonts } from '@/constants/typography'
import { useColors } from '@/hooks/useColors'
import { usePermissions } from '@/hooks/usePermissions'
import { CalendarScreen } from '@/screens/calendar/CalendarScreen'
import { ExpensesScreen } from '@/screens/expenses/ExpensesScreen'
import { FamilyScreen } from '@/screens/family/FamilyScreen'
import { InboxScreen } from '@/screens/messages/InboxScreen'
import { TodayScreen } from '@/screens/today/TodayScreen'

const TAB_BAR_HEIGHT = 60

const Tabs = createBottomTabNavigator<TabParamList>()

function buildTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarButtonTestID: `tab-${title}`,
    tabBarIcon: ({ focused }) => <Icon name={icon} size={23} color={focused ? 'primary' : 'textTertiary'} />,
  }
}

export function MainTabs() {
  const { t } = useTranslation()
  const colors = useColors()
  const insets = useSafeAreaInsets()
  const { canView } = usePermissions()
  const unreadCount = useUnreadMessageCount()
  const unreadOptions = unreadCount
    ? {
        tabBarBadge: formatBadgeCount(unreadCount),
        tabBarAccessibilityLabel: `${t('modules.messages')}, ${t('messages.unreadCount', { count: unreadCount })}`,
      }
    : {}

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textTertiary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: [styles.badge, { color: colors.onPrimary }],
      }}
    >
      <Tabs.Screen name="Today" component={TodayScreen} options={buildTabOptions(t('modules.today'), 'sun')} />
      {canView('calendar') && (
        <Tabs.Screen
          name="Calendar"
          component={CalendarScreen}
          options={buildTabOptions(t('modules.calendar'), 'calendar')}
        />
      )}
      {canView('messages') && (
        <Tabs.Screen
          name="Messages"
          component={InboxScreen}
          options={{ ...buildTabOptions(t('modules.messages'), 'message-circle'), ...unreadOptions }}
        />
      )}
      {canView('expenses') && (
        <Tabs.Screen
          name="Expenses"
          component={ExpensesScreen}
          options={buildTabOptions(t('modules.expenses'), 'credit-card')}
        />
      )}
      <Tabs.Screen name="Family" component={FamilyScreen} options={buildTabOptions(t('modules.family'), 'users')} />
    </Tabs.Navigator>
  )
}

const styles = StyleSheet.create({
  bar: { paddingTop: 2 },
  label: { fontFamily: fonts.bold, fontWeight: 'normal', fontSize: 11, lineHeight: 16 },
  badge: { fontFamily: fonts.extraBold, fontWeight: 'normal', fontSize: 11 },
})
