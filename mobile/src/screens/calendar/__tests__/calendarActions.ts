import { screen } from '@testing-library/react-native'

import { addDaysToDate, getToday, type DateString } from '@/utils/dates'
import { formatDate } from '@/utils/formatDates'
import { getMonthIndex, getMonthStart } from '@/utils/months'
import { openTab, pressButton } from '@test/actions'
import { renderApp } from '@test/renderApp'
import type { TestUser } from '@test/testApi'

/** The first Monday of next month. The three weeks from it share a month, in the future and in the offline range. */
export const monday: DateString = Array.from({ length: 7 }, (_, index) =>
  addDaysToDate(getMonthStart(getMonthIndex(getToday()) + 1), index)
).find((date) => formatDate(date, 'weekday') === 'Monday')!

export const getDate = (dayOffset: number) => addDaysToDate(monday, dayOffset)

export function buildTiming(dayOffset: number, hour = 16) {
  const toInstant = (time: string) => new Date(`${getDate(dayOffset)}T${time}`).toISOString().replace('.000', '')
  return { startAt: toInstant(`${hour}:00`), endAt: toInstant(`${hour}:45`) }
}

export function findDayCell(date: DateString, details = '') {
  return screen.findByRole('button', {
    name: new RegExp(`^(Today, )?${formatDate(date, 'weekdayLong')}${details}(,|$)`),
  })
}

export async function selectDay(date: DateString) {
  await pressButton(new RegExp(`^(Today, )?${formatDate(date, 'weekdayLong')}(,|$)`))
}

/** Opens the Calendar tab on `date`, which is in this year or the next. */
export async function goToDate(date: DateString) {
  await openTab('Calendar')
  await pressButton('Go to a month')
  if (date.slice(0, 4) > getToday().slice(0, 4)) await pressButton('Next year')
  await pressButton(formatDate(date, 'month'))
  await selectDay(date)
}

export async function openCalendar(user: TestUser, date = monday) {
  const services = await renderApp({ signedInAs: user })
  await goToDate(date)
  return services
}
