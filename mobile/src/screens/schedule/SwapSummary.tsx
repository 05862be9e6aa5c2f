import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { HandoverLine } from './HandoverLine'
import { NightChanges } from './NightChanges'
import { createHomeLookup, groupSiblings } from './nights'
import type { SwapFormDraft } from './swapFormValues'
import { useCalendar } from '@/api/calendar'
import type { NightRead, SwapDraft } from '@/api/schema'
import { QueryContent } from '@/components/QueryContent'
import { SkeletonBlock } from '@/components/Skeleton'
import { Text } from '@/components/Text'
import { useChildNames } from '@/hooks/useChildNames'
import { formatDate } from '@/utils/formatDates'

interface SwapSummaryProps {
  swap: SwapFormDraft
  /** What an approved swap replaced. Without it, the swap is compared with the present schedule. */
  previousNights?: NightRead[] | null
}

/** Before and after for each night, the effect on each home, and the changed handovers. */
export function SwapSummary({ swap, previousNights }: SwapSummaryProps) {
  const { t } = useTranslation()
  return (
    <>
      {swap.nights.length > 0 &&
        (previousNights ? <Comparison swap={swap} previousNights={previousNights} /> : <LiveComparison swap={swap} />)}
      {swap.handoverOverrides?.map(({ date, time, location }) => (
        <HandoverLine
          key={date}
          title={t('schedule.handovers.changed', { day: formatDate(date, 'weekdayShort') })}
          time={time}
          location={location}
        />
      ))}
    </>
  )
}

function LiveComparison({ swap }: { swap: SwapDraft }) {
  const calendar = useCalendar(swap.nights[0]!.date, swap.nights.at(-1)!.date)
  return (
    <QueryContent query={calendar} skeleton={<SkeletonBlock height={88} />}>
      {({ nights }) => <Comparison swap={swap} previousNights={nights} />}
    </QueryContent>
  )
}

function Comparison({ swap, previousNights }: { swap: SwapDraft; previousNights: NightRead[] }) {
  const { findChild, formatChildNames } = useChildNames()
  const getHome = useMemo(() => createHomeLookup(previousNights), [previousNights])
  const dates = swap.nights.map((night) => night.date)
  const groups = groupSiblings(swap.childIds.filter(findChild), dates, getHome)

  return groups.map(({ childIds, homes }) => (
    <View key={childIds.join()}>
      {groups.length > 1 && <Text variant="label">{formatChildNames(childIds)}</Text>}
      <NightChanges nights={swap.nights} previousHomes={homes} />
    </View>
  ))
}
