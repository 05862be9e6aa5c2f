import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { ParentRequest } from '@/api/requests'
import { Divider } from '@/components/Card'
import { Text } from '@/components/Text'
import { useMembers } from '@/hooks/useMembers'
import { formatElapsedTime } from '@/utils/formatDates'
import { joinDetails } from '@/utils/text'

export function RequestOutcome({ request }: { request: ParentRequest }) {
  const { t } = useTranslation()
  const { getNameOrYou } = useMembers()
  const { status, responderId, responseNote, respondedAt } = request
  if (status === 'pending') return null

  const name = getNameOrYou(responderId)
  const outcome =
    status === 'approved' && !responderId ? t('requests.appliedAtOnce') : t(`requests.outcomes.${status}`, { name })
  return (
    <>
      <Divider />
      <View>
        <Text variant="caption">{joinDetails(outcome, respondedAt && formatElapsedTime(respondedAt))}</Text>
        {responseNote ? <Text selectable>{responseNote}</Text> : null}
      </View>
    </>
  )
}
