import { uploadFile } from '../../mobile/test/sampleFiles'
import {
  addCoparent,
  addGuardian,
  createOwner,
  createRecord,
  patchRecord,
  signInDemoUser,
} from '../../mobile/test/testApi'
import { fillField, findText, openTab, pressButton } from '../support/actions'
import { createSixChildren, LONG_NAME } from '../support/familyModules'
import { downloadDemoPhotos } from '../support/files'
import { test } from '../support/fixtures'
import { captureLoadingAndError } from '../support/queryStates'
import { captureScreen } from '../support/screenshots'

test('family and child profile', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('alex'))
  await openTab(page, 'Family')
  await captureScreen(page, 'family', { isMainScreen: true })
  await pressButton(page, /^Mia/)
  await captureScreen(page, 'child-profile', { isMainScreen: true })
  await findText(page, 'Notes').hover()
  await page.mouse.wheel(0, 450)
  await captureScreen(page, 'child-profile-links', { isMainScreen: true })
  await pressButton(page, 'Edit profile')
  await captureScreen(page, 'child-form', { isMainScreen: true })
  await fillField(page, 'Name', '')
  await pressButton(page, 'Save')
  await captureScreen(page, 'child-form-invalid')
  await pressButton(page, 'Cancel')
  await captureScreen(page, 'child-form-discard')
})

test('new family', async ({ openApp }) => {
  const page = await openApp(await createOwner())
  await findText(page, 'Welcome, Alex').waitFor()
  await captureScreen(page, 'today-first-run', { isMainScreen: true })
  await openTab(page, 'Family')
  await captureScreen(page, 'family-empty')
  await pressButton(page, 'Account')
  await pressButton(page, 'Not sent')
  await captureScreen(page, 'not-sent-empty')
})

test('offline edit that conflicts', async ({ openApp }) => {
  const owner = await createOwner()
  const coparent = await addCoparent(owner)
  const child = await createRecord(owner, '/children', { name: 'Mia' })
  const page = await openApp(owner)
  await openTab(page, 'Family')
  await pressButton(page, /^Mia/)
  await page.context().setOffline(true)
  await pressButton(page, 'Edit profile')
  await fillField(page, 'School', 'Oakfield Primary')
  await pressButton(page, 'Save')
  await captureScreen(page, 'child-profile-pending')

  await patchRecord(coparent, `/children/${child.id}`, { school: 'Hillside Juniors' })
  await page.context().setOffline(false)
  await pressButton(page, "1 change wasn't sent")
  await captureScreen(page, 'not-sent', { isMainScreen: true })
})

test('loading and error', async ({ openApp }) => {
  const owner = await createOwner()
  const coparent = await addCoparent(owner)
  const child = await createRecord(owner, '/children', { name: 'Mia' })
  await patchRecord(coparent, `/children/${child.id}`, { allergies: 'Peanuts' })
  const page = await openApp(owner)
  const url = /\/children(\?|$)/
  await captureLoadingAndError(page, 'family', { url, openScreen: () => openTab(page, 'Family') })
  await captureLoadingAndError(page, 'child-profile', {
    url,
    async openScreen() {
      await pressButton(page, /^Notifications/)
      await pressButton(page, /Mia/)
    },
  })
})

test('extremes, view only', async ({ openApp }) => {
  const [, photo] = await downloadDemoPhotos()
  const owner = await createOwner()
  await createSixChildren(owner, {
    photoUrl: await uploadFile(owner, photo),
    birthDate: '2019-03-14',
    school: LONG_NAME,
    allergies: 'Peanuts and sesame: use the pen in her bag, then call 999.\nPenicillin: causes a rash.',
    medication: 'Blue inhaler, two puffs before sport.\nAntihistamine, 5 ml at bedtime from April to August.',
  })

  const page = await openApp(await addGuardian(owner))
  await openTab(page, 'Family')
  await captureScreen(page, 'family-extremes', { isMainScreen: true })
  await pressButton(page, /^Anastasia/)
  await captureScreen(page, 'child-profile-extremes', { isMainScreen: true })
})
