import type { Page } from '@playwright/test'

import { createEvent, createPattern } from '../../mobile/test/calendar'
import { createOwner, createRecord, signInDemoUser } from '../../mobile/test/testApi'
import { fillField, openTab, pickDate, pressButton } from '../support/actions'
import { findDayCell, openCalendarOption, openMonth } from '../support/calendar'
import { test } from '../support/fixtures'
import { captureLoadingAndError } from '../support/queryStates'
import { captureScreen } from '../support/screenshots'

async function openAgenda(page: Page) {
  await openTab(page, 'Calendar')
  await page.getByRole('radio', { name: 'Agenda' }).click()
}

for (const [name, openScreen] of Object.entries({
  'calendar-month': (page: Page) => openTab(page, 'Calendar'),
  'calendar-agenda': openAgenda,
  'calendar-feed': (page: Page) => openCalendarOption(page, 'Calendar subscription'),
  'event-detail': async (page: Page) => {
    await openTab(page, 'Family')
    await pressButton(page, 'Activity')
    await pressButton(page, /Swimming/)
  },
})) {
  test(`${name} loading, then failing to load`, async ({ openApp }) => {
    const owner = await createOwner()
    await createEvent(owner)
    const page = await openApp(owner)
    await captureLoadingAndError(page, name, { url: /\/calendar/, openScreen: () => openScreen(page) })
  })
}

test('calendar views', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('alex'))
  await openTab(page, 'Calendar')
  await captureScreen(page, 'calendar-month', { isMainScreen: true })
  await page.getByRole('radio', { name: 'Agenda' }).click()
  await captureScreen(page, 'calendar-agenda', { isMainScreen: true })
  await pressButton(page, 'Go to a month')
  await captureScreen(page, 'calendar-month-sheet', { isMainScreen: true })
  await pressButton(page, 'December')
  await page.getByRole('radio', { name: 'Month' }).click()
  await captureScreen(page, 'calendar-december', { isMainScreen: true })
  await pressButton(page, 'Calendar options')
  await captureScreen(page, 'calendar-options')
  await pressButton(page, /^Reminders/)
  await captureScreen(page, 'reminders', { isMainScreen: true })
})

test('view-only calendar, and reminders without the permission', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('june'))
  await pressButton(page, /^Swimming lesson/)
  await captureScreen(page, 'event-detail-view-only')
  await pressButton(page, 'Back')
  await openTab(page, 'Calendar')
  await captureScreen(page, 'calendar-view-only')
  await page.evaluate(() => localStorage.setItem('notificationPermission', 'denied'))
  await openCalendarOption(page, 'Reminders')
  await captureScreen(page, 'reminders-denied')
})

test('event detail and form', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('alex'))
  await pressButton(page, /^Swimming lesson/)
  await captureScreen(page, 'event-detail', { isMainScreen: true })
  await pressButton(page, 'Edit event')
  await captureScreen(page, 'event-form', { isMainScreen: true })
  await pickDate(page, 'End time', '08:00')
  await pressButton(page, 'Save')
  await captureScreen(page, 'event-form-invalid')
  await pickDate(page, 'End time', '17:00')
  await pressButton(page, 'Save')
  await captureScreen(page, 'event-form-series')
})

test('empty calendar, subscription and a pending event', async ({ openApp }) => {
  const page = await openApp(await createOwner({ countryCode: 'MN' }))
  await openAgenda(page)
  await captureScreen(page, 'calendar-agenda-empty')
  await page.getByRole('radio', { name: 'Month' }).click()
  await openCalendarOption(page, 'Calendar subscription')
  await captureScreen(page, 'calendar-feed-off')
  await pressButton(page, 'Create my link')
  await captureScreen(page, 'calendar-feed-on', { isMainScreen: true })
  await pressButton(page, 'Back')
  await page.context().setOffline(true)
  await pressButton(page, 'Add an event')
  await fillField(page, 'Title', 'Dentist')
  await captureScreen(page, 'event-form-new')
  await pressButton(page, 'Save')
  await captureScreen(page, 'calendar-pending')
  await pressButton(page, /^Dentist/)
  await captureScreen(page, 'event-detail-pending')
})

test('siblings with different schedules and long labels', async ({ openApp }) => {
  const year = new Date().getFullYear()
  const owner = await createOwner({ homeALabel: 'The Old Schoolhouse, Nether Wallop Green' })
  const childIds: string[] = []
  for (const name of ['Mia', 'Leo', 'Ada', 'Maximilian-Alexander', 'Noor', 'Bo']) {
    childIds.push((await createRecord(owner, '/children', { name })).id)
  }
  await createPattern(owner, childIds.slice(0, 4), 'AABBAAABBAABBB', `${year}-12-01`)
  await createPattern(owner, childIds.slice(4), 'AAAABBB', `${year}-12-01`)
  const date = `${year}-12-25`
  await createEvent(owner, {
    title: 'Lunch with both sets of grandparents and the cousins',
    allDay: true,
    startDate: date,
    endDate: date,
    childIds,
  })
  const page = await openApp(owner)
  await openMonth(page, 'December')
  await findDayCell(page, '25 December').click()
  await captureScreen(page, 'calendar-siblings', { isMainScreen: true })
  await pressButton(page, 'Calendar options')
  await page.getByRole('radio', { name: 'Noor' }).click()
  await captureScreen(page, 'calendar-filtered')
})
