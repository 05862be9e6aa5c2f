import '@/i18n'

import type { EntryFormatter } from '../describeChanges'
import { describeEntry } from '../describeEntry'
import type { ActivityEntryRead } from '@/api/schema'
import { formatDate, formatTime } from '@/utils/formatDates'

const formatter: EntryFormatter = {
  getActorName: () => 'Sam',
  getObjectName: () => 'June',
  getFieldLabel: (field) => ({ amount: 'Amount', notes: 'Notes', endAt: 'Ends' })[field],
  formatFieldValue: (_field, value) => String(value),
  formatBalance: ({ amount }) => `£${amount}`,
}

function describeUpdate(recordType: string, values: Record<string, unknown[]>, fields = {}) {
  const changes = Object.fromEntries(Object.entries(values).map(([name, [from, to]]) => [name, { from, to }]))
  const entry = { actorId: 'sam', action: 'updated', label: 'Swimming', recordType, changes, ...fields }
  return describeEntry(entry as ActivityEntryRead, formatter)
}

const createInstant = (day: number, hour: number) => new Date(2027, 2, day, hour).toISOString()

it('states a move within a day by its times alone', () => {
  const [four, five, six] = [createInstant(2, 16), createInstant(2, 17), createInstant(2, 18)]

  expect(describeUpdate('event', { startAt: [four, five], endAt: [five, six] })).toEqual({
    sentence: `Sam moved Swimming from ${formatTime(four)} to ${formatTime(five)}`,
    details: [],
  })
})

it('states a move to the same time of another day by its dates alone', () => {
  const [from, to] = ['2027-03-02', '2027-03-03'].map((date) => formatDate(date, 'weekdayShort'))

  const { sentence } = describeUpdate('event', { startAt: [createInstant(2, 16), createInstant(3, 16)] })

  expect(sentence).toBe(`Sam moved Swimming from ${from} to ${to}`)
})

it('lists the end of a moved event whose length changed', () => {
  const { details } = describeUpdate('event', {
    startAt: [createInstant(2, 16), createInstant(2, 17)],
    endAt: [createInstant(2, 17), createInstant(2, 20)],
  })

  expect(details).toEqual([expect.stringMatching(/^Ends changed/)])
})

it('names the occurrence that was deleted', () => {
  const changes = { occurrenceDate: ['2027-03-09', '2027-03-09'], weekIndex: [1, 1], isDeleted: [false, true] }

  expect(describeUpdate('event', changes)).toEqual({
    sentence: `Sam deleted Swimming on ${formatDate('2027-03-09', 'short')}`,
    details: [],
  })
})

it.each([
  ['expense', { amount: ['10.00', '12.00'], owedAmount: ['5.00', '6.00'] }, ['Amount changed from 10.00 to 12.00']],
  ['expense', { question: [null, 'Which pool?'] }, ['“Which pool?”']],
  ['contact', { notes: ['Side door', null] }, ['Notes removed. It was “Side door”']],
  ['contact', { notes: [null, '$t(common.yes) {{to}}'] }, ['Notes set to “$t(common.yes) {{to}}”']],
  ['membership', { documents: ['none', 'view'] }, ['Documents changed from Hidden to View']],
])('lists the changes of a %s: %j', (recordType, changes, details) => {
  expect(describeUpdate(recordType, changes).details).toEqual(details)
})

it('does not say that the approver added a holiday', () => {
  const fields = { action: 'created', label: 'Holiday: Whitby' }

  expect(describeUpdate('event', { sourceRequestId: [null, 'request'] }, fields)).toEqual({
    sentence: 'Holiday: Whitby was approved and added to the calendar',
    details: [],
  })
})

it('names a purged record by its type', () => {
  expect(describeUpdate('document', {}, { action: 'deleted', label: null }).sentence).toBe('Sam deleted a document')
})

it('attributes a change without an actor to the app', () => {
  const { sentence } = describeUpdate('expense', {}, { action: 'created', actorId: null })

  expect(sentence).toBe('Porchlight added the expense “Swimming”')
})
