import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { TONE_BY_STATUS } from './requestAppearance'
import { RequesterActions } from './RequesterActions'
import { RequestOutcome } from './RequestOutcome'
import { RequestSyncChip } from './RequestSyncChip'
import { ResponseForm } from './ResponseForm'
import type { ParentRequest } from '@/api/requests'
import { Card } from '@/components/Card'
import { Chip } from '@/components/Chip'
import { ListRow } from '@/components/ListRow'
import { MemberAvatar } from '@/components/MemberAvatar'
import { Notice } from '@/components/Notice'
import { SkeletonBlock, SkeletonByline, SkeletonCard } from '@/components/Skeleton'
import { Text } from '@/components/Text'
import { radii, spacing } from '@/constants/layout'
import { useChildNames } from '@/hooks/useChildNames'
import { useFontScale } from '@/hooks/useFontScale'
import { useMembers } from '@/hooks/useMembers'
import { PatternSummary } from '@/screens/schedule/PatternSummary'
import { SwapSummary } from '@/screens/schedule/SwapSummary'
import { useAccount } from '@/sync/contexts'
import type { Synced } from '@/sync/types'
import { countDaysBetween } from '@/utils/dates'
import { formatDate, formatElapsedTime } from '@/utils/formatDates'
import { formatRequestDates, formatRequestTitle } from '@/utils/requestText'
import { joinDetails } from '@/utils/text'

/** A request in full, with the actions that the user has or with its outcome. */
export function RequestCard({ request }: { request: Synced<ParentRequest> }) {
  const { t } = useTranslation()
  const { getNameOrYou } = useMembers()
  const { formatChildNames } = useChildNames()
  const { isLargeText } = useFontScale()
  const isRequester = request.requesterId === useAccount().userId
  const isPending = request.status === 'pending'
  const requesterName = getNameOrYou(request.requesterId)
  const duration =
    request.kind === 'holiday' &&
    t('requests.dayCount', { count: countDaysBetween(request.startDate, request.endDate) + 1 })

  return (
    <Card>
      <View style={styles.header}>
        <ListRow
          leading={!isLargeText && <MemberAvatar userId={request.requesterId} />}
          title={formatRequestTitle(request)}
          subtitle={joinDetails(requesterName, formatElapsedTime(request.createdAt))}
          trailing={<Chip tone={TONE_BY_STATUS[request.status]} label={t(`requests.statuses.${request.status}`)} />}
        />
      </View>
      <View>
        <Text variant="heading">{formatRequestDates(request, 'weekdayShort')}</Text>
        <Text variant="caption">{joinDetails(duration, formatChildNames(request.childIds))}</Text>
      </View>
      {request.note ? <Text selectable>{request.note}</Text> : null}
      {request.kind === 'pattern' && <PatternSummary pattern={request} />}
      {request.kind === 'swap' && <SwapSummary swap={request} previousNights={request.previousNights} />}
      {isPending && request.kind === 'holiday' && request.firstOverlapDate ? (
        <Notice
          message={t(isRequester ? 'requests.overlap' : 'requests.overlapApprove', {
            date: formatDate(request.firstOverlapDate, 'short'),
          })}
        />
      ) : null}
      {!isPending && <RequestOutcome request={request} />}
      <RequestSyncChip status={request.syncStatus} />
      {isPending &&
        request.syncStatus !== 'failed' &&
        (isRequester ? <RequesterActions request={request} /> : <ResponseForm request={request} />)}
    </Card>
  )
}

export function RequestCardSkeleton() {
  return (
    <SkeletonCard>
      <SkeletonByline />
      <SkeletonBlock width="70%" height={22} />
      <SkeletonBlock width="40%" height={12} />
      <SkeletonBlock height={52} radius={radii.pill} />
    </SkeletonCard>
  )
}

const styles = StyleSheet.create({
  // The card's padding replaces the row's own.
  header: { marginVertical: -spacing.sm },
})
