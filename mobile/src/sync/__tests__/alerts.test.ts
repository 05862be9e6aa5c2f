import { collectAlerts } from '../alerts'
import { getCacheKey } from '../localData'
import { SESSION_STORAGE_KEY } from '@/stores/session'
import { createFakeServices } from '@test/fakeServices'
import { createOwner } from '@test/testApi'

it('deletes the session, cache and reminders in the background after a remote sign-out', async () => {
  const { token, userId, api } = await createOwner()
  const services = createFakeServices()
  await services.secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify({ token, userId }))
  await services.cacheStorage.setItem(getCacheKey(userId), '{}')
  await services.reminders.replaceReminders([{ triggerTime: 0, title: 'Swimming', body: '' }])
  await api.post('/auth/sign-out')

  await collectAlerts(services)

  const { secureStorage, cacheStorage, reminders } = services
  expect([...secureStorage.entries, ...cacheStorage.entries, ...reminders.scheduled]).toEqual([])
})
