import type { Page } from '@playwright/test'

import { agreePattern, agreeRequest, createFamily, getDateFromMonday } from '../../mobile/test/requestApi'
import { createRecord, signInDemoUser } from '../../mobile/test/testApi'
import { findText, pressButton } from '../support/actions'
import { openCalendarOption } from '../support/calendar'
import { test } from '../support/fixtures'
import { captureLoadingAndError } from '../support/queryStates'
import { captureScreen } from '../support/screenshots'

const openOverview = (page: Page) => openCalendarOption(page, 'Home schedule')

async function openSwapForm(page: Page) {
  await pressButton(page, 'Requests')
  await pressButton(page, 'New request')
  await pressButton(page, 'Ask to swap')
}

async function selectNightInNextMonth(page: Page) {
  await pressButton(page, 'Next month')
  await page
    .getByRole('checkbox', { name: /^Wednesday/ })
    .last()
    .click()
}

test('schedule overview and editor', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('alex'))
  await openOverview(page)
  await findText(page, 'Propose a change').waitFor()
  await captureScreen(page, 'schedule', { isMainScreen: true })
  await findText(page, 'December').scrollIntoViewIfNeeded()
  await captureScreen(page, 'schedule-night-counts', { isMainScreen: true })
  await pressButton(page, 'Propose a change')
  await captureScreen(page, 'pattern-form', { isMainScreen: true })
  await findText(page, 'Nothing changes until Sam agrees.').scrollIntoViewIfNeeded()
  await captureScreen(page, 'pattern-form-handovers')
  await pressButton(page, 'Set a different time or a place')
  await captureScreen(page, 'pattern-form-handover-options')
})

test('swap form', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('sam'))
  await openSwapForm(page)
  await selectNightInNextMonth(page)
  await captureScreen(page, 'swap-form', { isMainScreen: true })
})

test('schedule overview of a guardian', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('june'))
  await openOverview(page)
  await captureScreen(page, 'schedule-view-only')
})

for (const [name, url, openScreen] of [
  ['schedule', /\/schedule\//, openOverview],
  ['swap-form', /\/calendar/, openSwapForm],
] as const) {
  test(`${name} loading, then failing to load`, async ({ openApp }) => {
    const page = await openApp((await createFamily()).owner)
    await captureLoadingAndError(page, name, { url, openScreen: () => openScreen(page) })
  })
}

test("restoring a deleted holiday's nights", async ({ openApp }) => {
  const family = await createFamily(['Mia', 'Leo'])
  await agreePattern(family, 'AAAABBB')
  const holiday = { startDate: getDateFromMonday(6), endDate: getDateFromMonday(13), destination: 'Whitby' }
  await agreeRequest(family, '/holiday-requests', holiday)
  const page = await openApp(family.owner)
  await page.clock.install()

  await captureLoadingAndError(page, 'restore-nights-form', {
    url: /\/restoring-swaps/,
    async openScreen() {
      await pressButton(page, /^Holiday: Whitby/)
      await captureScreen(page, 'event-detail-holiday')
      await pressButton(page, 'Delete event')
      await pressButton(page, 'Delete')
      await captureScreen(page, 'restore-nights-prompt')
      // The toast that offers Undo would cover the form.
      await page.clock.fastForward('01:00')
      await pressButton(page, 'Ask to restore the nights')
      await findText(page, 'Restore nights').waitFor()
    },
  })
  await pressButton(page, 'Try again')
  await findText(page, 'Before').waitFor()
  await captureScreen(page, 'restore-nights-form', { isMainScreen: true })
})

test('no schedule', async ({ openApp }) => {
  const page = await openApp((await createFamily()).owner)
  await openOverview(page)
  await findText(page, 'No home schedule yet').waitFor()
  await captureScreen(page, 'schedule-empty')
})

test('six children on two schedules, with long labels, before a handover', async ({ openApp }) => {
  const family = await createFamily(['Maximiliana', 'Bartholomew', 'Wilhelmina', 'Christopher', 'Alexandria', 'Leo'], {
    homeALabel: 'The Old Rectory, Upper Slaughter Village',
    homeBLabel: 'Flat 12, Harbour View Court, Whitby Quay',
  })
  await agreePattern(family, 'AAAABBB', {
    handoverOverrides: [{ dayIndex: 4, time: '15:30', location: 'School gate' }],
  })
  await agreePattern(family, 'AAAAAAA', { childIds: family.childIds.slice(4) })
  const holiday = { startDate: getDateFromMonday(30), endDate: getDateFromMonday(37), childIds: family.childIds }
  await createRecord(family.coparent, '/holiday-requests', holiday)
  const page = await openApp(family.owner)
  await page.clock.setSystemTime(`${getDateFromMonday(11)}T09:00:00Z`)
  await page.reload()

  await findText(page, /^Handover at .* School gate/).waitFor()
  await captureScreen(page, 'today-handover-extremes', { isMainScreen: true })
  await pressButton(page, 'Start a packing list')
  await captureScreen(page, 'packing-list-empty')
  await pressButton(page, 'Back')
  await openSwapForm(page)
  await selectNightInNextMonth(page)
  await captureScreen(page, 'swap-form-extremes', { isMainScreen: true })
})
