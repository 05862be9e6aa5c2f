import { useQuery } from '@tanstack/react-query'

import { useCachedCalendar } from './calendar'
import { hasErrorCode } from './errors'
import { defineQuery } from './queries'
import type { EventCreate, EventRead } from './schema'
import { useToday } from '@/hooks/useToday'
import { useMembership } from '@/sync/contexts'
import { createEditStamp } from '@/sync/editStamps'
import {
  applyEventWrites,
  getOccurrencePath,
  toFirstOccurrence,
  type Occurrence,
  type OccurrenceReference,
} from '@/sync/occurrenceOverlay'
import { pickChangedValues, type RecordResource } from '@/sync/recordWriter'
import type { WriteRequest } from '@/sync/types'
import type { Loadable } from '@/sync/useOverlaidList'
import { useRecordWriter } from '@/sync/useRecordWriter'
import { useWrites } from '@/sync/useWrites'
import type { DateString } from '@/utils/dates'
import { TIMING_FIELDS } from '@/utils/eventTiming'

export type EventValues = Omit<EventCreate, 'id'>

/** `weekIndex` identifies an occurrence even after its series moves. With neither field, the next one is meant. */
export interface OccurrenceLocator {
  eventId: string
  occurrenceDate?: DateString
  weekIndex?: number
}

const eventResource: RecordResource<EventValues & { weekIndex?: number }> = {
  scope: 'calendar',
  recordType: 'event',
  path: '/events',
  getLabel: (event) => event.title,
  getReferencedIds: (event) => event.childIds ?? [],
}

function findOccurrence(
  occurrences: Occurrence[],
  locator: OccurrenceLocator,
  date: DateString
): Occurrence | undefined {
  const candidates = occurrences
    .filter((occurrence) => occurrence.eventId === locator.eventId)
    .sort((first, second) => first.weekIndex - second.weekIndex)
  if (locator.weekIndex !== undefined) return candidates.find((candidate) => candidate.weekIndex === locator.weekIndex)
  return candidates.find((candidate) => candidate.occurrenceDate >= date) ?? candidates.at(-1)
}

/** Reads from the cached calendar. An event outside it, opened from search for example, is fetched by its id. */
export function useOccurrence(locator: OccurrenceLocator): Loadable<Occurrence | null> {
  const today = useToday()
  const date = locator.occurrenceDate ?? today
  const cached = useCachedCalendar(date, date)
  const cachedOccurrence = findOccurrence(cached.calendar.occurrences, locator, date)
  const needsEvent = cached.isLoaded && !cachedOccurrence && !locator.weekIndex
  const event = useQuery({ ...defineQuery<EventRead>('calendar', `/events/${locator.eventId}`), enabled: needsEvent })
  const writes = useWrites(eventResource.recordType)

  if (hasErrorCode(event.error, 'not_found') && needsEvent) return { ...cached, data: null }
  if (!needsEvent) return { ...cached, data: cachedOccurrence ?? (cached.isLoaded ? null : undefined) }
  const occurrences = event.data && applyEventWrites([toFirstOccurrence(event.data)], writes, date)
  const data = occurrences && (findOccurrence(occurrences, locator, date) ?? null)
  return { data, error: event.error, refetch: event.refetch }
}

/** The timing counts as one field, so a change to any part of it includes all of it. */
export function pickEventChanges(previousValues: EventValues, values: EventValues): Partial<EventValues> {
  const changes = pickChangedValues(previousValues, values)
  if (!TIMING_FIELDS.some((field) => field in changes)) return changes
  return { ...changes, ...Object.fromEntries(TIMING_FIELDS.map((field) => [field, values[field]])) }
}

interface EventWriter {
  createEvent(values: EventValues): Promise<string>
  /** Changes a single event or a whole series. A timing in `changes` is that of `occurrence`. */
  updateEvent(occurrence: Occurrence, changes: Partial<EventValues>): Promise<void>
  deleteEvent(occurrence: Occurrence): Promise<void>
  updateOccurrence(occurrence: Occurrence, changes: Partial<EventValues>): Promise<void>
  deleteOccurrence(occurrence: Occurrence): Promise<void>
  restoreOccurrence(occurrence: OccurrenceReference): Promise<void>
}

export function useEventWriter(): EventWriter {
  const { queue } = useMembership()
  const { createRecord, updateRecord, deleteRecord } = useRecordWriter(eventResource)

  function enqueueOccurrenceWrite(
    occurrence: OccurrenceReference,
    request: Pick<WriteRequest, 'action' | 'method'> & Partial<WriteRequest>
  ): Promise<void> {
    return queue.enqueue({
      channel: 'record',
      scope: eventResource.scope,
      recordType: eventResource.recordType,
      recordId: occurrence.eventId,
      referencedIds: [],
      label: occurrence.title,
      path: getOccurrencePath(occurrence),
      ...request,
    })
  }

  return {
    createEvent: createRecord,
    deleteEvent: deleteRecord,

    updateEvent(occurrence, changes) {
      // `updateRecord` omits the values that equal the record's, and these must always be sent.
      const { allDay, startAt, endAt, startDate, endDate, weekIndex, ...record } = occurrence
      return updateRecord(record, occurrence.repeat === 'weekly' ? { ...changes, weekIndex } : changes)
    },

    updateOccurrence: (occurrence, changes) =>
      enqueueOccurrenceWrite(occurrence, {
        action: 'updateOccurrence',
        method: 'PATCH',
        referencedIds: changes.childIds ?? [],
        body: { ...changes, updatedAt: createEditStamp(occurrence.updatedAt) },
      }),

    deleteOccurrence: (occurrence) =>
      enqueueOccurrenceWrite(occurrence, { action: 'deleteOccurrence', method: 'DELETE' }),

    restoreOccurrence: (occurrence) =>
      enqueueOccurrenceWrite(occurrence, {
        action: 'restoreOccurrence',
        method: 'POST',
        path: `${getOccurrencePath(occurrence)}/restore`,
      }),
  }
}
