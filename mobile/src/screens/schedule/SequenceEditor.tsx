import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import {
  countNights,
  DAYS_PER_WEEK,
  findTemplate,
  listHomes,
  MAX_WEEK_COUNT,
  resizeSequence,
  SEQUENCE_BY_TEMPLATE,
  swapHomes,
  TEMPLATES,
  toggleNight,
} from './homeSequence'
import { NightShare } from './NightShare'
import { PatternGrid } from './PatternGrid'
import { useWeekGridStyles } from './useWeekGridStyles'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { ChoiceChip, ChoiceChipBar } from '@/components/ChoiceChip'
import { Stepper } from '@/components/Stepper'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'

export function SequenceEditor({ sequence, onChange }: { sequence: string; onChange(sequence: string): void }) {
  const { t } = useTranslation()
  const weekGridStyles = useWeekGridStyles()
  const weekCount = sequence.length / DAYS_PER_WEEK
  const selectedTemplate = findTemplate(sequence)

  return (
    <>
      <ChoiceChipBar>
        {TEMPLATES.map((template) => (
          <ChoiceChip
            key={template}
            label={t(`schedule.templates.${template}`)}
            isSelected={template === selectedTemplate}
            onPress={() => onChange(SEQUENCE_BY_TEMPLATE[template])}
          />
        ))}
      </ChoiceChipBar>
      <Card style={weekGridStyles.card}>
        <View>
          <Text variant="rowTitle">{t('schedule.pattern.gridTitle')}</Text>
          <Text variant="caption">{t('schedule.pattern.gridHint')}</Text>
        </View>
        <PatternGrid sequence={sequence} onPressNight={(dayIndex) => onChange(toggleNight(sequence, dayIndex))} />
        <NightShare count={countNights(listHomes(sequence))} />
        <View style={styles.controls}>
          <View style={styles.control}>
            <Stepper
              valueText={t('schedule.pattern.weekCount', { count: weekCount })}
              previous={{ icon: 'minus', label: t('schedule.pattern.removeWeek'), isDisabled: weekCount === 1 }}
              next={{ icon: 'plus', label: t('schedule.pattern.addWeek'), isDisabled: weekCount === MAX_WEEK_COUNT }}
              onStep={(direction) => onChange(resizeSequence(sequence, weekCount + direction))}
            />
          </View>
          <Button
            label={t('schedule.pattern.swapHomes')}
            variant="secondary"
            isCompact
            onPress={() => onChange(swapHomes(sequence))}
            style={styles.control}
          />
        </View>
      </Card>
    </>
  )
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  control: { flexGrow: 1 },
})
