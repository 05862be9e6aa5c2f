import { createRecordWriter } from '../recordWriter'
import type { QueuedWrite } from '../types'
import { WriteQueue } from '../WriteQueue'
import { WriteSender } from '../WriteSender'
import { ApiError } from '@/api/errors'
import { createConnectivityStore } from '@/stores/connectivity'
import { createMemoryStorage } from '@test/fakeServices'

const UPLOAD_DURATION_MS = 1000

/** Queues an entry with one photo, which the server refuses. `acceptedWrites` is in the order of arrival. */
async function queueEntryWithRefusedPhoto() {
  const queue = new WriteQueue({ storage: createMemoryStorage(), keyPrefix: 'queue/', userId: 'user' })
  const description = { scope: 'timeline', path: '/timeline', recordType: 'timeline_entry' } as const
  const writer = createRecordWriter<{ fileIds: string[] }>(queue, {
    ...description,
    getLabel: () => 'Update',
    getReferencedIds: (entry) => entry.fileIds,
  })
  const acceptedWrites: QueuedWrite[] = []

  async function sendWrite(write: QueuedWrite) {
    if (write.channel === 'upload') await new Promise((resolve) => setTimeout(resolve, UPLOAD_DURATION_MS))
    if (write.recordId === 'refused') throw new ApiError(415, { code: 'unsupported_file_type', detail: '' })
    acceptedWrites.push(write)
  }

  async function queueUpload(recordId: string) {
    const request = { channel: 'upload', recordId, action: 'create', method: 'POST', label: 'Photo' } as const
    await queue.enqueue({ ...description, ...request, referencedIds: [] })
  }

  new WriteSender({ queue, connectivity: createConnectivityStore(), sendWrite, onSettled: () => {} }).start()
  await queueUpload('refused')
  const id = await writer.createRecord({ fileIds: ['refused'] })
  await jest.runAllTimersAsync()

  async function replacePhotos(fileIds: string[]) {
    for (const fileId of fileIds) await queueUpload(fileId)
    await writer.updateRecord({ id, fileIds: ['refused'], updatedAt: new Date().toISOString() }, { fileIds })
    await jest.runAllTimersAsync()
  }

  return { queue, acceptedWrites, replacePhotos }
}

beforeEach(() => jest.useFakeTimers())

it('sends a record without the refused photo that an edit removed', async () => {
  const { acceptedWrites, replacePhotos } = await queueEntryWithRefusedPhoto()

  await replacePhotos([])

  expect(acceptedWrites[0]).toMatchObject({ action: 'create', body: { fileIds: [] } })
})

it('drops the upload of a photo that an edit removed', async () => {
  const { queue, replacePhotos } = await queueEntryWithRefusedPhoto()

  await replacePhotos([])

  expect(queue.getWrites().filter((write) => write.status !== 'acknowledged')).toEqual([])
})

it('uploads the replacement of a refused photo before the record', async () => {
  const { acceptedWrites, replacePhotos } = await queueEntryWithRefusedPhoto()

  await replacePhotos(['replacement'])

  expect(acceptedWrites.map((write) => write.channel)).toEqual(['upload', 'record', 'record'])
})
