import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { gridStyles, NightCell, WeekdayInitials } from './NightCell'
import type { SiblingGroup } from './nights'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { spacing } from '@/constants/layout'
import { useChildNames } from '@/hooks/useChildNames'
import { useHomes } from '@/hooks/useHomes'
import { useOpenDestination } from '@/navigation/useOpenDestination'
import type { DateString } from '@/utils/dates'
import { formatRelativeDate } from '@/utils/formatDates'

/** The nights of `dates`, today first, with one row per group of siblings. It opens the calendar. */
export function NightStrip({ dates, groups }: { dates: DateString[]; groups: SiblingGroup[] }) {
  const { t } = useTranslation()
  const appearances = useHomes()
  const { formatChildNames } = useChildNames()
  const openDestination = useOpenDestination()

  function describeGroup({ childIds, homes }: SiblingGroup): string {
    const nights = homes.map((home, index) =>
      t('schedule.night', {
        day: formatRelativeDate(dates[index]!, 'weekday'),
        home: home ? appearances[home].label : t('schedule.noHome'),
      })
    )
    return [formatChildNames(childIds), ...nights].join(', ')
  }

  return (
    <Touchable
      aria-label={groups.map(describeGroup).join('. ')}
      onPress={() => openDestination({ name: 'Tabs', params: { screen: 'Calendar', params: { date: dates[0] } } })}
      style={styles.strip}
    >
      <WeekdayInitials dates={dates} />
      {groups.map(({ childIds, homes }) => (
        <View key={childIds.join()}>
          {groups.length > 1 && (
            <Text variant="caption" style={styles.names}>
              {formatChildNames(childIds)}
            </Text>
          )}
          <View style={gridStyles.row}>
            {homes.map((home, index) => (
              <View key={dates[index]} style={gridStyles.column}>
                <NightCell homes={home ? [home] : []} date={dates[index]} isOutlined={index === 0} />
              </View>
            ))}
          </View>
        </View>
      ))}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  names: { paddingHorizontal: spacing.xs },
})
