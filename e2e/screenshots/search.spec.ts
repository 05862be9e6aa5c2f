import { signInDemoUser } from '../../mobile/test/testApi'
import { fillField, findButton, findText, pressButton } from '../support/actions'
import { test } from '../support/fixtures'
import { captureLoadingAndError } from '../support/queryStates'
import { captureScreen } from '../support/screenshots'

const FIELD_LABEL = 'Search your family'

test('search with results, without any, and offline', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('alex'))
  await pressButton(page, 'Search')
  await captureScreen(page, 'search-prompt')
  await fillField(page, FIELD_LABEL, 'term')
  await findText(page, /^Message from/).waitFor()
  await captureScreen(page, 'search', { isMainScreen: true })
  await fillField(page, FIELD_LABEL, 'xylophone')
  await findText(page, 'Nothing found').waitFor()
  await captureScreen(page, 'search-empty')
  await page.context().setOffline(true)
  await fillField(page, FIELD_LABEL, 'dentist')
  await findButton(page, 'Try again').waitFor()
  await captureScreen(page, 'search-offline')
})

test('search that is loading, then fails', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('june'))
  await captureLoadingAndError(page, 'search', {
    url: /\/search/,
    async openScreen() {
      await pressButton(page, 'Search')
      await fillField(page, FIELD_LABEL, 'term')
      await page.getByRole('progressbar').last().waitFor()
    },
  })
})
