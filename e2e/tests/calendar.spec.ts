import { createEvent } from '../../mobile/test/calendar'
import { addCoparent, createOwner, listItems } from '../../mobile/test/testApi'
import { fillField, findButton, findText, openTab, pressButton } from '../support/actions'
import { findDayCell, openMonth } from '../support/calendar'
import { expect, test } from '../support/fixtures'

test('acceptance check 12: 25 December shows a Christmas Day chip in Great Britain', async ({ openApp }) => {
  const page = await openApp(await createOwner())

  await openMonth(page, 'December')

  await expect(findDayCell(page, '25 December').getByText('Christmas Day', { exact: true })).toBeVisible()
})

test('a day is a full touch target on a screen 320 points wide', async ({ openApp }) => {
  const page = await openApp(await createOwner(), { viewport: { width: 320, height: 568 } })

  await openMonth(page, 'June')

  expect((await findDayCell(page, '15 June').boundingBox())!.width).toBeGreaterThanOrEqual(44)
})

test('a swipe turns the month', async ({ openApp }) => {
  const page = await openApp(await createOwner())
  await openMonth(page, 'June')
  const { y } = (await findDayCell(page, '15 June').boundingBox())!

  await page.mouse.move(330, y + 20)
  await page.mouse.down()
  await page.mouse.move(60, y + 20, { steps: 10 })
  await page.mouse.up()

  await expect(page.getByRole('heading', { name: /^July \d{4}$/ })).toBeVisible()
  await expect(findDayCell(page, '15 July')).toBeInViewport({ ratio: 1 })
})

test('an event added offline is pending, survives a restart and reaches the co-parent once', async ({ openApp }) => {
  const owner = await createOwner()
  const coparentPage = await openApp(await addCoparent(owner))
  const page = await openApp(owner)
  await openTab(page, 'Calendar')
  await page.waitForFunction(() => Object.values(localStorage).join().includes('Christmas Day'))
  // The preview's own files must stay reachable for the reload, so only the API is cut off.
  await page.route(`${process.env.TEST_API_URL}/**`, (route) => route.abort())

  await pressButton(page, 'Add an event')
  await fillField(page, 'Title', 'Dentist')
  await pressButton(page, 'Save')
  await expect(findButton(page, /^Dentist/)).toContainText('Pending')
  await page.reload()
  await openTab(page, 'Calendar')
  await expect(findButton(page, /^Dentist/)).toContainText('Pending')
  await page.unrouteAll()

  await expect(findButton(page, /^Dentist/)).not.toContainText('Pending')
  await openTab(coparentPage, 'Calendar')
  await expect(findText(coparentPage, 'Dentist')).toBeVisible()
  expect(await listItems(owner, '/events')).toHaveLength(1)
})

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test(`an all-day event keeps its date on a phone in ${timezoneId}`, async ({ openApp }) => {
    const owner = await createOwner()
    const date = `${new Date().getFullYear()}-03-01`
    await createEvent(owner, { title: 'Sports day', allDay: true, startDate: date, endDate: date })
    const page = await openApp(owner, { timezoneId })

    await openMonth(page, 'March')

    await expect(findDayCell(page, '1 March')).toHaveAccessibleName(/, Sports day$/)
    await expect(page.getByRole('button', { name: /, Sports day$/ })).toHaveCount(1)
  })
}
