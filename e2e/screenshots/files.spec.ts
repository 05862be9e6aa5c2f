import type { Page } from '@playwright/test'

import { createPdfContent, uploadFile } from '../../mobile/test/sampleFiles'
import { addGuardian, createOwner, createRecord, signInDemoUser } from '../../mobile/test/testApi'
import { fillField, findButton, findText, openTab, pressButton } from '../support/actions'
import { chooseFiles, downloadDemoPhotos } from '../support/files'
import { test } from '../support/fixtures'
import { captureScreen } from '../support/screenshots'

const MODULES = ['Timeline', 'Documents', 'Contacts']
const LIST_URLS = /\/(timeline-entries|documents|contacts)(\?|$)/
const LONG_NAME = 'Anastasia-Wilhelmina Featherstonehaugh X'

async function openModule(page: Page, title: string) {
  await openTab(page, 'Family')
  await pressButton(page, new RegExp(`^${title}`))
}

async function captureModules(page: Page, state: string, options?: { isMainScreen: boolean }) {
  for (const title of MODULES) {
    await openModule(page, title)
    await captureScreen(page, `${title.toLowerCase()}-${state}`, options)
    await pressButton(page, 'Back')
  }
}

test('timeline', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('alex'))
  await findButton(page, /^Nature walk/).scrollIntoViewIfNeeded()
  await captureScreen(page, 'today-latest-updates')
  await pressButton(page, /^Nature walk/)
  await captureScreen(page, 'timeline-entry')
  await pressButton(page, 'Back')
  await openModule(page, 'Timeline')
  await findButton(page, 'Photo 2 of 2').locator('img').waitFor()
  await captureScreen(page, 'timeline', { isMainScreen: true })
  await pressButton(page, 'Photo 2 of 2')
  await captureScreen(page, 'photo-viewer')
})

test('documents', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('alex'))
  await openModule(page, 'Documents')
  await captureScreen(page, 'documents', { isMainScreen: true })
  await pressButton(page, /^Asthma plan/)
  await captureScreen(page, 'document', { isMainScreen: true })
  await pressButton(page, 'Back')
  await page.context().setOffline(true)
  await pressButton(page, /^Term dates/)
  await captureScreen(page, 'document-not-downloaded')
  await pressButton(page, 'Back')
  await pressButton(page, 'Add a document')
  await pressButton(page, 'Add a PDF or photo')
  await chooseFiles(page, 'Choose a file', { 'scan.pdf': createPdfContent(25 * 1024 * 1024) })
  await findText(page, "That couldn't be added").waitFor()
  await captureScreen(page, 'document-too-large')
  await pressButton(page, 'Close')
  await pressButton(page, 'Add a PDF or photo')
  await chooseFiles(page, 'Choose a file', { 'School_trip.pdf': createPdfContent(240_000) })
  await findButton(page, 'Remove file').waitFor()
  await findButton(page, 'Save').scrollIntoViewIfNeeded()
  await captureScreen(page, 'document-form', { isMainScreen: true })
  await pressButton(page, 'Save')
  await captureScreen(page, 'documents-pending')
})

test('contacts', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('alex'))
  await openModule(page, 'Contacts')
  await captureScreen(page, 'contacts', { isMainScreen: true })
  await pressButton(page, /^Oakfield/)
  await captureScreen(page, 'contact', { isMainScreen: true })
  await pressButton(page, 'Back')
  await page.context().setOffline(true)
  await pressButton(page, 'Add a contact')
  await pressButton(page, 'Choose from your contacts')
  await fillField(page, 'Name', 'Priya Nair')
  await captureScreen(page, 'contact-import', { isMainScreen: true })
  await page.evaluate(() => localStorage.setItem('deniedPermissions', 'contacts'))
  await pressButton(page, 'Choose from your contacts')
  await captureScreen(page, 'contacts-denied')
  await pressButton(page, 'Type the details instead')
  await pressButton(page, 'Save')
  await captureScreen(page, 'contacts-pending')
})

test('photo upload', async ({ openApp }) => {
  const [first, second, third] = await downloadDemoPhotos()
  const owner = await createOwner()
  await createRecord(owner, '/children', { name: 'Mia' })
  const page = await openApp(owner)
  await captureModules(page, 'empty')
  await openModule(page, 'Timeline')
  await page.context().setOffline(true)
  await pressButton(page, 'Add an update')
  await fillField(page, 'Update', 'A day at the beach.')
  await pressButton(page, 'Add a photo')
  await chooseFiles(page, 'Choose from your photos', { 'a.jpg': first, 'b.jpg': second, 'c.jpg': third })
  await findButton(page, 'Remove photo 3').waitFor()
  await captureScreen(page, 'timeline-form', { isMainScreen: true })
  await page.evaluate(() => localStorage.setItem('deniedPermissions', 'camera'))
  await pressButton(page, 'Add a photo')
  await pressButton(page, 'Take a photo')
  await findButton(page, 'Open Settings').waitFor()
  await captureScreen(page, 'camera-denied')
  await pressButton(page, 'Carry on without it')
  await pressButton(page, 'Save')
  await captureScreen(page, 'timeline-pending')

  const json = { code: 'unsupported_file_type', detail: '' }
  await page.route('**/files', (route) => route.fulfill({ status: 415, json }), { times: 1 })
  await page.context().setOffline(false)
  await findButton(page, 'Retry upload').waitFor()
  await captureScreen(page, 'timeline-upload-failed')
})

test('upload progress', async ({ openApp }) => {
  const page = await openApp(await createOwner())
  await openModule(page, 'Documents')
  await pressButton(page, 'Add a document')
  await pressButton(page, 'Add a PDF or photo')
  await chooseFiles(page, 'Choose a file', { 'School report.pdf': createPdfContent(8_000_000) })
  await findButton(page, 'Remove file').waitFor()
  const session = await page.context().newCDPSession(page)
  const conditions = { offline: false, latency: 0, downloadThroughput: -1, uploadThroughput: 400_000 }
  await session.send('Network.emulateNetworkConditions', conditions)
  await pressButton(page, 'Save')
  await page.getByRole('progressbar', { name: 'Uploading' }).waitFor()
  await captureScreen(page, 'documents-uploading')
})

test('loading and error', async ({ openApp }) => {
  const owner = await createOwner()
  await createRecord(owner, '/children', { name: 'Mia' })
  const page = await openApp()
  await page.evaluate((session) => localStorage.setItem('session', JSON.stringify(session)), {
    token: owner.token,
    userId: owner.userId,
  })
  await page.route(LIST_URLS, (route) => route.fulfill({ status: 500, json: { code: 'unexpected', detail: '' } }))
  await page.reload()
  await captureModules(page, 'error')
  await page.route(LIST_URLS, () => {})
  await page.reload()
  await captureModules(page, 'loading')
})

test('extremes, view only', async ({ openApp }) => {
  const photos = await downloadDemoPhotos()
  const owner = await createOwner()
  const children = [
    await createRecord(owner, '/children', { name: LONG_NAME, photoUrl: await uploadFile(owner, photos[1]) }),
  ]
  for (const name of ['Ben', 'Cleo', 'Dev', 'Eve', 'Finn'])
    children.push(await createRecord(owner, '/children', { name }))
  const childId = children[0].id
  const photoUrls = await Promise.all(photos.slice(0, 4).map((photo) => uploadFile(owner, photo)))
  await createRecord(owner, '/timeline-entries', {
    childId,
    category: 'milestone',
    body: LONG_NAME.repeat(2),
    photoUrls,
  })
  await createRecord(owner, '/documents', {
    childId,
    title: LONG_NAME,
    fileUrl: await uploadFile(owner, createPdfContent()),
  })
  const childIds = children.map((child) => child.id)
  await createRecord(owner, '/contacts', { name: LONG_NAME, role: LONG_NAME, phone: '020 7946 0321', childIds })

  const page = await openApp(await addGuardian(owner, { documents: 'view', contacts: 'view' }))
  await captureModules(page, 'extremes', { isMainScreen: true })
  await pressButton(page, /^Anastasia/)
  await captureScreen(page, 'child-profile-photo')
})
