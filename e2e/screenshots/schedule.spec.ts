import type { Page } from '@playwright/test'

import { agreePattern, createFamily, getDateFromMonday } from '../../mobile/test/requestApi'
import { createRecord, signInDemoUser } from '../../mobile/test/testApi'
import { findText, openTab, pressButton } from '../support/actions'
import { test } from '../support/fixtures'
import { captureScreen } from '../support/screenshots'

async function openOverview(page: Page) {
  await openTab(page, 'Calendar')
  await pressButton(page, 'Calendar options')
  await pressButton(page, 'Home schedule')
}

async function openSwapForm(page: Page) {
  await pressButton(page, 'Requests')
  await pressButton(page, 'New request')
  await pressButton(page, 'Ask to swap')
  await pressButton(page, 'Next month')
  await page
    .getByRole('checkbox', { name: /^Wednesday/ })
    .last()
    .click()
}

test('packing list', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('alex'))
  await pressButton(page, /^Bag: /)
  await captureScreen(page, 'packing-list', { isMainScreen: true })
  await pressButton(page, 'Options for Rabbit')
  await pressButton(page, 'Edit')
  await captureScreen(page, 'packing-item-form')
})

test('packing list of a guardian', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('june'))
  await pressButton(page, /^Bag: /)
  await captureScreen(page, 'packing-list-view-only')
})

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
})

test('swap form', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('sam'))
  await openSwapForm(page)
  await captureScreen(page, 'swap-form', { isMainScreen: true })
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
  await captureScreen(page, 'swap-form-extremes', { isMainScreen: true })
})
