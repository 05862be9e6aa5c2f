import { createSessionStore } from '../session'
import { getAreaKeyPrefix, getCacheKey, getQueueKeyPrefix } from '@/sync/localData'
import { createFakeServices, type FakeServices } from '@test/fakeServices'

const QUEUE_PREFIX = getQueueKeyPrefix('alex', 'membership')

let services: FakeServices

beforeEach(() => {
  services = createFakeServices()
})

async function signInWithData(userId: string) {
  const store = createSessionStore(services)
  await store.getState().startSession({ token: 'token', userId })
  await services.cacheStorage.setItem(getCacheKey(userId), '{}')
  await services.reminders.replaceReminders([{ triggerTime: 0, title: 'Swimming', body: '' }])
  for (const prefix of [getQueueKeyPrefix(userId, 'membership'), getAreaKeyPrefix(userId, 'membership', 'timeline')]) {
    await services.keyValueStorage.setItem(`${prefix}key`, '{}')
    await services.fileStore.writeText(`${prefix}file`, 'content')
  }
  return store.getState()
}

/** Runs `closeSession` up to its first deletion of account data, which never completes. */
function killDuring(closeSession: () => Promise<void>) {
  return new Promise<void>((resolve) => {
    jest.spyOn(services.reminders, 'clearReminders').mockImplementationOnce(() => new Promise(() => resolve()))
    void closeSession()
  })
}

function launchApp() {
  return createSessionStore(services).getState().restoreSession()
}

function listStoredNames() {
  const { cacheStorage, keyValueStorage, fileStore, reminders } = services
  const keys = [cacheStorage, keyValueStorage, fileStore].flatMap(({ entries }) => [...entries.keys()])
  return [...keys, ...reminders.scheduled.map((reminder) => reminder.title)]
}

it('completes an interrupted sign-out at launch', async () => {
  await killDuring((await signInWithData('alex')).endSession)

  await launchApp()

  expect(listStoredNames()).toEqual([])
})

it('keeps only the queue and its files after an interrupted expiry, at every launch', async () => {
  const { expireSession } = await signInWithData('alex')
  await killDuring(() => expireSession('token'))

  await launchApp()
  await launchApp()

  expect(listStoredNames()).toEqual([`${QUEUE_PREFIX}key`, `${QUEUE_PREFIX}file`])
})

it("keeps the signed-in account's data and reminders", async () => {
  await killDuring((await signInWithData('alex')).endSession)
  await signInWithData('sam')
  const expectedNames = listStoredNames().filter((name) => !name.includes('alex'))

  await launchApp()

  expect(listStoredNames()).toEqual(expectedNames)
})

it('deletes nothing while the keystore is unreadable', async () => {
  await signInWithData('alex')
  const expectedNames = listStoredNames()
  jest.spyOn(services.secureStorage, 'getItem').mockRejectedValueOnce(new Error('The keystore is locked.'))

  await launchApp()

  expect(listStoredNames()).toEqual(expectedNames)
})
