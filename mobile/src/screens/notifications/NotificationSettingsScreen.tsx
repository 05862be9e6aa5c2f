import { useTranslation } from 'react-i18next'

import { definitionsByKind, NOTIFICATION_KINDS } from './notificationKinds'
import { PermissionCard } from './PermissionCard'
import { QuietHoursFields } from './QuietHoursFields'
import { useNotificationPreferences, usePreferencesWriter, type NotificationPreferences } from '@/api/notifications'
import type { NotificationKind } from '@/api/schema'
import { RowCard } from '@/components/Card'
import { Notice } from '@/components/Notice'
import { QueryContent } from '@/components/QueryContent'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScreenScrollView } from '@/components/ScreenScrollView'
import { Section } from '@/components/Section'
import { SwitchRow } from '@/components/SwitchRow'
import { showErrorToast } from '@/components/Toast'
import { usePermissions } from '@/hooks/usePermissions'

export function NotificationSettingsScreen() {
  const { t } = useTranslation()
  return (
    <Screen header={<ScreenHeader title={t('notifications.settings')} />}>
      <ScreenScrollView>
        <PermissionCard explainsDenial />
        <QueryContent query={useNotificationPreferences()}>
          {(preferences) => <PreferenceSwitches preferences={preferences} />}
        </QueryContent>
        <Notice tone="neutral" message={t('notifications.delayNote')} />
      </ScreenScrollView>
    </Screen>
  )
}

function PreferenceSwitches({ preferences }: { preferences: NotificationPreferences }) {
  const { t } = useTranslation()
  const permissions = usePermissions()
  const writePreferences = usePreferencesWriter(t('notifications.settings'))
  const { showsPreviews, sendsEmail, hasQuietHours, quietStart, quietEnd, mutedKinds } = preferences

  function saveChanges(changes: Partial<NotificationPreferences>): void {
    writePreferences({ ...preferences, ...changes }).catch(showErrorToast)
  }

  function setKindEnabled(kind: NotificationKind, isEnabled: boolean): void {
    const otherMutedKinds = mutedKinds.filter((mutedKind) => mutedKind !== kind)
    saveChanges({ mutedKinds: isEnabled ? otherMutedKinds : [...otherMutedKinds, kind] })
  }

  return (
    <>
      <Section title={t('notifications.delivery')}>
        <RowCard>
          <SwitchRow
            icon="eye"
            title={t('notifications.previews')}
            subtitle={t('notifications.previewsDetail')}
            value={showsPreviews}
            onChange={(value) => saveChanges({ showsPreviews: value })}
          />
          <SwitchRow
            icon="mail"
            title={t('notifications.email')}
            subtitle={t('notifications.emailDetail')}
            value={sendsEmail}
            onChange={(value) => saveChanges({ sendsEmail: value })}
          />
          <SwitchRow
            icon="moon"
            title={t('notifications.quietHours')}
            subtitle={t('notifications.quietHoursDetail')}
            value={hasQuietHours}
            onChange={(value) => saveChanges({ hasQuietHours: value })}
          />
          {hasQuietHours && <QuietHoursFields quietStart={quietStart} quietEnd={quietEnd} onChange={saveChanges} />}
        </RowCard>
      </Section>
      <Section title={t('notifications.kindsTitle')}>
        <RowCard>
          {NOTIFICATION_KINDS.filter((kind) => definitionsByKind[kind].isAvailable(permissions)).map((kind) => (
            <SwitchRow
              key={kind}
              icon={definitionsByKind[kind].icon}
              title={t(`notifications.kinds.${kind}`)}
              value={!mutedKinds.includes(kind)}
              onChange={(isEnabled) => setKindEnabled(kind, isEnabled)}
            />
          ))}
        </RowCard>
      </Section>
    </>
  )
}
