import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds'

import type { Changes } from './describeChanges'
import type { FieldChange } from '@/api/schema'
import { toDateString } from '@/utils/dates'
import { formatDate, formatDateOfInstant, formatTime } from '@/utils/formatDates'

interface Move {
  values: { from: string; to: string }
  /** The changes that the move does not imply. */
  otherChanges: Changes
}

const measureShift = ({ from, to }: FieldChange) => differenceInMilliseconds(new Date(`${to}`), new Date(`${from}`))

/** Undefined unless an event's start moved. The times are those of the device. */
export function describeMove(changes: Changes): Move | undefined {
  const [startField, endField] = changes.startAt ? ['startAt', 'endAt'] : ['startDate', 'endDate']
  const { [startField]: start, [endField]: end, ...otherChanges } = changes
  if (!start?.from || !start.to) return undefined

  const [from, to] = [start.from as string, start.to as string]
  const formatStart = startField === 'startAt' ? createInstantFormatter(from, to) : formatDay
  const isLengthChanged = end && measureShift(end) !== measureShift(start)
  return {
    values: { from: formatStart(from), to: formatStart(to) },
    otherChanges: isLengthChanged ? { [endField]: end, ...otherChanges } : otherChanges,
  }
}

function formatDay(date: string): string {
  return formatDate(date, 'weekdayShort')
}

/** It shows only the parts in which the two instants differ. */
function createInstantFormatter(from: string, to: string): (instant: string) => string {
  if (toDateString(new Date(from)) === toDateString(new Date(to))) return formatTime
  const isSameTime = formatTime(from) === formatTime(to)
  return (instant) => formatDateOfInstant(instant, 'weekdayShort') + (isSameTime ? '' : `, ${formatTime(instant)}`)
}
