import { readFile } from 'node:fs/promises'

import { addCoparent, createOwner, createRecord } from '../../mobile/test/testApi'
import { findText, openTab, pressButton } from '../support/actions'
import { expect, test } from '../support/fixtures'

test("one parent sees the other's deletion and restores the record", async ({ openApp }) => {
  const owner = await createOwner()
  await createRecord(owner, '/children', { name: 'Mia' })
  const [ownerPage, coparentPage] = [await openApp(owner), await openApp(await addCoparent(owner))]
  await openTab(coparentPage, 'Family')
  await pressButton(coparentPage, 'Activity')

  await openTab(ownerPage, 'Family')
  await pressButton(ownerPage, /^Mia/)
  await pressButton(ownerPage, 'Delete profile')
  await pressButton(ownerPage, 'Delete')
  await pressButton(coparentPage, /Alex deleted Mia's profile/)
  await pressButton(coparentPage, 'Restore Mia')

  await expect(findText(ownerPage, 'Mia')).toBeVisible()
})

test('a removed co-parent downloads their copy after the family is deleted', async ({ openApp }) => {
  const owner = await createOwner()
  const coparent = await addCoparent(owner)
  await owner.api.delete(`/members/${coparent.userId}`)
  await owner.api.delete('/family')
  const page = await openApp(coparent)

  const download = page.waitForEvent('download')
  await pressButton(page, /^Download/)

  expect(await readFile(await (await download).path(), 'latin1')).toContain('messages.html')
})
