import { setTimeout as sleep } from 'node:timers/promises'

import { screen, waitFor } from '@testing-library/react-native'
import { AppState } from 'react-native'

import { openTab, setAppState } from '@test/actions'
import { createFakeServices, type FakeServices } from '@test/fakeServices'
import { FakeSocketServer } from '@test/fakeSocketServer'
import { startFaultProxy } from '@test/faultProxy'
import { renderApp, setOnline, waitUntilCached } from '@test/renderApp'
import { addCoparent, createOwner, createRecord, type TestUser } from '@test/testApi'

const IDLE_PERIOD_MS = 1000
/** These are also fetched before a membership starts. */
const ACCOUNT_URLS = ['/family', '/me']

let owner: TestUser
let services: FakeServices
let socketServer: FakeSocketServer
let proxy: Awaited<ReturnType<typeof startFaultProxy>>
let requestedUrls: string[]

/** Returns the URLs of the GET requests since the last call, once a refresh has started and no further request arrives. */
async function collectRequests() {
  await waitFor(() => expect(requestedUrls).toContain('/activity'))
  let requestCount
  do {
    requestCount = requestedUrls.length
    await sleep(IDLE_PERIOD_MS)
  } while (requestedUrls.length > requestCount)
  return requestedUrls.splice(0)
}

function listRepeatedUrls(urls: string[]) {
  return [...new Set(urls.filter((url, index) => urls.indexOf(url) !== index))].filter(
    (url) => !ACCOUNT_URLS.includes(url)
  )
}

beforeEach(async () => {
  jest.mocked(AppState.addEventListener).mockClear()
  owner = await createOwner()
  await addCoparent(owner)
  await createRecord(owner, '/children', { name: 'Mia' })
  requestedUrls = []
  socketServer = new FakeSocketServer()
  proxy = await startFaultProxy(({ method, url }) => {
    if (method === 'GET') requestedUrls.push(url!)
    return undefined
  })
  services = { ...createFakeServices(), apiBaseUrl: proxy.url, openSocket: socketServer.openSocket }
  await renderApp({ signedInAs: owner, services })
  await collectRequests()
})

afterEach(() => proxy.close())

it('fetches each module once at a warm launch', async () => {
  await screen.unmount()

  await renderApp({ services })

  expect(listRepeatedUrls(await collectRequests())).toEqual([])
})

it('fetches each module once after a reconnect', async () => {
  await setOnline(services, false)

  await setOnline(services, true)

  expect(listRepeatedUrls(await collectRequests())).toEqual([])
})

it('fetches each module once after the socket reconnects', async () => {
  socketServer.dropConnection()

  expect(listRepeatedUrls(await collectRequests())).toEqual([])
})

it('shares one fetch between changes that are reported milliseconds apart', async () => {
  socketServer.sendFrame({ type: 'change', area: 'children' })
  await sleep(5)
  socketServer.sendFrame({ type: 'change', area: 'children' })

  expect(listRepeatedUrls(await collectRequests())).toEqual([])
})

it('refreshes on return to the foreground while the socket stays open', async () => {
  await createRecord(owner, '/children', { name: 'Leo' })

  await setAppState('active')

  await waitUntilCached(services, '"Leo"')
})

describe('while the socket cannot connect', () => {
  beforeEach(async () => {
    socketServer.mode = 'refusing'
    await screen.unmount()
    await createRecord(owner, '/children', { name: 'Leo' })
    await renderApp({ services })
    await openTab('Family')
  })

  it('refreshes at launch', async () => {
    expect(await screen.findByRole('button', { name: /Leo/ })).toBeOnTheScreen()
  })

  it('fetches the changes since that refresh once the socket connects', async () => {
    await collectRequests()
    await createRecord(owner, '/children', { name: 'Ada' })

    socketServer.mode = 'responsive'

    expect(await screen.findByRole('button', { name: /Ada/ })).toBeOnTheScreen()
  })
})
