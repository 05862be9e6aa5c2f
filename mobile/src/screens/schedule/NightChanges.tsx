import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { NightCell } from './NightCell'
import { countNightChanges, listNightRuns, type NightRun } from './swapNights'
import type { Home, SwapNight } from '@/api/schema'
import { Chip } from '@/components/Chip'
import { ChipRow } from '@/components/ChipRow'
import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'
import { useHomes } from '@/hooks/useHomes'
import { formatDateRange } from '@/utils/formatDates'

const ARROW_SIZE = 16

export function NightChanges({ nights, previousHomes }: { nights: SwapNight[]; previousHomes: (Home | undefined)[] }) {
  const { t } = useTranslation()
  const homes = useHomes()
  const changes = countNightChanges(nights, previousHomes)
  const changedHomes = (['A', 'B'] as const).filter((home) => changes[`home${home}`] !== 0)

  return (
    <View style={styles.container}>
      <View aria-hidden style={[styles.row, styles.headings]}>
        <Text variant="caption" isCentered maxFontSizeMultiplier={1.1} style={styles.home}>
          {t('schedule.swap.before')}
        </Text>
        <View style={styles.arrow} />
        <Text variant="caption" isCentered maxFontSizeMultiplier={1.1} style={styles.home}>
          {t('schedule.swap.after')}
        </Text>
      </View>
      {listNightRuns(nights, previousHomes).map((run) => (
        <NightRunRow key={run.startDate} run={run} />
      ))}
      <View style={styles.effects}>
        <ChipRow>
          {changedHomes.length === 0 && <Text variant="caption">{t('schedule.swap.evenEffect')}</Text>}
          {changedHomes.map((home) => {
            const change = changes[`home${home}`]
            const key = change > 0 ? 'schedule.swap.nightsGained' : 'schedule.swap.nightsLost'
            return (
              <Chip
                key={home}
                tone={homes[home].tone}
                label={t(key, { home: homes[home].label, count: Math.abs(change) })}
              />
            )
          })}
        </ChipRow>
      </View>
    </View>
  )
}

function NightRunRow({ run: { startDate, endDate, before, after } }: { run: NightRun }) {
  const { t } = useTranslation()
  const homes = useHomes()
  const dates = formatDateRange(startDate, endDate, 'weekdayShort')
  const label = t('schedule.swap.change', {
    dates,
    before: before ? homes[before].label : t('schedule.noHome'),
    after: homes[after].label,
  })

  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      <Text variant="label" style={styles.dates}>
        {dates}
      </Text>
      <View style={styles.home}>
        <NightCell homes={before ? [before] : []} isCompact />
      </View>
      <Icon name="arrow-right" size={ARROW_SIZE} color="textTertiary" />
      <View style={styles.home}>
        <NightCell homes={[after]} isCompact />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  headings: { justifyContent: 'flex-end' },
  dates: { flex: 1 },
  home: { width: 52 },
  arrow: { width: ARROW_SIZE },
  effects: { marginTop: spacing.sm },
})
