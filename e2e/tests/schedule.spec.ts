import { agreePattern, createFamily, getHomeLetters } from '../../mobile/test/requestApi'
import { createRecord } from '../../mobile/test/testApi'
import { findButton, findText, pickDate, pressButton } from '../support/actions'
import { expect, test } from '../support/fixtures'

test('parents agree 2-2-3 and a swap, and see the same nights and handovers', async ({ openApp }) => {
  const { owner, coparent, childIds } = await createFamily(['Mia', 'Leo'])
  const [ownerPage, coparentPage] = await Promise.all([openApp(owner), openApp(coparent)])
  // Both phones show Monday 2 March 2099 at noon, so the expected nights do not depend on the day of the run.
  for (const page of [ownerPage, coparentPage]) {
    await page.clock.setSystemTime('2099-03-02T12:00:00Z')
    await page.reload()
  }

  await pressButton(ownerPage, /Set the home schedule/)
  await ownerPage.getByRole('radio', { name: '2-2-3' }).click()
  await pickDate(ownerPage, 'Handover time', '17:30')
  await pressButton(ownerPage, 'Send')
  await pressButton(coparentPage, /Alex proposed a home schedule/)
  await pressButton(coparentPage, 'Approve')
  await pressButton(coparentPage, 'Back')
  await expect(findText(ownerPage, /Next handover · Wed.* 4 Mar at (17|5):30/)).toBeVisible()

  await pressButton(coparentPage, 'Requests')
  await pressButton(coparentPage, 'New request')
  await pressButton(coparentPage, 'Ask to swap')
  await coparentPage.getByRole('checkbox', { name: /Tuesday.* 3 March: Maple Road/ }).click()
  await pressButton(coparentPage, 'Send')
  await pressButton(ownerPage, /Sam asked to swap/)
  await expect(findText(ownerPage, 'Harbour View · 1 more night')).toBeVisible()
  await pressButton(ownerPage, 'Approve')

  const [A, B] = ['Maple Road', 'Harbour View']
  const expectedStrip = `Mia and Leo, Today: ${A}, Tomorrow: ${B}, Wednesday: ${B}, Thursday: ${B}, Friday: ${A}, Saturday: ${A}, Sunday: ${A}, Monday: ${B}`
  for (const page of [ownerPage, coparentPage]) {
    await pressButton(page, 'Back')
    await expect(findButton(page, expectedStrip)).toBeVisible()
    await expect(findText(page, /Next handover · Tomorrow at (17|5):30/)).toBeVisible()
  }
  expect(await getHomeLetters(coparent, childIds[0]!, '2099-03-02', '2099-03-15')).toBe('ABBBAAABBAABBB')
})

test('a night of the pattern editor is a full touch target on a screen 320 points wide', async ({ openApp }) => {
  const page = await openApp((await createFamily()).owner, { viewport: { width: 320, height: 568 } })

  await pressButton(page, /Set the home schedule/)

  expect((await findButton(page, /^Week 1, Monday/).boundingBox())!.width).toBeGreaterThanOrEqual(44)
})

test("an item packed offline appears packed on the other parent's phone", async ({ openApp }) => {
  const family = await createFamily()
  await agreePattern(family, 'AAAABBB')
  await createRecord(family.owner, '/packing-items', { name: 'Rabbit' })
  const [ownerPage, coparentPage] = await Promise.all([openApp(family.owner), openApp(family.coparent)])
  await pressButton(ownerPage, 'Bag: 0 of 1 packed')

  await ownerPage.context().setOffline(true)
  await ownerPage.getByRole('checkbox', { name: 'Rabbit' }).click()
  await expect(findText(ownerPage, 'Pending')).toBeVisible()
  await ownerPage.context().setOffline(false)

  await expect(findText(coparentPage, 'Bag: 1 of 1 packed')).toBeVisible()
})
