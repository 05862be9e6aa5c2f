import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { ParentRequest } from '@/api/requests'
import { Divider } from '@/components/Card'
import { Text } from '@/components/Text'
import { useMembers } from '@/hooks/useMembers'
import { useAccount } from '@/sync/contexts'
import { formatElapsedTime } from '@/utils/formatDates'
import { joinDetails } from '@/utils/text'

export function RequestOutcome({ request }: { request: ParentRequest }) {
  const { t } = useTranslation()
  const { userId } = useAccount()
  const { getMemberName } = useMembers()
  const { status, responderId, responseNote, respondedAt } = request
  if (status === 'pending') return null

  const name = responderId === userId ? t('common.you') : getMemberName(responderId)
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
