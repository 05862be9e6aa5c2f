import { uploadFile } from '../../mobile/test/sampleFiles'
import { addGuardian, createOwner, createRecord, signInDemoUser } from '../../mobile/test/testApi'
import { fillField, findButton, pressButton } from '../support/actions'
import { createSixChildren, LONG_NAME, openModule, openSearchResult } from '../support/familyModules'
import { chooseFiles, downloadDemoPhotos } from '../support/files'
import { test } from '../support/fixtures'
import { captureLoadingAndError } from '../support/queryStates'
import { captureScreen } from '../support/screenshots'

test('timeline, entry and photo', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('alex'))
  await pressButton(page, /^Nature walk/)
  await captureScreen(page, 'timeline-entry')
  await pressButton(page, 'Back')
  await openModule(page, 'Timeline')
  await findButton(page, 'Photo 2 of 2').locator('img').waitFor()
  await captureScreen(page, 'timeline', { isMainScreen: true })
  await pressButton(page, 'Photo 2 of 2')
  await captureScreen(page, 'photo-viewer')
})

test('first entry, offline', async ({ openApp }) => {
  const [first, second, third, fourth] = await downloadDemoPhotos()
  const owner = await createOwner()
  await createRecord(owner, '/children', { name: 'Mia' })
  const page = await openApp(owner)
  await openModule(page, 'Timeline')
  await captureScreen(page, 'timeline-empty')
  await page.context().setOffline(true)
  await pressButton(page, 'Add an update')
  await pressButton(page, 'Save')
  await captureScreen(page, 'timeline-form-invalid')
  await fillField(page, 'Update', 'A day at the beach.')
  await page.evaluate(() => localStorage.setItem('deniedPermissions', 'camera'))
  await pressButton(page, 'Add a photo')
  await pressButton(page, 'Take a photo')
  await findButton(page, 'Open Settings').waitFor()
  await captureScreen(page, 'camera-denied')
  await pressButton(page, 'Carry on without it')
  await pressButton(page, 'Add a photo')
  const photos = { 'a.jpg': first, 'b.jpg': second, 'c.jpg': third, 'd.jpg': fourth }
  await chooseFiles(page, 'Choose from your photos', photos)
  await findButton(page, 'Remove photo 4').waitFor()
  await captureScreen(page, 'timeline-form', { isMainScreen: true })
  await pressButton(page, 'Remove photo 4')
  await pressButton(page, 'Save')
  await captureScreen(page, 'timeline-pending')

  const json = { code: 'unsupported_file_type', detail: '' }
  await page.route('**/files', (route) => route.fulfill({ status: 415, json }), { times: 1 })
  await page.context().setOffline(false)
  await findButton(page, 'Retry upload').waitFor()
  await captureScreen(page, 'timeline-upload-failed')
})

test('loading and error', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('alex'))
  await captureLoadingAndError(page, 'photo-viewer', {
    url: /\/files\//,
    async openScreen() {
      await openModule(page, 'Timeline')
      await pressButton(page, 'Photo 2 of 2')
    },
  })
  const url = /\/timeline-entries/
  await captureLoadingAndError(page, 'timeline', { url, openScreen: () => openModule(page, 'Timeline') })
  await captureLoadingAndError(page, 'timeline-entry', { url, openScreen: () => openSearchResult(page, 'Nature walk') })
})

test('extremes, view only', async ({ openApp }) => {
  const photos = await downloadDemoPhotos()
  const owner = await createOwner()
  const [childId] = await createSixChildren(owner)
  const photoUrls = await Promise.all(photos.slice(0, 4).map((photo) => uploadFile(owner, photo)))
  const body = LONG_NAME.repeat(2)
  await createRecord(owner, '/timeline-entries', { childId, category: 'milestone', body, photoUrls })

  const page = await openApp(await addGuardian(owner))
  await openModule(page, 'Timeline')
  await captureScreen(page, 'timeline-extremes', { isMainScreen: true })
})
