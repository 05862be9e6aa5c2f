import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'

import { MessageResultSheet } from './MessageResultSheet'
import { SearchResultRow } from './SearchResultRow'
import type { Area } from '@/api/areas'
import type { SearchResultRead } from '@/api/schema'
import { useSearchResults } from '@/api/search'
import { RowCardSegment } from '@/components/Card'
import { EmptyState } from '@/components/EmptyState'
import { QueryContent } from '@/components/QueryContent'
import { ScreenList } from '@/components/ScreenList'
import { usePermissions } from '@/hooks/usePermissions'
import { destinationsByRecordType } from '@/navigation/recordDestinations'
import type { Destination } from '@/navigation/routes'
import { useOpenDestination } from '@/navigation/useOpenDestination'

interface SearchResultsProps {
  query: string
  area: Area | undefined
  onClearArea(): void
}

export function SearchResults({ query, area, onClearArea }: SearchResultsProps) {
  const { t } = useTranslation()
  const { canView } = usePermissions()
  const openDestination = useOpenDestination()
  const list = useSearchResults(query, area)
  const [openMessageId, setOpenMessageId] = useState<string>()
  // The previous query's results stay during a fetch, and an area can be hidden meanwhile.
  const results = list.data?.filter((result) => canView(result.area)) ?? []
  const openMessage = results.find((result) => result.id === openMessageId)

  function openResult({ id, recordType, date, weekIndex }: SearchResultRead): void {
    Keyboard.dismiss()
    const destination: Destination | undefined =
      date && weekIndex !== null
        ? { name: 'EventDetail', params: { eventId: id, occurrenceDate: date, weekIndex } }
        : destinationsByRecordType[recordType]?.getDetail(id)
    if (recordType === 'message') setOpenMessageId(id)
    else if (destination) openDestination(destination)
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
    <>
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
      {openMessage && (
        <MessageResultSheet message={openMessage} query={query} onHidden={() => setOpenMessageId(undefined)} />
      )}
    </>
  )
}
