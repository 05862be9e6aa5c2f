import { useId } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'

import { NextHandover } from './NextHandover'
import { createHomeLookup, groupSiblings } from './nights'
import { NightsCardSkeleton } from './NightsSkeleton'
import { NightStrip } from './NightStrip'
import { useScheduleOutlook } from './useScheduleOutlook'
import { listWhereabouts, type Whereabouts } from './whereabouts'
import { WhereaboutsHeadline } from './WhereaboutsHeadline'
import { Card } from '@/components/Card'
import { radii, spacing } from '@/constants/layout'
import { useChildNames } from '@/hooks/useChildNames'
import { useColors } from '@/hooks/useColors'
import { useToday } from '@/hooks/useToday'
import { PackingLink } from '@/screens/packing/PackingLink'
import { addDaysToDate } from '@/utils/dates'

const STRIP_DAY_COUNT = 8

/** Today's opening card. It renders nothing if no child has a home on any night of the strip. */
export function HandoverCard() {
  const today = useToday()
  const childIds = useChildNames().children.map((child) => child.id)
  const { nights, upcomingHandovers, isLoading } = useScheduleOutlook()
  if (isLoading && childIds.length > 0) return <NightsCardSkeleton rowCount={1} />

  const dates = Array.from({ length: STRIP_DAY_COUNT }, (_, offset) => addDaysToDate(today, offset))
  const groups = groupSiblings(childIds, dates, createHomeLookup(nights)).filter(({ homes }) => homes.some(Boolean))
  if (groups.length === 0) return null

  const whereaboutsList = listWhereabouts(nights, upcomingHandovers, today)
  const [nextHandover] = upcomingHandovers

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Backdrop whereaboutsList={whereaboutsList} />
        {whereaboutsList.map((whereabouts) => (
          <WhereaboutsHeadline key={whereabouts.childIds.join()} whereabouts={whereabouts} />
        ))}
        {nextHandover && nextHandover.date !== today && <NextHandover handover={nextHandover} />}
        <PackingLink />
      </View>
      <NightStrip dates={dates} groups={groups} />
    </Card>
  )
}

/** The tint of tonight's home. It blends both homes before a handover and while siblings are apart. */
function Backdrop({ whereaboutsList }: { whereaboutsList: Whereabouts[] }) {
  const colors = useColors()
  const gradientId = useId()
  const homes = whereaboutsList.flatMap(({ handover, home }) => (handover ? [handover.fromHome, home] : [home]))
  const [startHome] = homes
  const endHome = homes.find((home) => home !== startHome) ?? startHome

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0.2" stopColor={startHome ? colors[`home${startHome}Tint`] : colors.primaryTint} />
            <Stop offset="0.8" stopColor={endHome ? colors[`home${endHome}Tint`] : colors.primaryTint} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  summary: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    gap: spacing.sm,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    overflow: 'hidden',
  },
})
