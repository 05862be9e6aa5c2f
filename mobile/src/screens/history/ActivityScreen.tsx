import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { EntryRow } from './EntryRow'
import { useActivity } from '@/api/activity'
import type { ActivityEntryRead } from '@/api/schema'
import { Button } from '@/components/Button'
import { RowCardSegment } from '@/components/Card'
import { EmptyState } from '@/components/EmptyState'
import { QueryContent } from '@/components/QueryContent'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScreenList } from '@/components/ScreenList'
import { SectionHeader } from '@/components/Section'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'
import { destinationsByRecordType } from '@/navigation/recordDestinations'
import type { Destination, ScreenProps } from '@/navigation/routes'
import { useOpenDestination } from '@/navigation/useOpenDestination'
import { toDateString } from '@/utils/dates'
import { formatRelativeDate, formatTime } from '@/utils/formatDates'

const DETAIL_LINE_COUNT = 2
const RECENTLY_DELETED: Destination = { name: 'RecentlyDeleted', params: undefined }

const getEntryDate = (entry: ActivityEntryRead | undefined) => entry && toDateString(new Date(entry.createdAt))

function findDestination({ action, area, label, recordType, recordId }: ActivityEntryRead): Destination | undefined {
  const destination = destinationsByRecordType[recordType]?.getDetail(recordId)
  // The purge of a record removes its label.
  if (!destination || !area || label === null) return undefined
  return action === 'deleted' ? RECENTLY_DELETED : destination
}

export function ActivityScreen({ route }: ScreenProps<'Activity'>) {
  const { t } = useTranslation()
  const openDestination = useOpenDestination()
  const recordId = route.params?.recordId
  const activity = useActivity(recordId)
  const entries = activity.data ?? []

  function renderEntry({ item: entry, index }: { item: ActivityEntryRead; index: number }) {
    const date = getEntryDate(entry)!
    const isFirstOfDay = date !== getEntryDate(entries[index - 1])
    const destination = recordId ? undefined : findDestination(entry)
    return (
      <View>
        {isFirstOfDay && (
          <View style={[styles.day, index > 0 && styles.laterDay]}>
            <SectionHeader title={formatRelativeDate(date, 'weekdayLong')} />
          </View>
        )}
        <RowCardSegment isFirst={isFirstOfDay} isLast={date !== getEntryDate(entries[index + 1])}>
          <EntryRow
            entry={entry}
            timeText={formatTime(entry.createdAt)}
            detailLineCount={recordId ? undefined : DETAIL_LINE_COUNT}
            onPress={destination && (() => openDestination(destination))}
          />
        </RowCardSegment>
      </View>
    )
  }

  const deletedButton = (
    <Button
      label={t('recentlyDeleted.shortTitle')}
      accessibilityLabel={t('recentlyDeleted.title')}
      variant="surface"
      isCompact
      maxFontScale={1.3}
      onPress={() => openDestination(RECENTLY_DELETED)}
    />
  )
  const header = recordId ? (
    <ScreenHeader title={t('history.title')} />
  ) : (
    <ScreenHeader title={t('modules.activity')} actions={deletedButton} />
  )
  const footnote = (
    <Text variant="caption" isCentered style={styles.footnote}>
      {t('history.footnote')}
    </Text>
  )

  return (
    <Screen header={header}>
      <ScreenList
        data={entries}
        renderItem={renderEntry}
        keyExtractor={(entry) => entry.id}
        onRefresh={activity.refetch}
        onEndReached={activity.loadMore}
        ListFooterComponent={!recordId && entries.length > 0 && !activity.hasMore ? footnote : null}
        ListEmptyComponent={
          <QueryContent query={activity}>
            {() => <EmptyState icon="clock" title={t('history.emptyTitle')} message={t('history.emptyMessage')} />}
          </QueryContent>
        }
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  day: { paddingBottom: spacing.xs },
  laterDay: { paddingTop: spacing.md },
  footnote: { padding: spacing.lg },
})
