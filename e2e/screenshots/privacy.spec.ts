import { addCoparent, createOwner, createUser, signInDemoUser } from '../../mobile/test/testApi'
import { fillField, findText, openTab, pressButton } from '../support/actions'
import { test } from '../support/fixtures'
import { captureLoadingAndError } from '../support/queryStates'
import { captureScreen } from '../support/screenshots'

test('export and account deletion', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('alex'))
  await openTab(page, 'Family')
  await pressButton(page, 'Account')
  await pressButton(page, 'Export your data')
  await captureScreen(page, 'export', { isMainScreen: true })
  await page.route('**/me/export', () => {})
  await pressButton(page, 'Export')
  await captureScreen(page, 'export-progress')
  await pressButton(page, 'Back')
  await pressButton(page, 'Delete account')
  await captureScreen(page, 'delete-account', { isMainScreen: true })
  await findText(page, 'Delete my account').scrollIntoViewIfNeeded()
  await captureScreen(page, 'delete-account-confirm')
})

test('family deletion and a stored copy', async ({ openApp }) => {
  const owner = await createOwner()
  const coparent = await addCoparent(owner)
  const page = await openApp(owner)
  await openTab(page, 'Family')
  await pressButton(page, 'Family settings')
  await pressButton(page, 'Delete family')
  await captureScreen(page, 'delete-family', { isMainScreen: true })
  await owner.api.delete('/family')
  await findText(page, 'Keep this family').waitFor()
  await captureScreen(page, 'delete-family-pending')

  const coparentPage = await openApp(coparent)
  await findText(coparentPage, 'Export your data').waitFor()
  await captureScreen(coparentPage, 'today-deletion-notice')
  await coparent.api.post('/family/leave')
  await findText(coparentPage, /^Your copy from/).waitFor()
  await captureScreen(coparentPage, 'start-stored-export', { isMainScreen: true })
})

test('an account without a family', async ({ openApp }) => {
  const password = 'correct horse battery'
  const page = await openApp(await createUser('Robin', password))
  await pressButton(page, 'Account')
  await pressButton(page, 'Export your data')
  await captureScreen(page, 'export-account')
  await page.context().setOffline(true)
  await pressButton(page, 'Export')
  await captureScreen(page, 'export-failed')
  await page.context().setOffline(false)
  await pressButton(page, 'Back')
  await pressButton(page, 'Delete account')
  await fillField(page, 'Current password', password)
  await pressButton(page, 'Delete my account')
  await pressButton(page, 'Request deletion')
  await findText(page, 'Keep my account').waitFor()
  await captureScreen(page, 'delete-account-pending', { isMainScreen: true })
  await pressButton(page, 'Back')
  await captureScreen(page, 'account-deletion-pending')
  await captureLoadingAndError(page, 'export', {
    url: /\/me\/stored-exports/,
    openScreen: () => pressButton(page, 'Account').then(() => pressButton(page, 'Export your data')),
  })
})
