import { useTranslation } from 'react-i18next'

import { useRestoration } from './useRestoration'
import type { DeletedRecordRead } from '@/api/schema'
import { Button } from '@/components/Button'
import { ListRow } from '@/components/ListRow'
import { SyncChip } from '@/components/SyncChip'
import { Text } from '@/components/Text'
import { showErrorToast, showToast } from '@/components/Toast'
import { useAction } from '@/hooks/useAction'
import { useMembers } from '@/hooks/useMembers'
import { useToday } from '@/hooks/useToday'
import { linksByArea } from '@/navigation/moduleLinks'
import { countDaysBetween, toDateString } from '@/utils/dates'
import { formatDate, formatElapsedTime } from '@/utils/formatDates'
import { joinDetails } from '@/utils/text'

export function DeletedRecordRow({ record }: { record: DeletedRecordRead }) {
  const { t } = useTranslation()
  const { getNameOrYouInSentence } = useMembers()
  const { occurrence, recordType, area, deletedBy, deletedAt, restorableUntil, canRestore } = record
  const label = occurrence
    ? t('history.occurrence', { label: record.label, date: formatDate(occurrence.startDate, 'weekdayShort') })
    : record.label || t(`recordTypes.${recordType}`)
  const { queuedRestore, enqueueRestore } = useRestoration(record, label)
  const dayCount = countDaysBetween(useToday(), toDateString(new Date(restorableUntil)))
  const isKeptLonger = recordType === 'child' && dayCount < 0
  const restoration = useAction(() =>
    enqueueRestore().then(() => showToast(t('history.restored', { label })), showErrorToast)
  )
  const retentionText = isKeptLonger
    ? t('recentlyDeleted.keptForOthers')
    : t('recentlyDeleted.daysLeft', { count: Math.max(dayCount, 1) })

  const restoreButton = canRestore && (
    <Button
      label={t('recentlyDeleted.restore')}
      accessibilityLabel={t('recentlyDeleted.restoreLabel', { label })}
      variant="secondary"
      isCompact
      onPress={restoration.run}
    />
  )
  const syncChip = queuedRestore?.status !== 'acknowledged' && <SyncChip status={queuedRestore?.status} />

  return (
    <ListRow
      icon={linksByArea[area].icon}
      title={label}
      titleLineCount={3}
      subtitle={joinDetails(t(`recordTypes.${recordType}`), retentionText)}
      footer={
        <Text variant="caption">
          {t('recentlyDeleted.deletedBy', {
            name: getNameOrYouInSentence(deletedBy),
            time: formatElapsedTime(deletedAt),
          })}
        </Text>
      }
      trailing={queuedRestore ? syncChip : restoreButton}
    />
  )
}
