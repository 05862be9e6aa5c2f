import { useTranslation } from 'react-i18next'

import { getUnchangedValues, type EventFormValues } from './eventForm'
import { formatWeeklyRule } from './formatTiming'
import { pickEventChanges, useEventWriter } from '@/api/events'
import { useDialogs } from '@/components/Dialog'
import type { Occurrence } from '@/sync/occurrenceOverlay'

/** Returns the form's submit function. It resolves to false if the user cancels the question about a series. */
export function useSaveEvent(occurrence: Occurrence | undefined): (values: EventFormValues) => Promise<unknown> {
  const { t } = useTranslation()
  const { chooseOption } = useDialogs()
  const { createEvent, updateEvent, updateOccurrence } = useEventWriter()

  return async (values) => {
    if (!occurrence) return createEvent(values)
    const changes = pickEventChanges(getUnchangedValues(occurrence), values)
    if (Object.keys(changes).length === 0) return true
    if (occurrence.repeat === 'none' || values.repeat === 'none') return updateEvent(occurrence, changes)

    // The end of the repeat belongs to the series, whichever answer applies to the other fields.
    const { repeatUntil, ...occurrenceChanges } = changes
    if (Object.keys(occurrenceChanges).length === 0) return updateEvent(occurrence, changes)

    const scope = await chooseOption({
      title: t('events.changeScopeTitle'),
      message: 'allDay' in changes ? t('events.newSeriesTiming', { rule: formatWeeklyRule(values) }) : undefined,
      options: [
        { value: 'occurrence', label: t('events.thisOne') },
        { value: 'series', label: t('events.wholeSeries') },
      ],
    })
    if (!scope) return false
    if (scope === 'series') return updateEvent(occurrence, changes)
    await updateOccurrence(occurrence, occurrenceChanges)
    return repeatUntil === undefined || updateEvent(occurrence, { repeatUntil })
  }
}
