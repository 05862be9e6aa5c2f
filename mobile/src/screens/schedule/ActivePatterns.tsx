import { useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { DAYS_PER_WEEK, findTemplate, getMonday } from './homeSequence'
import { NightsCardSkeleton } from './NightsSkeleton'
import { restartPattern } from './patternFormValues'
import { PatternSummary } from './PatternSummary'
import { usePendingRequests } from '@/api/requests'
import { activePatternsQuery } from '@/api/schedule'
import type { ActivePatternRead } from '@/api/schema'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { EmptyState } from '@/components/EmptyState'
import { Notice } from '@/components/Notice'
import { QueryContent } from '@/components/QueryContent'
import { Section } from '@/components/Section'
import { Text } from '@/components/Text'
import { useChildNames } from '@/hooks/useChildNames'
import { useMembers } from '@/hooks/useMembers'
import { useToday } from '@/hooks/useToday'
import { addDaysToDate } from '@/utils/dates'
import { formatDate } from '@/utils/formatDates'
import { joinDetails } from '@/utils/text'

export function ActivePatterns() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const query = useQuery(activePatternsQuery)
  const pendingPattern = usePendingRequests().find((request) => request.kind === 'pattern')
  const emptyState = (
    <EmptyState
      icon="repeat"
      title={t('schedule.emptyTitle')}
      message={t('schedule.emptyMessage')}
      action={{ label: t('today.setSchedule'), onPress: () => navigation.navigate('PatternForm') }}
    />
  )

  return (
    <>
      {pendingPattern && (
        <Notice
          icon="send"
          message={t('schedule.pendingNotice')}
          onPress={() => navigation.navigate('RequestDetail', { requestId: pendingPattern.id })}
        />
      )}
      <QueryContent query={query} skeleton={<NightsCardSkeleton rowCount={2} />}>
        {({ items }) => (items.length > 0 ? <PatternCards items={items} /> : emptyState)}
      </QueryContent>
    </>
  )
}

function PatternCards({ items }: { items: ActivePatternRead[] }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { children, formatChildNames } = useChildNames()
  const childIds = children.map(({ id }) => id).filter((id) => !items.some((item) => item.childIds.includes(id)))

  return (
    <>
      {childIds.length > 0 && (
        <Notice
          tone="primary"
          message={t('schedule.unscheduled', { names: formatChildNames(childIds), count: childIds.length })}
          onPress={() => navigation.navigate('PatternForm', { childIds })}
        />
      )}
      {items.map((item) => (
        <PatternCard key={item.request.id} item={item} />
      ))}
    </>
  )
}

function PatternCard({ item: { request, childIds } }: { item: ActivePatternRead }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const today = useToday()
  const { otherParent } = useMembers()
  const { formatChildNames } = useChildNames()
  const hasStarted = request.startDate <= today
  const pattern = { ...request, childIds }
  const firstMonday = getMonday(hasStarted ? today : request.startDate)
  const draft = hasStarted ? restartPattern(pattern, addDaysToDate(firstMonday, DAYS_PER_WEEK)) : pattern
  const date = formatDate(request.startDate, 'medium')

  return (
    <Section title={hasStarted ? t('schedule.current') : t('schedule.upcoming')}>
      <Card>
        <View>
          <Text variant="heading">{t(`schedule.templates.${findTemplate(request.homeSequence) ?? 'custom'}`)}</Text>
          <Text variant="caption">
            {joinDetails(formatChildNames(childIds), t(hasStarted ? 'schedule.since' : 'requests.fromDate', { date }))}
          </Text>
          <Text variant="caption">{t('schedule.pattern.firstWeek', { date: formatDate(firstMonday, 'medium') })}</Text>
        </View>
        <PatternSummary pattern={hasStarted ? restartPattern(pattern, today) : pattern} />
        <Button
          label={otherParent ? t('schedule.propose') : t('schedule.change')}
          variant="secondary"
          onPress={() => navigation.navigate('PatternForm', { draft })}
        />
      </Card>
    </Section>
  )
}
