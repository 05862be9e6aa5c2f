import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { HandoverRead } from '@/api/schema'
import { Text } from '@/components/Text'
import { useChildNames } from '@/hooks/useChildNames'
import { useHomes } from '@/hooks/useHomes'
import { toDateString } from '@/utils/dates'
import { formatRelativeDate, formatTime } from '@/utils/formatDates'
import { joinDetails } from '@/utils/text'

export function NextHandover({ handover }: { handover: HandoverRead }) {
  const { t } = useTranslation()
  const homes = useHomes()
  const { children, formatChildNames } = useChildNames()
  const { handoverAt, childIds, toHome, location } = handover
  const day = formatRelativeDate(toDateString(new Date(handoverAt)), 'weekdayShort')
  const names = childIds.length < children.length && formatChildNames(childIds)

  return (
    <View>
      <Text variant="label">
        {joinDetails(
          t('schedule.today.nextHandover'),
          t('schedule.today.handoverTime', { day, time: formatTime(handoverAt) })
        )}
      </Text>
      <Text variant="caption" color="textSecondary">
        {joinDetails(names, t('schedule.today.toHome', { home: homes[toHome].label }), location)}
      </Text>
    </View>
  )
}
