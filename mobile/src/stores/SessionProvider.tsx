import type { AxiosInstance } from 'axios'
import { createContext, useEffect, useMemo, type PropsWithChildren } from 'react'
import { useStore, type StoreApi } from 'zustand'

import { createConnectivityStore, selectIsOnline, type ConnectivityStore } from './connectivity'
import { createSessionStore, type SessionState } from './session'
import { createApiClient } from '@/api/client'
import { useRequiredContext } from '@/hooks/useRequiredContext'
import { useServices } from '@/services/context'

const HEALTH_POLL_INTERVAL_MS = 3000

interface AppStores {
  sessionStore: StoreApi<SessionState>
  connectivity: ConnectivityStore
  /** Sends no token. */
  anonymousApi: AxiosInstance
}

const AppStoresContext = createContext<AppStores | null>(null)

export function SessionProvider({ children }: PropsWithChildren) {
  const services = useServices()
  const stores = useMemo<AppStores>(() => {
    const connectivity = createConnectivityStore()
    const anonymousApi = createApiClient({ baseUrl: services.apiBaseUrl, connectivity })
    return { sessionStore: createSessionStore(services), connectivity, anonymousApi }
  }, [services])

  useEffect(() => {
    void stores.sessionStore.getState().restoreSession()
    // A new network is a reason to try the server again at once.
    return services.network.subscribe((isDeviceOnline) =>
      stores.connectivity.setState({ isDeviceOnline, isServerReachable: true })
    )
  }, [services, stores])

  const needsPolling = useStore(stores.connectivity, (state) => state.isDeviceOnline && !state.isServerReachable)
  useEffect(() => {
    if (!needsPolling) return
    // The client records the outcome in `connectivity`.
    const timer = setInterval(() => stores.anonymousApi.get('/health').catch(() => {}), HEALTH_POLL_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [needsPolling, stores])

  return <AppStoresContext value={stores}>{children}</AppStoresContext>
}

export function useAppStores(): AppStores {
  return useRequiredContext(AppStoresContext, 'AppStoresContext')
}

export function useSession<Slice>(selector: (state: SessionState) => Slice): Slice {
  return useStore(useAppStores().sessionStore, selector)
}

export function useIsOnline(): boolean {
  return useStore(useAppStores().connectivity, selectIsOnline)
}
