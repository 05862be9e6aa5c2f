import { useTranslation } from 'react-i18next'
import { Linking, StyleSheet, type StyleProp, type ViewStyle } from 'react-native'

import { useNotificationPermission } from './useNotificationPermission'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { showErrorToast } from '@/components/Toast'
import { spacing } from '@/constants/layout'

interface PermissionCardProps {
  /** The i18n namespace whose messages say what the permission is for. */
  purpose?: 'notifications' | 'reminders'
  explainsDenial?: boolean
  style?: StyleProp<ViewStyle>
}

/** Explains notifications before the system's prompt. After a refusal it appears only with `explainsDenial`. */
export function PermissionCard({ purpose = 'notifications', explainsDenial = false, style }: PermissionCardProps) {
  const { t } = useTranslation()
  const { permission, requestPermission } = useNotificationPermission()

  if (permission === 'undetermined') {
    return (
      <Card style={[styles.card, style]}>
        <ListRow
          icon="bell"
          title={t(`${purpose}.permission.askTitle`)}
          subtitle={t(`${purpose}.permission.askMessage`)}
        />
        <Button
          label={t('notifications.permission.ask')}
          variant="secondary"
          isCompact
          onPress={() => requestPermission().catch(showErrorToast)}
        />
      </Card>
    )
  }
  if (permission !== 'denied' || !explainsDenial) return null
  return (
    <Card style={[styles.card, style]}>
      <ListRow
        icon="bell-off"
        tone="neutral"
        title={t('notifications.permission.deniedTitle')}
        subtitle={t(`${purpose}.permission.deniedMessage`)}
      />
      <Button
        label={t('notifications.permission.openSettings')}
        variant="secondary"
        isCompact
        onPress={() => Linking.openSettings()}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  // The row has vertical padding of its own.
  card: { paddingTop: spacing.xs, gap: spacing.xs },
})
