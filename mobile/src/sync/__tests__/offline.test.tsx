import { screen, waitFor } from '@testing-library/react-native'

import { fillField, openTab, pressButton, waitUntilAbsent } from '@test/actions'
import { createFakeServices, type FakeServices } from '@test/fakeServices'
import { startFaultProxy, type Fault } from '@test/faultProxy'
import { renderApp, restartApp, setOnline, waitUntilCached, waitUntilSynced } from '@test/renderApp'
import { addCoparent, createOwner, createRecord, listItems, type TestUser } from '@test/testApi'

let owner: TestUser
let proxy: Awaited<ReturnType<typeof startFaultProxy>> | undefined

beforeEach(async () => {
  owner = await createOwner()
  await createRecord(owner, '/children', { name: 'Mia' })
})

afterEach(() => proxy?.close())

async function addChild(name: string) {
  await openTab('Family')
  await pressButton('Add a child')
  await fillField('Name', name)
  await pressButton('Save')
  await waitUntilAbsent('Save')
}

async function listChildNames(user = owner) {
  return (await listItems(user, '/children')).map((child: { name: string }) => child.name)
}

async function renderOffline(user = owner) {
  const services = await renderApp({ signedInAs: user })
  await waitUntilCached(services, 'primaryHome')
  await setOnline(services, false)
  return services
}

async function renderWithFaultOnFirstWrite(fault: Fault) {
  const remainingFaults = [fault]
  proxy = await startFaultProxy((request) => (request.method === 'POST' ? remainingFaults.pop() : undefined))
  return renderApp({ signedInAs: owner, services: { ...createFakeServices(), apiBaseUrl: proxy.url } })
}

function readAllStorage({ cacheStorage, keyValueStorage }: FakeServices) {
  return [...cacheStorage.entries.values(), ...keyValueStorage.entries.values()].join()
}

it('opens a screen that was never visited after an offline launch', async () => {
  await restartApp(await renderOffline())

  await openTab('Family')

  expect(await screen.findByRole('button', { name: /Mia/ })).toBeOnTheScreen()
  expect(screen.getAllByText("You're offline. Changes will send later.")).not.toHaveLength(0)
})

it('marks a write as pending across a restart', async () => {
  const services = await renderOffline()
  await addChild('Leo')

  await restartApp(services)
  await openTab('Family')

  expect(await screen.findByRole('button', { name: /Leo.*Pending/ })).toBeOnTheScreen()
})

it('delivers two writes in order after an offline restart', async () => {
  const services = await renderOffline()
  await addChild('Leo')
  await addChild('Ada')
  await restartApp(services)

  await setOnline(services, true)
  await waitUntilSynced(services)

  expect(await listChildNames()).toEqual(['Mia', 'Leo', 'Ada'])
})

it('leaves nothing of a record that is created, edited and deleted offline', async () => {
  const services = await renderOffline()
  await addChild('Leo')
  await pressButton(/Leo/)
  await pressButton('Edit profile')
  await fillField('School', 'Oakfield')
  await pressButton('Save')
  await waitUntilAbsent('Save')
  await pressButton('Delete profile')
  await pressButton('Delete')
  await waitUntilAbsent('Oakfield')

  await setOnline(services, true)
  await waitUntilSynced(services)

  expect(await listChildNames()).toEqual(['Mia'])
})

it('stores one record if the response is lost', async () => {
  const services = await renderWithFaultOnFirstWrite('lostResponse')

  await addChild('Leo')
  await waitUntilSynced(services)

  expect(await listChildNames()).toEqual(['Mia', 'Leo'])
})

it('stores one record if the app is killed during the send', async () => {
  const services = await renderWithFaultOnFirstWrite('withheldResponse')
  await addChild('Leo')
  await waitFor(async () => expect(await listChildNames()).toContain('Leo'))

  await restartApp(services)
  await waitUntilSynced(services)

  expect(await listChildNames()).toEqual(['Mia', 'Leo'])
})

it('keeps queued writes but not the cache when the token is revoked', async () => {
  const services = await renderOffline()
  await addChild('Leo')
  await owner.api.post('/auth/sign-out')

  await setOnline(services, true)

  await waitFor(() => expect(services.cacheStorage.entries.size).toBe(0))
  expect(readAllStorage(services)).toContain('Leo')
})

it("deletes a removed member's cached records and queued writes", async () => {
  const coparent = await addCoparent(owner)
  const services = await renderOffline(coparent)
  await addChild('Leo')
  await owner.api.delete(`/members/${coparent.userId}`)

  await setOnline(services, true)

  await waitFor(() => expect(readAllStorage(services)).not.toMatch(/\b(Mia|Leo)\b/))
})
