import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { EventSummary, EventSummarySkeleton } from './EventSummary'
import { useDeleteEvent } from './useDeleteEvent'
import { useOccurrence } from '@/api/events'
import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { QueryContent } from '@/components/QueryContent'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScreenScrollView } from '@/components/ScreenScrollView'
import { showErrorToast } from '@/components/Toast'
import { usePermissions } from '@/hooks/usePermissions'
import type { ScreenProps } from '@/navigation/routes'
import { HistorySection } from '@/screens/history/HistorySection'
import type { Occurrence } from '@/sync/occurrenceOverlay'

export function EventDetailScreen({ route, navigation }: ScreenProps<'EventDetail'>) {
  const { t } = useTranslation()
  const { canEditRecord } = usePermissions()
  const query = useOccurrence(route.params)
  const deleteEvent = useDeleteEvent()
  // It stays on screen behind the questions that follow its deletion.
  const [deletingOccurrence, setDeletingOccurrence] = useState<Occurrence>()
  const occurrence = deletingOccurrence ?? query.data
  const isEditable = occurrence && canEditRecord('calendar', occurrence)

  function openForm({ eventId, occurrenceDate, weekIndex }: Occurrence): void {
    navigation.navigate('EventForm', { eventId, occurrenceDate, weekIndex })
  }

  async function startDeletion(target: Occurrence): Promise<void> {
    setDeletingOccurrence(target)
    await deleteEvent(target).catch(showErrorToast)
    if (navigation.isFocused()) setDeletingOccurrence(undefined)
  }

  const editButton = isEditable && (
    <IconButton icon="edit-2" label={t('events.editTitle')} onPress={() => openForm(occurrence)} />
  )

  return (
    <Screen header={<ScreenHeader title={t('events.detailTitle')} actions={editButton} />}>
      <ScreenScrollView onRefresh={query.refetch}>
        {occurrence ? (
          <EventSummary occurrence={occurrence} />
        ) : (
          <QueryContent query={query} skeleton={<EventSummarySkeleton />}>
            {() => null}
          </QueryContent>
        )}
        {occurrence && <HistorySection recordId={occurrence.eventId} />}
        {isEditable && (
          <Button label={t('events.deleteEvent')} variant="plainDanger" onPress={() => startDeletion(occurrence)} />
        )}
      </ScreenScrollView>
    </Screen>
  )
}
