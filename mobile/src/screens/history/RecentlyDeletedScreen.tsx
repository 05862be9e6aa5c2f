import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { DeletedRecordRow } from './DeletedRecordRow'
import { useDeletedRecords } from '@/api/activity'
import { RowCardSegment } from '@/components/Card'
import { EmptyState } from '@/components/EmptyState'
import { QueryContent } from '@/components/QueryContent'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScreenList } from '@/components/ScreenList'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'

export function RecentlyDeletedScreen() {
  const { t } = useTranslation()
  const list = useDeletedRecords()
  const records = list.data ?? []
  const hint = (
    <Text variant="caption" style={styles.hint}>
      {t('recentlyDeleted.hint')}
    </Text>
  )

  return (
    <Screen header={<ScreenHeader title={t('recentlyDeleted.title')} />}>
      <ScreenList
        data={records}
        keyExtractor={(record) => `${record.id}/${record.deletedAt}`}
        renderItem={({ item, index }) => (
          <RowCardSegment isFirst={index === 0} isLast={index === records.length - 1}>
            <DeletedRecordRow record={item} />
          </RowCardSegment>
        )}
        onRefresh={list.refetch}
        onEndReached={list.loadMore}
        ListHeaderComponent={records.length > 0 ? hint : null}
        ListEmptyComponent={
          <QueryContent query={list}>
            {() => (
              <EmptyState
                icon="rotate-ccw"
                title={t('recentlyDeleted.emptyTitle')}
                message={t('recentlyDeleted.hint')}
              />
            )}
          </QueryContent>
        }
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
})
