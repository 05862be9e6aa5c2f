import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useUnseenSummary } from '@/api/notifications'
import { CountBadge } from '@/components/CountBadge'
import { IconButton } from '@/components/IconButton'

export function NotificationBell() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const count = useUnseenSummary().data?.unseenCount ?? 0
  const label = count > 0 ? t('notifications.bellWithCount', { count }) : t('notifications.title')

  return (
    <View>
      <IconButton icon="bell" label={label} onPress={() => navigation.navigate('Notifications')} />
      {count > 0 && (
        <View style={styles.badge}>
          <CountBadge count={count} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -5, right: -5, pointerEvents: 'none' },
})
