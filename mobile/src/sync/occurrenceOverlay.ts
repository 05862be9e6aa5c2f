/** Predicts the occurrences that queued event writes will produce. The server's answer replaces the prediction. */
import { buildQueuedRecord, hasConflict, markSyncStatus } from './overlay'
import type { QueuedWrite, Synced } from './types'
import type { EventPatch, EventRead, OccurrenceRead } from '@/api/schema'
import { addDaysToDate, countDaysBetween, type DateString } from '@/utils/dates'
import { getFirstDate, shiftTiming, type EventTiming } from '@/utils/eventTiming'

export type Occurrence = Synced<OccurrenceRead>

export function toFirstOccurrence(event: EventRead): OccurrenceRead {
  return { ...event, eventId: event.id, occurrenceDate: getFirstDate(event), weekIndex: 0, overriddenFields: [] }
}

export type OccurrenceReference = Pick<OccurrenceRead, 'eventId' | 'occurrenceDate' | 'title'>

export function getOccurrencePath({ eventId, occurrenceDate }: OccurrenceReference): string {
  return `/events/${eventId}/occurrences/${occurrenceDate}`
}

/**
 * Returns `occurrences` as they will be after `writes`, in no particular order. A queued series is expanded up to
 * `horizon`. Applying a write that `occurrences` already reflects changes nothing.
 */
export function applyEventWrites(occurrences: Occurrence[], writes: QueuedWrite[], horizon: DateString): Occurrence[] {
  return writes
    .filter((write) => !isUndone(write, writes))
    .reduce((current, write) => {
      const ownOccurrences = current.filter((occurrence) => occurrence.eventId === write.recordId)
      const otherOccurrences = current.filter((occurrence) => occurrence.eventId !== write.recordId)
      return [...otherOccurrences, ...applyWrite(ownOccurrences, write, horizon)]
    }, occurrences)
}

function isUndone(write: QueuedWrite, writes: QueuedWrite[]): boolean {
  return writes.some((other) => other.sequence > write.sequence && other.path === `${write.path}/restore`)
}

function applyWrite(occurrences: Occurrence[], write: QueuedWrite, horizon: DateString): Occurrence[] {
  const mark = (occurrence: Occurrence) => markSyncStatus(occurrence, occurrence.syncStatus, write)
  const isTarget = (occurrence: Occurrence) =>
    !write.path.includes('/occurrences/') || write.path.startsWith(getOccurrencePath(occurrence))
  const changeTargets = (change: (occurrence: Occurrence) => Occurrence[]) =>
    occurrences.flatMap((occurrence) => (isTarget(occurrence) ? change(occurrence).map(mark) : [occurrence]))

  if (write.action === 'create') {
    const first = toFirstOccurrence({ ...buildQueuedRecord<EventRead>(write), sourceRequestId: null })
    return (occurrences.length > 0 ? occurrences : [first, ...listLaterWeeks(first, null, horizon)]).map(mark)
  }
  if (write.method === 'DELETE' && write.status !== 'failed') return changeTargets(() => [])
  if (write.method !== 'PATCH' || hasConflict(write)) return changeTargets((occurrence) => [occurrence])

  const patch = write.body as EventPatch
  if (write.action === 'updateOccurrence') return changeTargets((occurrence) => [overrideFields(occurrence, patch)])
  return updateSeries(occurrences, patch, horizon).map(mark)
}

function overrideFields(occurrence: Occurrence, patch: EventPatch): Occurrence {
  const overriddenFields = [
    ...occurrence.overriddenFields,
    ...Object.keys(patch).filter((name) => name !== 'updatedAt'),
  ]
  return { ...occurrence, ...patch, weekIndex: occurrence.weekIndex, overriddenFields }
}

function updateSeries(occurrences: Occurrence[], patch: EventPatch, horizon: DateString): Occurrence[] {
  const template = occurrences.findLast((occurrence) => occurrence.overriddenFields.length === 0)
  const lastWeekIndex = Math.max(...occurrences.map((occurrence) => occurrence.weekIndex))
  // A gap before the series' previous end is a deleted occurrence, so only weeks after that end are added.
  const hasEnd = template && (template.repeat === 'none' || template.repeatUntil !== null)
  const addedWeeks = hasEnd ? listLaterWeeks(followSeries(template, patch), template.repeatUntil, horizon) : []

  return [
    ...occurrences.map((occurrence) => followSeries(occurrence, patch)).filter(isWithinSeries),
    ...addedWeeks.filter((occurrence) => occurrence.weekIndex > lastWeekIndex),
  ]
}

/** The occurrence from which the series was edited drops its overrides of the patched fields. */
function followSeries(occurrence: Occurrence, { weekIndex: originIndex, ...patch }: EventPatch): Occurrence {
  const timing = 'allDay' in patch && shiftTiming(patch as EventTiming, occurrence.weekIndex - (originIndex ?? 0))
  const changes = { ...patch, ...(timing && { ...timing, occurrenceDate: getFirstDate(timing) }) }
  const isOrigin = occurrence.weekIndex === originIndex
  const overriddenFields = occurrence.overriddenFields.filter((name) => !(isOrigin && name in changes))
  const inheritedChanges = Object.entries(changes).filter(([name]) => !overriddenFields.includes(name))
  return { ...occurrence, ...Object.fromEntries(inheritedChanges), overriddenFields }
}

function isWithinSeries({ repeat, repeatUntil, occurrenceDate, weekIndex }: Occurrence): boolean {
  if (repeat === 'none') return weekIndex === 0
  return repeatUntil === null || occurrenceDate <= repeatUntil
}

/** Returns the weeks that follow `template`, from after `previousEnd` up to `horizon`. */
function listLaterWeeks(template: Occurrence, previousEnd: DateString | null, horizon: DateString): Occurrence[] {
  const weekCount = template.repeat === 'weekly' ? countDaysBetween(template.occurrenceDate, horizon) / 7 : 0
  return Array.from({ length: weekCount }, (_, index) => ({
    ...template,
    ...shiftTiming(template, index + 1),
    weekIndex: template.weekIndex + index + 1,
    occurrenceDate: addDaysToDate(template.occurrenceDate, 7 * (index + 1)),
  })).filter((occurrence) => isWithinSeries(occurrence) && occurrence.occurrenceDate > (previousEnd ?? ''))
}
