import { createOwner, createRecord, listItems } from '../../mobile/test/testApi'
import { fillField, findText, openTab, pressButton } from '../support/actions'
import { expect, test } from '../support/fixtures'

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test(`a date keeps its day in ${timezoneId}`, async ({ openApp }) => {
    const owner = await createOwner()
    await createRecord(owner, '/children', { name: 'Mia', birthDate: '2019-03-01' })
    const page = await openApp(owner, { timezoneId })

    await openTab(page, 'Family')
    await pressButton(page, /^Mia/)

    await expect(findText(page, /· 1 March 2019$/)).toBeVisible()
  })
}

test('a child added offline arrives when the network returns', async ({ openApp }) => {
  const owner = await createOwner()
  const page = await openApp(owner)
  await pressButton(page, 'Add your first child')
  await page.context().setOffline(true)
  await fillField(page, 'Name', 'Mia')
  await pressButton(page, 'Save')
  await openTab(page, 'Family')
  await expect(findText(page, 'Pending')).toBeVisible()

  await page.context().setOffline(false)

  await expect.poll(() => listItems(owner, '/children')).toMatchObject([{ name: 'Mia' }])
})
