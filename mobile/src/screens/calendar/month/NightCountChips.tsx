import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { countNights } from './monthLayout'
import type { CalendarDay } from '../entries/dayEntries'
import { Chip } from '@/components/Chip'
import { ChipRow } from '@/components/ChipRow'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'
import { useChildNames } from '@/hooks/useChildNames'
import { useHomes } from '@/hooks/useHomes'

/** Each home's nights in `days`, which is also the key to the grid's colours. */
export function NightCountChips({ days }: { days: CalendarDay[] }) {
  const { t } = useTranslation()
  const homes = useHomes()
  const { children, formatChildNames } = useChildNames()
  const groups = countNights(
    days,
    children.map((child) => child.id)
  )

  return groups.map((counts) => (
    <View key={counts.childIds[0]} style={styles.group}>
      {counts.childIds.length < children.length && (
        <Text variant="caption" isCentered>
          {formatChildNames(counts.childIds)}
        </Text>
      )}
      <ChipRow isCentered>
        {(['A', 'B'] as const).map((home) => (
          <Chip
            key={home}
            tone={homes[home].tone}
            label={t('schedule.nightCount', { home: homes[home].label, count: counts[home] })}
          />
        ))}
      </ChipRow>
    </View>
  ))
}

const styles = StyleSheet.create({
  group: { paddingTop: 6, paddingBottom: 2, gap: spacing.xs },
})
