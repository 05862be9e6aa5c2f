import { PING_INTERVAL_MS, RESPONSE_TIMEOUT_MS, SocketClient } from '../SocketClient'
import { FakeSocketServer } from '@test/fakeSocketServer'

let server: FakeSocketServer
let client: SocketClient

beforeEach(() => {
  jest.useFakeTimers()
  server = new FakeSocketServer()
  const options = { apiBaseUrl: 'https://api.example.com', token: 'secret', membershipId: 'membership' }
  client = new SocketClient({ ...options, openSocket: server.openSocket })
})

afterEach(() => {
  client.disconnect()
  jest.useRealTimers()
  jest.restoreAllMocks()
})

async function connectClient() {
  client.connect()
  await jest.advanceTimersByTimeAsync(0)
}

it('sends the token in the first frame and not in the URL', async () => {
  await connectClient()

  expect(server.urls).toEqual(['wss://api.example.com/ws'])
  expect(server.receivedFrames).toEqual([{ type: 'auth', token: 'secret', membershipId: 'membership' }])
})

it('keeps a connection that answers pings', async () => {
  await connectClient()

  await jest.advanceTimersByTimeAsync(10 * PING_INTERVAL_MS)

  expect([server.urls.length, client.isReady]).toEqual([1, true])
})

it('replaces a connection that stops answering', async () => {
  await connectClient()
  server.mode = 'silent'

  await jest.advanceTimersByTimeAsync(PING_INTERVAL_MS + RESPONSE_TIMEOUT_MS + 1000)

  expect(server.urls).toHaveLength(2)
})

it('doubles the delay between failed attempts', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1)
  server.mode = 'refusing'
  await connectClient()

  await jest.advanceTimersByTimeAsync(1000 + 2000 + 4000 + 7999)

  expect(server.urls).toHaveLength(4)
})

it('rejects a send without an acknowledgement, although other frames arrive', async () => {
  await connectClient()
  const outcome = client.sendMessage({ id: 'message', threadId: 'thread', text: 'Hello' }).catch((error) => error.code)

  server.sendFrame({ type: 'change', area: 'calendar' })
  await jest.advanceTimersByTimeAsync(RESPONSE_TIMEOUT_MS)

  expect(await outcome).toBe('network_error')
})

describe('a frame for each connection', () => {
  const joinFrame = { type: 'join', threadId: 'thread' } as const
  const listJoinFrames = () => server.receivedFrames.filter((frame) => frame.type === 'join')

  async function reconnect() {
    server.dropConnection()
    await jest.advanceTimersByTimeAsync(RESPONSE_TIMEOUT_MS)
  }

  it('waits until the socket is ready', async () => {
    client.sendOnEachConnection(joinFrame)

    await connectClient()

    expect(server.receivedFrames.map((frame) => frame.type)).toEqual(['auth', 'join', 'ping'])
  })

  it('keeps the connection although the server does not answer it', async () => {
    await connectClient()

    client.sendOnEachConnection(joinFrame)
    await jest.advanceTimersByTimeAsync(2 * RESPONSE_TIMEOUT_MS)

    expect(server.urls).toHaveLength(1)
  })

  it('is sent again after a reconnect', async () => {
    await connectClient()
    client.sendOnEachConnection(joinFrame)

    await reconnect()

    expect(listJoinFrames()).toEqual([joinFrame, joinFrame])
  })

  it('is not sent again once stopped', async () => {
    await connectClient()
    const stop = client.sendOnEachConnection(joinFrame)

    stop()
    await reconnect()

    expect(listJoinFrames()).toEqual([joinFrame])
  })
})

it('stays closed after disconnect', async () => {
  await connectClient()

  client.disconnect()
  await jest.advanceTimersByTimeAsync(10 * PING_INTERVAL_MS)

  expect(server.isConnected).toBe(false)
})
