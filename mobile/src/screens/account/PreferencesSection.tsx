import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { RowCard } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Section } from '@/components/Section'
import { usePermissions } from '@/hooks/usePermissions'

export function PreferencesSection() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const hasCalendar = usePermissions().canView('calendar')

  return (
    <Section title={t('account.preferences')}>
      <RowCard>
        <ListRow
          icon="bell"
          title={t('account.notifications')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        {hasCalendar && (
          <ListRow
            icon="clock"
            title={t('account.reminders')}
            onPress={() => navigation.navigate('ReminderSettings')}
          />
        )}
        {hasCalendar && (
          <ListRow
            icon="calendar"
            title={t('account.calendarFeed')}
            onPress={() => navigation.navigate('CalendarFeed')}
          />
        )}
      </RowCard>
    </Section>
  )
}
