import { act, render, screen, waitFor } from '@testing-library/react-native'
import { AppState } from 'react-native'

import { App } from '../App'
import { createFakeServices, type FakeServices } from './fakeServices'
import type { TestUser } from './testApi'
import { SESSION_STORAGE_KEY } from '@/stores/session'

interface RenderOptions {
  signedInAs?: TestUser
  services?: FakeServices
}

/** Renders the whole app against the test server. Returns the phone's fake services. */
export async function renderApp({ signedInAs, services = createFakeServices() }: RenderOptions = {}) {
  if (signedInAs) {
    const { token, userId } = signedInAs
    await services.secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify({ token, userId }))
  }
  await render(<App services={services} />)
  return services
}

/** A phone on which `user` has enabled the app lock. It unlocks at launch, and `setAppState` covers it again. */
export async function createLockedServices({ userId }: TestUser) {
  jest.mocked(AppState.addEventListener).mockClear()
  const services = createFakeServices()
  await services.keyValueStorage.setItem('appLockUserId', userId)
  return services
}

/** Ends the process without warning and launches the app again on the same phone. */
export async function restartApp(services: FakeServices) {
  await screen.unmount()
  await renderApp({ services })
}

export async function setOnline(services: FakeServices, isOnline: boolean) {
  await act(() => services.network.setOnline(isOnline))
}

/** Waits until the stored query cache holds `text`, so that it survives a restart. */
export async function waitUntilCached(services: FakeServices, text: string) {
  await waitFor(() => expect([...services.cacheStorage.entries.values()].join()).toContain(text))
}

/** The `action` of each stored write. */
export function listQueuedActions(services: FakeServices): string[] {
  return [...services.keyValueStorage.entries]
    .filter(([key]) => key.includes('/queue/'))
    .map(([, json]) => JSON.parse(json).action)
}

/** Waits until every queued write is acknowledged and reflected in the cache. */
export async function waitUntilSynced(services: FakeServices) {
  await waitFor(() => expect(listQueuedActions(services)).toEqual([]))
}
