import { useTranslation } from 'react-i18next'

import type { CalendarDay } from './entries/dayEntries'
import { EntryRow } from './entries/EntryRow'
import { useCalendarDays } from './entries/useCalendarDays'
import { Button } from '@/components/Button'
import { Card, RowCard } from '@/components/Card'
import { QueryContent } from '@/components/QueryContent'
import { Section } from '@/components/Section'
import { SkeletonRows } from '@/components/Skeleton'
import { Text } from '@/components/Text'
import { useToday } from '@/hooks/useToday'
import { useOpenDestination } from '@/navigation/useOpenDestination'
import { addDaysToDate } from '@/utils/dates'

const FOLLOWING_DAY_COUNT = 7
const MAX_ROW_COUNT = 6

/** Today has its own card for handovers. An event of several days is listed once. */
function listRows(days: CalendarDay[]) {
  return days
    .flatMap(({ date, entries }) => entries.map((entry) => ({ date, entry })))
    .filter(
      ({ entry }, index, rows) =>
        entry.kind !== 'handover' && rows.findIndex((row) => row.entry.key === entry.key) === index
    )
}

/** It shows the only error state on Today, so `onRetry` must also reload the other sections. */
export function NextDaysSection({ onRetry }: { onRetry(): Promise<unknown> }) {
  const { t } = useTranslation()
  const today = useToday()
  const openDestination = useOpenDestination()
  const query = useCalendarDays(today, addDaysToDate(today, FOLLOWING_DAY_COUNT), undefined)
  const openCalendar = () => openDestination({ name: 'Tabs', params: { screen: 'Calendar', params: { date: today } } })

  return (
    <Section title={t('calendar.nextDays')} action={{ label: t('modules.calendar'), onPress: openCalendar }}>
      <QueryContent query={{ ...query, refetch: onRetry }} skeleton={<SkeletonRows rowCount={2} />}>
        {(days) => <NextDaysCard days={days} onShowMore={openCalendar} />}
      </QueryContent>
    </Section>
  )
}

function NextDaysCard({ days, onShowMore }: { days: CalendarDay[]; onShowMore(): void }) {
  const { t } = useTranslation()
  const rows = listRows(days)

  if (rows.length === 0) {
    return (
      <Card>
        <Text color="textTertiary">{t('calendar.emptyWeek')}</Text>
      </Card>
    )
  }
  return (
    <RowCard>
      {rows.slice(0, MAX_ROW_COUNT).map(({ date, entry }) => (
        <EntryRow key={entry.key} entry={entry} date={date} showsDate />
      ))}
      {rows.length > MAX_ROW_COUNT && (
        <Button
          label={t('calendar.moreEntries', { count: rows.length - MAX_ROW_COUNT })}
          variant="plain"
          onPress={onShowMore}
        />
      )}
    </RowCard>
  )
}
