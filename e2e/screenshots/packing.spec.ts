import { signInDemoUser } from '../../mobile/test/testApi'
import { pressButton } from '../support/actions'
import { test } from '../support/fixtures'
import { captureLoadingAndError } from '../support/queryStates'
import { captureScreen } from '../support/screenshots'

test('packing list', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('alex'))
  await pressButton(page, /^Bag: /)
  await captureScreen(page, 'packing-list', { isMainScreen: true })
  await page.context().setOffline(true)
  await page.getByRole('checkbox', { name: 'Rabbit' }).click()
  await captureScreen(page, 'packing-list-pending', { isMainScreen: true })
  await pressButton(page, 'Options for Rabbit')
  await pressButton(page, 'Edit')
  await captureScreen(page, 'packing-item-form')
})

test('packing list of a guardian', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('june'))
  await pressButton(page, /^Bag: /)
  await captureScreen(page, 'packing-list-view-only')
})

test('packing list loading, then failing to load', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('alex'))
  const openScreen = () => pressButton(page, /Packing list/)
  await captureLoadingAndError(page, 'packing-list', { url: /\/packing-items/, openScreen })
})
