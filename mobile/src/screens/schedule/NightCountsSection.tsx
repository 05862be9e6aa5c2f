import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { NightShare, NightShareBar } from './NightShare'
import { defineNightCountsQuery } from '@/api/schedule'
import type { NightCount, NightCountsRead } from '@/api/schema'
import { Card, Divider } from '@/components/Card'
import { QueryContent } from '@/components/QueryContent'
import { Section } from '@/components/Section'
import { SkeletonBlock } from '@/components/Skeleton'
import { Stepper } from '@/components/Stepper'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'
import { useChildNames } from '@/hooks/useChildNames'
import { useHomes } from '@/hooks/useHomes'
import { formatDate } from '@/utils/formatDates'
import { getMonthStart } from '@/utils/months'

/** A month's name, both counts and the bar share one row. */
const MAX_ROW_FONT_SCALE = 1.3

export function NightCountsSection() {
  const { t } = useTranslation()
  const [year, setYear] = useState(() => new Date().getFullYear())
  const query = useQuery(defineNightCountsQuery(year))

  return (
    <Section title={t('schedule.counts.title')}>
      <Card>
        <Stepper
          valueText={String(year)}
          previous={{ icon: 'chevron-left', label: t('calendar.previousYear') }}
          next={{ icon: 'chevron-right', label: t('calendar.nextYear') }}
          onStep={(direction) => setYear(year + direction)}
        />
        <QueryContent query={query} skeleton={<YearCountsSkeleton />}>
          {({ items }) =>
            items.length === 0 ? (
              <Text isCentered>{t('schedule.counts.empty')}</Text>
            ) : (
              items.map((counts) => <YearCounts key={counts.childIds.join()} year={year} counts={counts} />)
            )
          }
        </QueryContent>
      </Card>
    </Section>
  )
}

function YearCountsSkeleton() {
  return Array.from({ length: 12 }, (_, index) => (
    <View key={index} style={styles.month}>
      <SkeletonBlock width="24%" height={12} />
      <View style={styles.bar}>
        <SkeletonBlock height={12} />
      </View>
    </View>
  ))
}

function YearCounts({ year, counts }: { year: number; counts: NightCountsRead }) {
  const { formatChildNames } = useChildNames()
  return (
    <>
      <Divider />
      <Text variant="rowTitle">{formatChildNames(counts.childIds)}</Text>
      <NightShare count={counts.total} />
      <View style={styles.months}>
        {counts.months.map((count, index) => (
          <MonthCounts key={index} name={formatDate(getMonthStart(year * 12 + index), 'month')} count={count} />
        ))}
      </View>
    </>
  )
}

function MonthCounts({ name, count }: { name: string; count: NightCount }) {
  const { t } = useTranslation()
  const homes = useHomes()
  const label = [
    name,
    t('schedule.nightCount', { home: homes.A.label, count: count.homeA }),
    t('schedule.nightCount', { home: homes.B.label, count: count.homeB }),
  ].join(', ')

  return (
    <View accessible role="img" aria-label={label} style={styles.month}>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_ROW_FONT_SCALE} style={styles.name}>
        {name}
      </Text>
      <Text
        variant="chip"
        color="homeA"
        maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
        style={styles.count}
      >{`${homes.A.initials} ${count.homeA}`}</Text>
      <View style={styles.bar}>
        <NightShareBar count={count} />
      </View>
      <Text
        variant="chip"
        color="homeB"
        maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
        style={styles.count}
      >{`${homes.B.initials} ${count.homeB}`}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  months: { gap: spacing.sm },
  month: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { width: '31%' },
  count: { minWidth: 42 },
  bar: { flex: 1 },
})
