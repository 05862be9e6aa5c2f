import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { HandoverLine } from './HandoverLine'
import { countNights, listHomes } from './homeSequence'
import { listHandoverRules } from './listHandoverRules'
import { NightShare } from './NightShare'
import type { PatternDraft } from './patternFormValues'
import { PatternGrid } from './PatternGrid'
import { spacing } from '@/constants/layout'
import { parseTimeOfDay } from '@/utils/dates'
import { formatTime } from '@/utils/formatDates'

export function PatternSummary({ pattern }: { pattern: PatternDraft }) {
  const { t } = useTranslation()
  const { homeSequence, handoverTime, handoverOverrides } = pattern
  const usualTimeKey = handoverOverrides.length > 0 ? 'otherHandoverTimes' : 'handoverTimes'
  return (
    <>
      <PatternGrid sequence={homeSequence} />
      <NightShare count={countNights(listHomes(homeSequence))} />
      <View style={styles.handovers}>
        {listHandoverRules(pattern).map((rule) => (
          <HandoverLine key={rule.title} {...rule} />
        ))}
        <HandoverLine
          title={t(`schedule.pattern.${usualTimeKey}`, { time: formatTime(parseTimeOfDay(handoverTime)) })}
        />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  handovers: { gap: spacing.sm },
})
