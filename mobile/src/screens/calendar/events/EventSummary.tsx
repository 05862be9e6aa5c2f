import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { formatEventDates, formatEventTimes } from './formatTiming'
import { RowCard } from '@/components/Card'
import { Chip } from '@/components/Chip'
import { ChipRow } from '@/components/ChipRow'
import { ListRow } from '@/components/ListRow'
import { NotesCard } from '@/components/NotesCard'
import { Notice } from '@/components/Notice'
import { SkeletonBlock, SkeletonRows } from '@/components/Skeleton'
import { SyncChip } from '@/components/SyncChip'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'
import { useChildNames } from '@/hooks/useChildNames'
import { useHomes } from '@/hooks/useHomes'
import { useMembers } from '@/hooks/useMembers'
import type { Occurrence } from '@/sync/occurrenceOverlay'
import { formatDate } from '@/utils/formatDates'
import { joinDetails } from '@/utils/text'

export function EventSummary({ occurrence }: { occurrence: Occurrence }) {
  const { title, home, repeat, repeatUntil, occurrenceDate, overriddenFields, notes, sourceRequestId } = occurrence
  const { t } = useTranslation()
  const homes = useHomes()
  const { getNameOrYouInSentence } = useMembers()
  const childNames = useChildNames().formatChildNames(occurrence.childIds)
  const tone = home === 'none' ? 'primary' : homes[home].tone

  return (
    <>
      <View style={styles.heading}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        {/* A holiday's `createdBy` is the parent who approved it, not the one who asked. */}
        {!sourceRequestId && (
          <Text variant="caption">{t('events.addedBy', { name: getNameOrYouInSentence(occurrence.createdBy) })}</Text>
        )}
        <ChipRow>
          {home !== 'none' && <Chip icon="home" tone={tone} label={homes[home].label} />}
          <SyncChip status={occurrence.syncStatus} />
        </ChipRow>
      </View>
      <RowCard>
        <ListRow
          icon="clock"
          tone={tone}
          title={formatEventDates(occurrence)}
          subtitle={formatEventTimes(occurrence)}
        />
        {repeat === 'weekly' && (
          <ListRow
            icon="repeat"
            tone={tone}
            title={t('events.everyWeekday', { weekday: formatDate(occurrenceDate, 'weekday') })}
            subtitle={joinDetails(
              repeatUntil
                ? t('events.repeatsUntil', { date: formatDate(repeatUntil, 'medium') })
                : t('events.noEndDate'),
              overriddenFields.length > 0 && t('events.changedOccurrence')
            )}
          />
        )}
        {childNames ? <ListRow icon="smile" tone={tone} title={childNames} /> : null}
      </RowCard>
      {sourceRequestId && <Notice tone="primary" icon="sun" message={t('events.holidayNotice')} />}
      <NotesCard notes={notes} />
    </>
  )
}

export function EventSummarySkeleton() {
  return (
    <>
      <SkeletonBlock width="65%" height={30} />
      <SkeletonBlock width="30%" height={14} />
      <SkeletonRows />
    </>
  )
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingHorizontal: spacing.xs },
})
