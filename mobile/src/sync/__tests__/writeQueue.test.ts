import fc from 'fast-check'

import { applyWrites, buildQueuedRecord } from '../overlay'
import type { QueuedWrite, WriteRequest } from '../types'
import { WriteQueue } from '../WriteQueue'
import { WriteSender } from '../WriteSender'
import { ApiError, createNetworkError } from '@/api/errors'
import { createConnectivityStore } from '@/stores/connectivity'
import { createMemoryStorage } from '@test/fakeServices'

const ONE_HOUR_MS = 3_600_000

function buildRequest(recordId: string, overrides: Partial<WriteRequest> = {}): WriteRequest {
  return {
    channel: 'record',
    scope: 'children',
    recordType: 'child',
    recordId,
    action: 'create',
    referencedIds: [],
    method: 'POST',
    path: '/children',
    body: { id: recordId },
    label: recordId,
    ...overrides,
  }
}

function buildError(status: number, retryAfterSeconds?: number) {
  return new ApiError(status, { code: `status_${status}`, detail: '' }, retryAfterSeconds)
}

async function startQueue(sendWrite: (write: QueuedWrite) => Promise<unknown>, storage = createMemoryStorage()) {
  const queue = new WriteQueue({ storage, keyPrefix: 'queue/', userId: 'user' })
  await queue.load()
  const connectivity = createConnectivityStore()
  const stop = new WriteSender({ queue, connectivity, sendWrite, onSettled: () => {} }).start()
  return { queue, connectivity, stop }
}

/** Enqueues `requests` and lets an hour pass. Returns the queue. */
async function sendRequests(requests: WriteRequest[], sendWrite: (write: QueuedWrite) => Promise<unknown>) {
  const { queue } = await startQueue(sendWrite)
  await queue.enqueue(...requests)
  await jest.advanceTimersByTimeAsync(ONE_HOUR_MS)
  return queue
}

function listStatuses(queue: WriteQueue) {
  return queue.getWrites().map((write) => write.status)
}

async function refuseFirstWrite(write: QueuedWrite) {
  if (write.sequence === 1) throw buildError(422)
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.clearAllTimers())

describe('retries', () => {
  it.each([createNetworkError('timeout'), buildError(429), buildError(503)])('continue after %s', async (error) => {
    const sendWrite = jest.fn().mockRejectedValue(error)

    const queue = await sendRequests([buildRequest('a')], sendWrite)

    expect(sendWrite.mock.calls.length).toBeGreaterThan(100)
    expect(listStatuses(queue)).toEqual(['pending'])
  })

  it('end with the fifth 500', async () => {
    const sendWrite = jest.fn().mockRejectedValue(buildError(500))

    const queue = await sendRequests([buildRequest('a')], sendWrite)

    expect([sendWrite.mock.calls.length, listStatuses(queue)]).toEqual([5, ['failed']])
  })

  it('wait for Retry-After', async () => {
    const sendWrite = jest.fn().mockRejectedValue(buildError(429, 2400))

    await sendRequests([buildRequest('a')], sendWrite)

    expect(sendWrite).toHaveBeenCalledTimes(2)
  })

  it('pause after a 401 and keep the writes', async () => {
    const sendWrite = jest.fn().mockRejectedValue(buildError(401))

    const queue = await sendRequests([buildRequest('a'), buildRequest('b')], sendWrite)

    expect([sendWrite.mock.calls.length, listStatuses(queue)]).toEqual([1, ['pending', 'pending']])
  })
})

describe('a refused write', () => {
  const createWithDependents = [
    buildRequest('child'),
    buildRequest('event', { referencedIds: ['child'] }),
    buildRequest('event', { action: 'update' }),
    buildRequest('unrelated'),
  ]

  it('blocks only its dependents', async () => {
    const queue = await sendRequests(createWithDependents, refuseFirstWrite)

    expect(listStatuses(queue)).toEqual(['failed', 'pending', 'pending', 'acknowledged'])
  })

  it('is discarded with its dependents', async () => {
    const queue = await sendRequests(createWithDependents, refuseFirstWrite)

    await queue.discard(queue.getWrites()[0])

    expect(queue.getWrites().map((write) => write.recordId)).toEqual(['unrelated'])
  })

  it('does not block a later edit if it is an edit itself', async () => {
    const update = buildRequest('a', { action: 'update' })

    expect(listStatuses(await sendRequests([update, update], refuseFirstWrite))).toEqual(['failed', 'acknowledged'])
  })
})

it('sends other writes during a slow upload', async () => {
  const requests = [
    buildRequest('file', { channel: 'upload' }),
    buildRequest('entry', { referencedIds: ['file'] }),
    buildRequest('unrelated'),
  ]

  const queue = await sendRequests(requests, (write) =>
    write.channel === 'upload' ? new Promise(() => {}) : Promise.resolve()
  )

  expect(listStatuses(queue)).toEqual(['pending', 'pending', 'acknowledged'])
})

it('reads an entry in the stored format', async () => {
  const storage = createMemoryStorage()
  await storage.setItem(
    'queue/1',
    '{"id":"1","sequence":1,"userId":"user","queuedAt":"2027-01-10T12:00:00.000Z","status":"pending","serverErrorCount":0,"channel":"record","scope":"children","recordType":"child","recordId":"a","action":"create","referencedIds":[],"method":"POST","path":"/children","body":{"id":"a"},"label":"Mia"}'
  )

  const { queue } = await startQueue(async () => {}, storage)
  await jest.advanceTimersByTimeAsync(0)

  expect(listStatuses(queue)).toEqual(['acknowledged'])
})

describe('properties', () => {
  const recordIdArbitrary = fc.constantFrom('a', 'b', 'c')

  it('applies each write once and in order per record, whatever is lost or restarted', async () => {
    const steps = fc.array(fc.record({ recordId: recordIdArbitrary, isRestarted: fc.boolean() }), { maxLength: 15 })
    const faults = fc.array(fc.constantFrom('none', 'lostRequest', 'lostResponse'), { maxLength: 25 })

    const property = fc.asyncProperty(steps, faults, async (steps, [...remainingFaults]) => {
      const appliedWrites = new Map<string, QueuedWrite>()
      async function sendWrite(write: QueuedWrite) {
        const fault = remainingFaults.pop() ?? 'none'
        if (fault !== 'lostRequest' && !appliedWrites.has(write.id)) appliedWrites.set(write.id, write)
        if (fault !== 'none') throw createNetworkError(fault)
      }

      const storage = createMemoryStorage()
      let process = await startQueue(sendWrite, storage)
      for (const [index, { recordId, isRestarted }] of steps.entries()) {
        await process.queue.enqueue(buildRequest(recordId, { action: 'update', label: String(index) }))
        if (!isRestarted) continue
        process.stop()
        process = await startQueue(sendWrite, storage)
      }
      await jest.advanceTimersByTimeAsync(ONE_HOUR_MS)
      process.stop()

      const expectedWrites = steps.map(({ recordId }, index) => ({ recordId, label: String(index) }))
      const sortByRecord = (writes: { recordId: string }[]) =>
        writes.sort((a, b) => a.recordId.localeCompare(b.recordId))
      expect(sortByRecord([...appliedWrites.values()])).toMatchObject(sortByRecord(expectedWrites))
    })
    await fc.assert(property, { seed: 1, numRuns: 100 })
  })

  it('shows the same records however many acknowledged writes the cache already holds', () => {
    const edits = fc.array(
      fc.record({ recordId: recordIdArbitrary, action: fc.constantFrom('update', 'delete'), name: fc.string() })
    )
    const rules = { buildRecord: buildQueuedRecord<{ id: string }> }

    const property = fc.property(edits, fc.nat(), (edits, cachedCount) => {
      const writes = [
        ...['a', 'b', 'c'].map((recordId) => buildRequest(recordId)),
        ...edits.map(({ recordId, action, name }) => buildRequest(recordId, { action, body: { name } })),
      ].map((request) => ({ ...request, status: 'acknowledged' }) as QueuedWrite)
      const cachedRecords = applyWrites([], writes.slice(0, cachedCount % (writes.length + 1)), rules)

      expect(applyWrites(cachedRecords, writes, rules)).toEqual(applyWrites([], writes, rules))
    })
    fc.assert(property, { seed: 1, numRuns: 200 })
  })
})
