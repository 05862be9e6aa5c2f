import { screen } from '@testing-library/react-native'

import { getCacheKey } from '@/sync/localData'
import { fillField, openTab, pressButton, waitUntilAbsent } from '@test/actions'
import type { FakeServices } from '@test/fakeServices'
import { renderApp, setOnline, waitUntilCached } from '@test/renderApp'
import { createOwner, createRecord, type TestUser } from '@test/testApi'

let owner: TestUser
let services: FakeServices
let validCache: string

function storeCache(json: string) {
  return services.cacheStorage.setItem(getCacheKey(owner.userId), json)
}

// The app launches offline with one queued write, and with a cache that the first screen cannot render.
beforeEach(async () => {
  jest.spyOn(console, 'error').mockImplementation()
  owner = await createOwner()
  await createRecord(owner, '/children', { name: 'Mia' })
  services = await renderApp({ signedInAs: owner })
  await waitUntilCached(services, '"/children"')
  await setOnline(services, false)
  await openTab('Family')
  await pressButton('Add a child')
  await fillField('Name', 'Leo')
  await pressButton('Save')
  await waitUntilAbsent('Save')
  await screen.unmount()
  validCache = (await services.cacheStorage.getItem(getCacheKey(owner.userId)))!
  await storeCache(validCache.replace('"members":[', '"members":[null,'))
  await renderApp({ services })
  await screen.findByText('Something went wrong')
})

afterEach(() => jest.mocked(console.error).mockRestore())

it('keeps the cache on a retry, so the app opens offline', async () => {
  await storeCache(validCache)

  await pressButton('Back to the start')

  await openTab('Family')
  expect(await screen.findByRole('button', { name: /Mia/ })).toBeOnTheScreen()
})

it('offers to delete the cache if the error recurs, and keeps the queue', async () => {
  await pressButton('Back to the start')

  await pressButton('Download everything again')

  await setOnline(services, true)
  await openTab('Family')
  expect(await screen.findByRole('button', { name: /Leo/ })).toBeOnTheScreen()
})
