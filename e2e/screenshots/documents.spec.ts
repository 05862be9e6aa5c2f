import type { Buffer } from 'node:buffer'

import type { Locator, Page } from '@playwright/test'

import { createPdfContent, uploadFile } from '../../mobile/test/sampleFiles'
import { addGuardian, createOwner, createRecord, signInDemoUser } from '../../mobile/test/testApi'
import { fillField, findButton, findText, pressButton } from '../support/actions'
import { createSixChildren, LONG_NAME, openModule } from '../support/familyModules'
import { chooseFiles, downloadDemoPhotos } from '../support/files'
import { expect, test } from '../support/fixtures'
import { captureLoadingAndError } from '../support/queryStates'
import { captureScreen } from '../support/screenshots'

const MAX_BLANK_SCREENSHOT_BYTES = 5000

/** Chromium's PDF viewer fires no event after painting, so this polls until the frame is no longer blank. */
async function waitForPdfPage(frame: Locator) {
  await expect.poll(async () => (await frame.screenshot()).length).toBeGreaterThan(MAX_BLANK_SCREENSHOT_BYTES)
}

async function attachFile(page: Page, name: string, content: Buffer) {
  await pressButton(page, 'Add a PDF or photo')
  await chooseFiles(page, 'Choose a file', { [name]: content })
}

test('list and viewers', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('alex'))
  await openModule(page, 'Documents')
  await captureScreen(page, 'documents', { isMainScreen: true })
  await pressButton(page, /^Asthma plan/)
  await captureScreen(page, 'document', { isMainScreen: true })
  await pressButton(page, 'Back')
  await pressButton(page, /^Allergy action plan/)
  await waitForPdfPage(page.getByTitle('Allergy action plan'))
  await captureScreen(page, 'document-pdf')
  await pressButton(page, 'Back')
  await page.context().setOffline(true)
  await pressButton(page, /^Term dates/)
  await captureScreen(page, 'document-not-downloaded')
  await pressButton(page, 'Back')
  await fillField(page, 'Search documents', 'passport')
  await captureScreen(page, 'documents-no-match')
})

test('first document, offline', async ({ openApp }) => {
  const owner = await createOwner()
  await createRecord(owner, '/children', { name: 'Mia' })
  const page = await openApp(owner)
  await openModule(page, 'Documents')
  await captureScreen(page, 'documents-empty')
  await page.context().setOffline(true)
  await pressButton(page, 'Add a document')
  await pressButton(page, 'Save')
  await captureScreen(page, 'document-form-invalid')
  await attachFile(page, 'scan.pdf', createPdfContent(25 * 1024 * 1024))
  await findText(page, "That couldn't be added").waitFor()
  await captureScreen(page, 'document-too-large')
  await pressButton(page, 'Close')
  await attachFile(page, 'School_trip.pdf', createPdfContent(240_000))
  await findButton(page, 'Remove file').waitFor()
  await captureScreen(page, 'document-form', { isMainScreen: true })
  await pressButton(page, 'Save')
  await captureScreen(page, 'documents-pending')
})

test('upload progress', async ({ openApp }) => {
  const page = await openApp(await createOwner())
  await openModule(page, 'Documents')
  await pressButton(page, 'Add a document')
  await attachFile(page, 'School report.pdf', createPdfContent(8_000_000))
  await findButton(page, 'Remove file').waitFor()
  const session = await page.context().newCDPSession(page)
  const conditions = { offline: false, latency: 0, downloadThroughput: -1, uploadThroughput: 400_000 }
  await session.send('Network.emulateNetworkConditions', conditions)
  await pressButton(page, 'Save')
  await page.getByRole('progressbar', { name: 'Uploading' }).waitFor()
  await captureScreen(page, 'documents-uploading')
})

test('loading and error', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('alex'))
  const openList = () => openModule(page, 'Documents')
  await captureLoadingAndError(page, 'documents', { url: /\/documents/, openScreen: openList })
  await captureLoadingAndError(page, 'document', {
    url: /\/files\//,
    openScreen: () => openList().then(() => pressButton(page, /^Term dates/)),
  })
})

test('extremes, view only', async ({ openApp }) => {
  const [photo] = await downloadDemoPhotos()
  const owner = await createOwner()
  const [childId] = await createSixChildren(owner)
  await createRecord(owner, '/documents', { childId, title: LONG_NAME, fileUrl: await uploadFile(owner, photo) })

  const page = await openApp(await addGuardian(owner, { documents: 'view' }))
  await openModule(page, 'Documents')
  await captureScreen(page, 'documents-extremes', { isMainScreen: true })
  await pressButton(page, /^Anastasia/)
  await captureScreen(page, 'document-extremes', { isMainScreen: true })
})
