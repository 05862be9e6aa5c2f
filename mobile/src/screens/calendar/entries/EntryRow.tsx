import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { DayEntry } from './dayEntries'
import { getEntryTone } from './getEntryTone'
import { useEntryTitle } from './useEntryTitle'
import { formatStartOnDate, formatTimeOnDate } from '../events/formatTiming'
import { ListRow } from '@/components/ListRow'
import { SyncChip } from '@/components/SyncChip'
import { radii } from '@/constants/layout'
import { useChildNames } from '@/hooks/useChildNames'
import { useColors } from '@/hooks/useColors'
import { useHomes } from '@/hooks/useHomes'
import type { DateString } from '@/utils/dates'
import { formatRelativeDate, formatTime } from '@/utils/formatDates'
import { joinDetails } from '@/utils/text'

interface EntryRowProps {
  entry: DayEntry
  date: DateString
  /** For a list that has no heading for each day. */
  showsDate?: boolean
}

export function EntryRow({ entry, date, showsDate }: EntryRowProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const homes = useHomes()
  const { formatChildNames } = useChildNames()
  const title = useEntryTitle()(entry)
  const leading = <View style={[styles.bar, { backgroundColor: useColors()[getEntryTone(entry)] }]} />
  const dateText = showsDate && formatRelativeDate(date, 'weekdayShort')

  if (entry.kind === 'birthday') {
    return <ListRow leading={leading} title={title} subtitle={joinDetails(dateText, t('calendar.birthdayCaption'))} />
  }

  if (entry.kind === 'handover') {
    const { handoverAt, childIds, location } = entry.handover
    return (
      <ListRow
        leading={leading}
        title={title}
        subtitle={joinDetails(dateText, formatTime(handoverAt), formatChildNames(childIds), location)}
      />
    )
  }

  const { eventId, occurrenceDate, weekIndex, childIds, home, repeat, syncStatus } = entry.occurrence
  return (
    <ListRow
      leading={leading}
      title={title}
      subtitle={joinDetails(
        dateText,
        (showsDate ? formatStartOnDate : formatTimeOnDate)(entry.occurrence, date),
        formatChildNames(childIds),
        home !== 'none' && homes[home].label,
        !showsDate && repeat === 'weekly' && t('calendar.weekly')
      )}
      footer={<SyncChip status={syncStatus} />}
      onPress={() => navigation.navigate('EventDetail', { eventId, occurrenceDate, weekIndex })}
    />
  )
}

const styles = StyleSheet.create({
  bar: { width: 4, alignSelf: 'stretch', marginVertical: 2, borderRadius: radii.pill },
})
