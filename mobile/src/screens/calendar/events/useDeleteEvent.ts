import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useEventWriter } from '@/api/events'
import { useDialogs } from '@/components/Dialog'
import { showErrorToast, showToast } from '@/components/Toast'
import { useConfirmedDelete } from '@/hooks/useConfirmedDelete'
import { usePermissions } from '@/hooks/usePermissions'
import type { ScreenProps } from '@/navigation/routes'
import type { Occurrence } from '@/sync/occurrenceOverlay'

/** Returns the function that asks what to delete, deletes it and leaves the detail screen. */
export function useDeleteEvent(): (occurrence: Occurrence) => Promise<void> {
  const { t } = useTranslation()
  const navigation = useNavigation<ScreenProps<'EventDetail'>['navigation']>()
  const { isParent } = usePermissions()
  const { chooseOption, confirmAction } = useDialogs()
  const confirmDelete = useConfirmedDelete()
  const { deleteEvent, deleteOccurrence, restoreOccurrence } = useEventWriter()

  function deleteWholeEvent(occurrence: Occurrence, message?: string): Promise<boolean> {
    return confirmDelete({
      recordId: occurrence.eventId,
      label: occurrence.title,
      message,
      deleteRecord: () => deleteEvent(occurrence),
    })
  }

  async function deleteFromSeries(occurrence: Occurrence): Promise<boolean> {
    const scope = await chooseOption({
      title: t('events.deleteScopeTitle'),
      options: [
        { value: 'occurrence', label: t('events.thisOne'), isDestructive: true },
        { value: 'series', label: t('events.wholeSeries'), isDestructive: true },
      ],
    })
    if (!scope) return false
    if (scope === 'series') return deleteWholeEvent(occurrence, t('events.deleteSeriesMessage'))
    await deleteOccurrence(occurrence)
    const undoDelete = () => void restoreOccurrence(occurrence).catch(showErrorToast)
    showToast(t('common.deleted', { label: occurrence.title }), { label: t('history.undo'), onPress: undoDelete })
    return true
  }

  async function deleteHoliday(occurrence: Occurrence, requestId: string): Promise<void> {
    if (!(await deleteWholeEvent(occurrence, t('events.deleteHolidayMessage')))) return
    const restoresNights =
      isParent &&
      (await confirmAction({
        title: t('events.nightsRemainTitle'),
        message: t('events.nightsRemainMessage'),
        confirmLabel: t('events.restoreNights'),
        cancelLabel: t('events.keepNights'),
      }))
    if (restoresNights) navigation.replace('SwapForm', { restoredHolidayId: requestId })
    else navigation.goBack()
  }

  return async (occurrence) => {
    // A holiday without children has no nights.
    const { sourceRequestId, childIds } = occurrence
    if (sourceRequestId && childIds.length > 0) return deleteHoliday(occurrence, sourceRequestId)
    const isDeleted = await (occurrence.repeat === 'weekly'
      ? deleteFromSeries(occurrence)
      : deleteWholeEvent(occurrence))
    if (isDeleted) navigation.goBack()
  }
}
