import type { ComponentProps } from 'react'
import { useTranslation } from 'react-i18next'

import type { CalendarDay } from './dayEntries'
import { EntryRow } from './EntryRow'
import { useNightLabels } from './useNightLabels'
import { Card, RowCard } from '@/components/Card'
import { Chip } from '@/components/Chip'
import { ChipRow } from '@/components/ChipRow'
import { Section } from '@/components/Section'
import { Text } from '@/components/Text'
import { formatDate } from '@/utils/formatDates'

interface DaySectionProps {
  day: CalendarDay
  action?: ComponentProps<typeof Section>['action']
}

export function DaySection({ day: { date, nights, publicHolidays, entries }, action }: DaySectionProps) {
  const { t } = useTranslation()
  const nightLabels = useNightLabels()(nights)

  return (
    <Section title={formatDate(date, 'weekdayLong')} action={action}>
      {nights.length + publicHolidays.length > 0 && (
        <ChipRow>
          {publicHolidays.map(({ name }) => (
            <Chip key={name} label={name} />
          ))}
          {nightLabels.map(({ label, tone }) => (
            <Chip key={tone} label={label} tone={tone} icon="moon" />
          ))}
        </ChipRow>
      )}
      <RowCard>
        {entries.map((entry) => (
          <EntryRow key={entry.key} entry={entry} date={date} />
        ))}
      </RowCard>
      {entries.length + publicHolidays.length === 0 && (
        <Card>
          <Text color="textTertiary">{t('calendar.emptyDay')}</Text>
        </Card>
      )}
    </Section>
  )
}
