import { useTranslation } from 'react-i18next'

import type { CalendarDay } from './entries/dayEntries'
import { EntryRow } from './entries/EntryRow'
import { useCalendarDays } from './entries/useCalendarDays'
import { Button } from '@/components/Button'
import { Card, RowCard } from '@/components/Card'
import { ErrorNotice } from '@/components/Notice'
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

export function NextDaysSection() {
  const { t } = useTranslation()
  const today = useToday()
  const openDestination = useOpenDestination()
  const { data: days, error } = useCalendarDays(today, addDaysToDate(today, FOLLOWING_DAY_COUNT), undefined)
  const rows = listRows(days ?? [])
  const openCalendar = () => openDestination({ name: 'Tabs', params: { screen: 'Calendar', params: { date: today } } })

  return (
    <Section title={t('calendar.nextDays')} action={{ label: t('modules.calendar'), onPress: openCalendar }}>
      {!days && (error ? <ErrorNotice error={error} /> : <SkeletonRows rowCount={2} />)}
      {days && rows.length === 0 && (
        <Card>
          <Text color="textTertiary">{t('calendar.emptyWeek')}</Text>
        </Card>
      )}
      <RowCard>
        {rows.slice(0, MAX_ROW_COUNT).map(({ date, entry }) => (
          <EntryRow key={entry.key} entry={entry} date={date} showsDate />
        ))}
        {rows.length > MAX_ROW_COUNT && (
          <Button
            label={t('calendar.moreEntries', { count: rows.length - MAX_ROW_COUNT })}
            variant="plain"
            onPress={openCalendar}
          />
        )}
      </RowCard>
    </Section>
  )
}
