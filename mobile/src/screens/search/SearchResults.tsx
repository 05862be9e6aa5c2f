import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'

import { SearchResultRow } from './SearchResultRow'
import type { Area } from '@/api/areas'
import type { SearchResultRead } from '@/api/schema'
import { useSearchResults } from '@/api/search'
import { RowCardSegment } from '@/components/Card'
import { EmptyState } from '@/components/EmptyState'
import { QueryContent } from '@/components/QueryContent'
import { ScreenList } from '@/components/ScreenList'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { usePermissions } from '@/hooks/usePermissions'
import { destinationsByRecordType } from '@/navigation/recordDestinations'
import type { Destination } from '@/navigation/routes'
import { useOpenDestination } from '@/navigation/useOpenDestination'

interface SearchResultsProps {
  query: string
  area: Area | undefined
  onClearArea(): void
}

function getDestination({ id, recordType, threadId, date, weekIndex }: SearchResultRead): Destination | undefined {
  if (threadId) return { name: 'MessageContext', params: { threadId, messageId: id } }
  if (date && weekIndex !== null)
    return { name: 'EventDetail', params: { eventId: id, occurrenceDate: date, weekIndex } }
  return destinationsByRecordType[recordType]?.getDetail(id)
}

export function SearchResults({ query, area, onClearArea }: SearchResultsProps) {
  const { t } = useTranslation()
  const { canView } = usePermissions()
  const openDestination = useOpenDestination()
  const list = useSearchResults(query, area)
  // The previous query's results stay during a fetch, and an area can be hidden meanwhile.
  const results = list.data?.filter((result) => canView(result.area)) ?? []
  useAnnouncement(list.data && t('search.resultCount', { count: results.length }))

  function openResult(result: SearchResultRead): void {
    Keyboard.dismiss()
    const destination = getDestination(result)
    if (destination) openDestination(destination)
  }

  const emptyState = (
    <EmptyState
      icon="search"
      title={t('search.emptyTitle')}
      message={t('search.emptyMessage', { query })}
      action={area && { label: t('search.searchEverywhere'), onPress: onClearArea }}
    />
  )

  return (
    <ScreenList
      data={results}
      keyExtractor={(result) => `${result.id}/${result.weekIndex}`}
      renderItem={({ item, index }) => (
        <RowCardSegment isFirst={index === 0} isLast={index === results.length - 1}>
          <SearchResultRow result={item} query={query} onPress={() => openResult(item)} />
        </RowCardSegment>
      )}
      onEndReached={list.loadMore}
      ListEmptyComponent={<QueryContent query={list}>{() => emptyState}</QueryContent>}
    />
  )
}
