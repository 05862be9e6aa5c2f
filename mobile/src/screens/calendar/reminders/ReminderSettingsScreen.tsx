import { t } from 'i18next'
import { useEffect, useState } from 'react'

import { useScheduleReminders } from './useScheduleReminders'
import { Card, RowCard } from '@/components/Card'
import { ChoiceChip } from '@/components/ChoiceChip'
import { ChoiceGroup } from '@/components/form/ChoiceField'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScreenScrollView } from '@/components/ScreenScrollView'
import { Section } from '@/components/Section'
import { SwitchRow } from '@/components/SwitchRow'
import { Text } from '@/components/Text'
import { showErrorToast } from '@/components/Toast'
import { PermissionCard } from '@/screens/notifications/PermissionCard'
import { useServices } from '@/services/context'
import { readReminderSettings, saveReminderSettings, type ReminderSettings } from '@/sync/reminders/reminderSettings'

const LEAD_MINUTE_OPTIONS = [null, 15, 30, 60, 120, 24 * 60]

function formatLeadTime(minutes: number | null): string {
  if (minutes === null) return t('reminders.off')
  if (minutes < 60) return t('reminders.minutes', { count: minutes })
  return minutes < 24 * 60 ? t('reminders.hours', { count: minutes / 60 }) : t('reminders.oneDay')
}

export function ReminderSettingsScreen() {
  const { keyValueStorage } = useServices()
  const scheduleReminders = useScheduleReminders()
  const [settings, setSettings] = useState<ReminderSettings>()

  useEffect(() => {
    readReminderSettings(keyValueStorage).then(setSettings, showErrorToast)
  }, [keyValueStorage])

  async function changeSettings(newSettings: ReminderSettings): Promise<void> {
    await saveReminderSettings(keyValueStorage, newSettings)
    setSettings(newSettings)
    await scheduleReminders()
  }

  return (
    <Screen header={<ScreenHeader title={t('reminders.title')} />}>
      <ScreenScrollView>
        <Text>{t('reminders.intro')}</Text>
        <PermissionCard purpose="reminders" explainsDenial />
        {settings &&
          (['handovers', 'events'] as const).map((kind) => (
            <Section key={kind} title={t(`reminders.${kind}`)}>
              <Card>
                <ChoiceGroup role="radiogroup" label={t(`reminders.${kind}`)}>
                  {LEAD_MINUTE_OPTIONS.map((minutes) => (
                    <ChoiceChip
                      key={minutes}
                      label={formatLeadTime(minutes)}
                      isSelected={minutes === settings[kind]}
                      onPress={() => changeSettings({ ...settings, [kind]: minutes }).catch(showErrorToast)}
                    />
                  ))}
                </ChoiceGroup>
                {kind === 'events' && <Text variant="caption">{t('reminders.allDayHint')}</Text>}
              </Card>
            </Section>
          ))}
        {settings && (
          <RowCard>
            <SwitchRow
              title={t('reminders.showDetails')}
              subtitle={t('reminders.showDetailsHint')}
              value={settings.showsDetails}
              onChange={(showsDetails) => changeSettings({ ...settings, showsDetails }).catch(showErrorToast)}
            />
          </RowCard>
        )}
      </ScreenScrollView>
    </Screen>
  )
}
