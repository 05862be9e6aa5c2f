import type { Buffer } from 'node:buffer'

import { createAccount } from '../account'
import { deleteAccountData } from '../localData'
import { createMembership } from '../membership'
import { queueUploads } from '../uploads'
import { familyQuery } from '@/api/family'
import type { FamilyRead } from '@/api/schema'
import { createConnectivityStore } from '@/stores/connectivity'
import { getFileId, MEBIBYTE } from '@/utils/files'
import { createFakeServices } from '@test/fakeServices'

const DAY_MS = 24 * 60 * 60 * 1000

/** Each download stores a file of `downloadBytes`. */
function setUpPhone(downloadBytes = 1) {
  const services = createFakeServices()
  const session = { userId: 'user', token: 'token' }
  const account = createAccount({ services, session, connectivity: createConnectivityStore(), onUnauthenticated() {} })
  account.queryClient.setQueryData(familyQuery.queryKey, {
    permissions: { timeline: 'edit', documents: 'edit' },
  } as FamilyRead)
  const { entries } = services.fileStore
  const downloadFile = jest.spyOn(services.fileStore, 'downloadFile').mockImplementation(async (_url, path) => {
    entries.set(path, { content: { length: downloadBytes } as Buffer, modifiedAt: downloadFile.mock.calls.length })
    return downloadBytes
  })
  const membership = createMembership(account, 'membership')
  const stagePhoto = async () => (await membership.files.stageFile((await services.filePicker.pickPhotos())[0])).fileUrl
  const listNames = () => [...entries.keys()].map((path) => path.split('/').at(-1))
  return { services, membership, files: membership.files, downloadFile, stagePhoto, listNames }
}

afterEach(() => jest.restoreAllMocks())

it('downloads a file once for concurrent and later requests', async () => {
  const { files, downloadFile } = setUpPhone()
  const loadPhoto = () => files.loadFile('timeline', '/files/a', 'thumbnail')

  await Promise.all([loadPhoto(), loadPhoto()])
  await loadPhoto()

  expect(downloadFile).toHaveBeenCalledTimes(1)
})

it("evicts the oldest files of the area that exceeds its limit, and no other area's", async () => {
  const { files, listNames } = setUpPhone(30 * MEBIBYTE)
  await files.loadFile('documents', '/files/passport', 'original')

  for (const name of ['first', 'second', 'third']) await files.loadFile('timeline', `/files/${name}`, 'original')

  expect(listNames()).toEqual(['passport', 'second', 'third'])
})

it('keeps nothing of a download that ends after the membership has stopped', async () => {
  const { files, listNames } = setUpPhone()
  const stopFiles = files.start()

  const loading = files.loadFile('timeline', '/files/a', 'original')
  stopFiles()

  await expect(loading).rejects.toThrow('download_failed')
  expect(listNames()).toEqual([])
})

it.each([
  { event: 'signing out', keepsQueue: false, expectedCount: 0 },
  { event: 'an expired session', keepsQueue: true, expectedCount: 1 },
])('$event leaves no download and $expectedCount staged file', async ({ keepsQueue, expectedCount }) => {
  const { services, files, stagePhoto, listNames } = setUpPhone()
  await files.loadFile('timeline', '/files/a', 'original')
  const stagedId = getFileId(await stagePhoto())

  await deleteAccountData(services, 'user', { keepsQueue })

  expect(listNames()).toEqual([stagedId].slice(0, expectedCount))
})

it('deletes a week-old staged file unless an upload needs it', async () => {
  const { membership, files, stagePhoto, listNames } = setUpPhone()
  const [queuedUrl] = [await stagePhoto(), await stagePhoto()]
  await queueUploads(membership, { area: 'timeline', fileUrls: [queuedUrl], label: 'Photo' })
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 8 * DAY_MS)

  files.start()
  await new Promise(setImmediate)

  expect(listNames()).toEqual([getFileId(queuedUrl)])
})
