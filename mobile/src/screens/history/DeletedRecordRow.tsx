import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useRestoration } from './useRestoration'
import type { DeletedRecordRead } from '@/api/schema'
import { Button } from '@/components/Button'
import { Chip } from '@/components/Chip'
import { ListRow } from '@/components/ListRow'
import { SyncChip } from '@/components/SyncChip'
import { showErrorToast, showToast } from '@/components/Toast'
import { spacing } from '@/constants/layout'
import { useMembers } from '@/hooks/useMembers'
import { useToday } from '@/hooks/useToday'
import { linksByArea } from '@/navigation/moduleLinks'
import { countDaysBetween, toDateString } from '@/utils/dates'
import { formatDate, formatElapsedTime } from '@/utils/formatDates'

export function DeletedRecordRow({ record }: { record: DeletedRecordRead }) {
  const { t } = useTranslation()
  const { getMemberName } = useMembers()
  const { occurrence, recordType, area, deletedBy, deletedAt, restorableUntil, canRestore } = record
  const label = occurrence
    ? t('history.occurrence', { label: record.label, date: formatDate(occurrence.startDate, 'weekdayShort') })
    : record.label || t(`recordTypes.${recordType}`)
  const { queuedRestore, enqueueRestore } = useRestoration(record, label)
  const dayCount = countDaysBetween(useToday(), toDateString(new Date(restorableUntil)))
  const isKeptLonger = recordType === 'child' && dayCount < 0

  function restoreRecord(): void {
    enqueueRestore().then(() => showToast(t('history.restored', { label })), showErrorToast)
  }

  const footer = (
    <View style={styles.footer}>
      <Chip
        icon="clock"
        label={
          isKeptLonger
            ? t('recentlyDeleted.keptForOthers')
            : t('recentlyDeleted.daysLeft', { count: Math.max(dayCount, 1) })
        }
      />
      {queuedRestore && queuedRestore.status !== 'acknowledged' && <SyncChip status={queuedRestore.status} />}
      {canRestore && !queuedRestore && (
        <Button
          label={t('recentlyDeleted.restore')}
          accessibilityLabel={t('recentlyDeleted.restoreLabel', { label })}
          variant="secondary"
          isCompact
          onPress={restoreRecord}
        />
      )}
    </View>
  )

  return (
    <ListRow
      icon={linksByArea[area].icon}
      title={label}
      titleLineCount={2}
      subtitle={t('recentlyDeleted.deletedBy', {
        type: t(`recordTypes.${recordType}`),
        name: getMemberName(deletedBy),
        time: formatElapsedTime(deletedAt),
      })}
      footer={footer}
    />
  )
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
})
