import fc from 'fast-check'

import { addDaysToDate, calculateAgeInMonths, countDaysBetween, parseDate, toDateString } from '../dates'
import { formatDate, formatDateRange, formatElapsedTime } from '../formatDates'

const DAY_MS = 86_400_000

const dateArbitrary = fc
  .date({ min: new Date('1990-01-01'), max: new Date('2060-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10))

afterEach(() => jest.useRealTimers())

it('parses and prints any date unchanged', () => {
  fc.assert(
    fc.property(dateArbitrary, (date) => toDateString(parseDate(date)) === date),
    { seed: 1 }
  )
})

it('counts whole days across daylight saving changes', () => {
  const property = fc.property(dateArbitrary, fc.integer({ min: -800, max: 800 }), (date, dayCount) => {
    const expectedDate = new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10)

    expect(addDaysToDate(date, dayCount)).toBe(expectedDate)
    expect(countDaysBetween(date, expectedDate)).toBe(dayCount)
  })
  fc.assert(property, { seed: 1 })
})

it.each([
  ['2027-02-27', 6],
  ['2027-02-28', 7],
  ['2028-02-28', 7],
  ['2028-02-29', 8],
])('gives the age on %s of a child born on 29 February 2020', (today, expectedYears) => {
  expect(Math.floor(calculateAgeInMonths('2020-02-29', today) / 12)).toBe(expectedYears)
})

it('adds the year to a date outside the current one', () => {
  jest.useFakeTimers({ now: new Date('2027-06-01T12:00:00Z') })

  expect([formatDate('2027-03-01', 'medium'), formatDate('2028-03-01', 'medium')]).toEqual(['1 March', '1 March 2028'])
})

it.each([
  ['2027-01-14T11:59:30Z', 'just now'],
  ['2027-01-14T11:55:00Z', '5 min ago'],
  ['2027-01-14T09:30:00Z', '2 h ago'],
  ['2027-01-13T23:00:00Z', 'yesterday'],
  ['2027-01-12T12:00:00Z', 'Tuesday'],
  ['2027-01-02T12:00:00Z', '2 Jan'],
])('describes %s as "%s"', (instant, expectedText) => {
  jest.useFakeTimers({ now: new Date('2027-01-14T12:00:00Z') })

  expect(formatElapsedTime(instant)).toBe(expectedText)
})

it.each([
  ['2020-02-01', '2020-02-05', '1–5 Feb 2020'],
  ['2020-01-30', '2020-02-01', '30 Jan – 1 Feb 2020'],
  ['2019-02-01', '2020-02-05', '1 Feb 2019 – 5 Feb 2020'],
])('formats the range from %s to %s as %s', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate, 'short')).toBe(expected)
})

it('names the month once in a range with weekdays', () => {
  expect(formatDateRange('2020-02-03', '2020-02-07', 'weekdayShort')).toBe('Mon 3 – Fri 7 Feb 2020')
})

it('punctuates both ends of a range alike when only one has a year', () => {
  expect(formatDateRange('2020-10-31', '2020-11-01', 'weekdayShort')).toBe('Sat 31 Oct – Sun 1 Nov 2020')
})
