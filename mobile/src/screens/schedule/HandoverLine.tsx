import { StyleSheet, View } from 'react-native'

import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'
import { parseTimeOfDay, type TimeString } from '@/utils/dates'
import { formatTime } from '@/utils/formatDates'
import { joinDetails } from '@/utils/text'

interface HandoverLineProps {
  title: string
  time?: TimeString | null
  location?: string | null
}

export function HandoverLine({ title, time, location }: HandoverLineProps) {
  const details = joinDetails(time && formatTime(parseTimeOfDay(time)), location)
  return (
    <View accessible style={styles.line}>
      <Icon name={location ? 'map-pin' : 'clock'} size={16} color="textTertiary" />
      <View style={styles.text}>
        <Text variant="label">{title}</Text>
        {details ? <Text variant="caption">{details}</Text> : null}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
})
