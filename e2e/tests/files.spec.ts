import { createPdfContent, JPEG_CONTENT, uploadFile } from '../../mobile/test/sampleFiles'
import { addCoparent, createOwner, createRecord, listItems } from '../../mobile/test/testApi'
import { fillField, findButton, findText, openTab, pressButton } from '../support/actions'
import { chooseFiles } from '../support/files'
import { expect, test } from '../support/fixtures'

test('acceptance check 10: an update with a photo is pending offline and then syncs', async ({ openApp }) => {
  const owner = await createOwner()
  await createRecord(owner, '/children', { name: 'Mia' })
  const coparentPage = await openApp(await addCoparent(owner))
  await pressButton(coparentPage, 'Timeline')
  const page = await openApp(owner)
  await pressButton(page, 'Timeline')
  await page.context().setOffline(true)

  await pressButton(page, 'Add an update')
  await fillField(page, 'Update', 'Lost a tooth')
  await pressButton(page, 'Add a photo')
  await chooseFiles(page, 'Choose from your photos', { 'tooth.jpg': JPEG_CONTENT })
  await findButton(page, 'Remove photo 1').waitFor()
  await pressButton(page, 'Save')
  await expect(findText(page, 'Pending')).toBeVisible()
  expect(await listItems(owner, '/timeline-entries')).toEqual([])

  await page.context().setOffline(false)
  await expect(findText(page, 'Pending')).toBeHidden()
  await expect(findText(coparentPage, 'Lost a tooth')).toBeVisible()
  await expect(findButton(coparentPage, 'Photo').locator('img')).toHaveJSProperty('naturalWidth', 8)
})

test('acceptance check 11: a 25 MB PDF is refused with a size message', async ({ openApp }) => {
  const page = await openApp(await createOwner())
  await openTab(page, 'Family')
  await pressButton(page, /^Documents/)
  await pressButton(page, 'Add a document')

  await pressButton(page, 'Add a PDF or photo')
  await chooseFiles(page, 'Choose a file', { 'scan.pdf': createPdfContent(25 * 1024 * 1024) })

  await expect(findText(page, 'This file is larger than 20 MB. Please choose a smaller one.')).toBeVisible()
})

test('a document that was opened once is shared offline under its title', async ({ openApp }) => {
  const owner = await createOwner()
  await createRecord(owner, '/documents', { title: 'Term dates', fileUrl: await uploadFile(owner, createPdfContent()) })
  const page = await openApp(owner)
  await openTab(page, 'Family')
  await pressButton(page, /^Documents/)
  await pressButton(page, /^Term dates/)
  await page.getByTitle('Term dates').waitFor()
  await pressButton(page, 'Back')
  await page.context().setOffline(true)

  await pressButton(page, /^Term dates/)
  const download = page.waitForEvent('download', (event) => event.suggestedFilename() === 'Term dates.pdf')
  await pressButton(page, 'Share')

  expect(await (await download).failure()).toBeNull()
})

test('the viewer opens at the chosen photo and moves to the next', async ({ openApp }) => {
  const owner = await createOwner()
  const child = await createRecord(owner, '/children', { name: 'Mia' })
  const photoUrls = [await uploadFile(owner), await uploadFile(owner), await uploadFile(owner)]
  await createRecord(owner, '/timeline-entries', { childId: child.id, photoUrls })
  const page = await openApp(owner)
  await pressButton(page, 'Timeline')

  await pressButton(page, 'Photo 2 of 3')
  // The thumbnail stays in the document while the full photo fades in.
  await expect(page.getByAltText('Photo 2 of 3').last()).toBeInViewport({ ratio: 0.9 })
  await pressButton(page, 'Next photo')

  await expect(page.getByRole('heading', { name: 'Photo 3 of 3' })).toBeVisible()
})
