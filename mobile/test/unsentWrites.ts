import { fillField, openTab, pressButton, waitUntilAbsent } from './actions'
import { renderApp, setOnline } from './renderApp'
import type { TestUser } from './testApi'

/** Launches the app for the owner of a family without children, adds one offline, and opens Account. */
export async function openAccountWithUnsentWrite(owner: TestUser) {
  const services = await renderApp({ signedInAs: owner })
  await pressButton('Add your first child')
  await setOnline(services, false)
  await fillField('Name', 'Mia')
  await pressButton('Save')
  await waitUntilAbsent('Save')
  await openTab('Family')
  await pressButton('Account')
}
