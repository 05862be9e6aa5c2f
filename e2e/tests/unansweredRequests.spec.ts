import { createOwner, createRecord } from '../../mobile/test/testApi'
import { fillField, findButton, findText, openTab, pressButton } from '../support/actions'
import { findDayCell, openMonth } from '../support/calendar'
import { expect, test } from '../support/fixtures'

test('a warm launch, the tabs, a month and a save wait for no response', async ({ openApp }) => {
  const owner = await createOwner()
  await createRecord(owner, '/children', { name: 'Mia' })
  const page = await openApp(owner)
  await page.waitForFunction(() =>
    ['Christmas Day', 'primaryHome'].every((text) => Object.values(localStorage).join().includes(text))
  )
  await page.route(`${process.env.TEST_API_URL}/**`, () => {})

  await page.reload()
  await expect(findText(page, 'Next 7 days')).toBeVisible()
  await openTab(page, 'Family')
  await expect(findButton(page, /^Mia/)).toBeVisible()
  await openMonth(page, 'December')
  await expect(findDayCell(page, '25 December')).toContainText('Christmas Day')
  await pressButton(page, 'Add an event')
  await fillField(page, 'Title', 'Dentist')
  await pressButton(page, 'Save')

  await expect(findButton(page, /^Dentist/)).toContainText('Pending')
})
