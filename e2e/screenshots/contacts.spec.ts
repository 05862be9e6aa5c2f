import { addGuardian, createOwner, createRecord, signInDemoUser } from '../../mobile/test/testApi'
import { fillField, pressButton } from '../support/actions'
import { createSixChildren, LONG_NAME, openModule, openSearchResult } from '../support/familyModules'
import { test } from '../support/fixtures'
import { captureLoadingAndError } from '../support/queryStates'
import { captureScreen } from '../support/screenshots'

test('list, contact and import', async ({ openApp }) => {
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

test('first contact', async ({ openApp }) => {
  const page = await openApp(await createOwner())
  await openModule(page, 'Contacts')
  await captureScreen(page, 'contacts-empty')
  await pressButton(page, 'Add a contact')
  await fillField(page, 'Email', 'surgery@')
  await pressButton(page, 'Save')
  await captureScreen(page, 'contact-form-invalid')
})

test('loading and error', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('alex'))
  const url = /\/contacts(\?|$)/
  await captureLoadingAndError(page, 'contacts', { url, openScreen: () => openModule(page, 'Contacts') })
  await captureLoadingAndError(page, 'contact', { url, openScreen: () => openSearchResult(page, 'Hannah Cole') })
})

test('extremes, view only', async ({ openApp }) => {
  const owner = await createOwner()
  await createRecord(owner, '/contacts', {
    name: LONG_NAME,
    role: LONG_NAME,
    phone: '020 7946 0321',
    email: 'anastasia.featherstonehaugh@riverside-surgery.example.com',
    childIds: await createSixChildren(owner),
  })

  const page = await openApp(await addGuardian(owner, { contacts: 'view' }))
  await openModule(page, 'Contacts')
  await captureScreen(page, 'contacts-extremes', { isMainScreen: true })
  await pressButton(page, /^Anastasia/)
  await captureScreen(page, 'contact-extremes', { isMainScreen: true })
})
