import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { HandoverLine } from './HandoverLine'
import { countNights, formatCycleDay, listHomes } from './homeSequence'
import { NightShare } from './NightShare'
import type { PatternDraft } from './patternFormValues'
import { PatternGrid } from './PatternGrid'
import { spacing } from '@/constants/layout'
import { parseTimeOfDay } from '@/utils/dates'
import { formatTime } from '@/utils/formatDates'

export function PatternSummary({ pattern }: { pattern: PatternDraft }) {
  const { t } = useTranslation()
  const { homeSequence, handoverTime, handoverOverrides } = pattern
  return (
    <>
      <PatternGrid sequence={homeSequence} />
      <NightShare count={countNights(listHomes(homeSequence))} />
      <View style={styles.handovers}>
        <HandoverLine title={t('schedule.pattern.handoverTimes', { time: formatTime(parseTimeOfDay(handoverTime)) })} />
        {handoverOverrides.map(({ dayIndex, time, location }) => (
          <HandoverLine key={dayIndex} title={formatCycleDay(homeSequence, dayIndex)} time={time} location={location} />
        ))}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  handovers: { gap: spacing.xs },
})
