import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { definitionsByKind } from './notificationKinds'
import { PermissionCard } from './PermissionCard'
import { useMarkSeen } from './useMarkSeen'
import { useOpenTarget } from './useOpenTarget'
import { notificationsQuery } from '@/api/notifications'
import type { NotificationRead } from '@/api/schema'
import { RowCardSegment } from '@/components/Card'
import { Chip } from '@/components/Chip'
import { EmptyState } from '@/components/EmptyState'
import { IconButton } from '@/components/IconButton'
import { ListRow } from '@/components/ListRow'
import { QueryContent } from '@/components/QueryContent'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScreenList } from '@/components/ScreenList'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'
import { usePagedList } from '@/hooks/usePagedList'
import type { ScreenProps } from '@/navigation/routes'
import { formatElapsedTime } from '@/utils/formatDates'

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>) {
  const { t } = useTranslation()
  const query = usePagedList(notificationsQuery)
  const notifications = query.data ?? []
  const newIds = useMarkSeen(notifications)
  const settingsButton = (
    <IconButton
      icon="settings"
      label={t('notifications.settings')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  )

  return (
    <Screen header={<ScreenHeader title={t('notifications.title')} actions={settingsButton} />}>
      <ScreenList
        data={notifications}
        keyExtractor={(notification) => notification.id}
        renderItem={({ item, index }) => (
          <RowCardSegment isFirst={index === 0} isLast={index === notifications.length - 1}>
            <NotificationRow notification={item} isNew={newIds.includes(item.id)} />
          </RowCardSegment>
        )}
        ListEmptyComponent={
          <QueryContent query={query}>
            {() => (
              <EmptyState icon="bell" title={t('notifications.emptyTitle')} message={t('notifications.emptyMessage')} />
            )}
          </QueryContent>
        }
        ListHeaderComponent={<PermissionCard style={styles.permissionCard} />}
        onEndReached={query.loadMore}
        onRefresh={query.refetch}
      />
    </Screen>
  )
}

function NotificationRow({ notification, isNew }: { notification: NotificationRead; isNew: boolean }) {
  const { t } = useTranslation()
  const openTarget = useOpenTarget()
  const { icon, tone } = definitionsByKind[notification.kind]
  const footer = (
    <>
      {notification.body ? (
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {notification.body}
        </Text>
      ) : null}
      <Text variant="caption">{formatElapsedTime(notification.createdAt)}</Text>
    </>
  )

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={notification.title}
      footer={footer}
      trailing={isNew && <Chip tone="primary" label={t('notifications.new')} />}
      onPress={() => openTarget(notification)}
    />
  )
}

const styles = StyleSheet.create({
  permissionCard: { marginBottom: spacing.md },
})
