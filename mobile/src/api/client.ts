import { create, isCancel, type AxiosInstance } from 'axios'

import { createNetworkError, toApiError, type ApiError } from './errors'
import type { ConnectivityStore } from '@/stores/connectivity'

const REQUEST_TIMEOUT_MS = 15_000

interface ApiClientOptions {
  baseUrl: string
  connectivity: ConnectivityStore
  token?: string
  onError?(error: ApiError): void
}

/** Every failure except a cancellation rejects with an ApiError. Each outcome updates `connectivity`. */
export function createApiClient({ baseUrl, connectivity, token, onError }: ApiClientOptions): AxiosInstance {
  const client = create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    // Paths can come from records, and the token must never go to another host.
    allowAbsoluteUrls: false,
    paramsSerializer: { indexes: null },
  })

  client.interceptors.request.use((config) => {
    if (!connectivity.getState().isDeviceOnline) throw createNetworkError('The device is offline')
    return config
  })

  client.interceptors.response.use(
    (response) => {
      connectivity.setState({ isServerReachable: true })
      return response
    },
    (cause: unknown) => {
      if (isCancel(cause)) throw cause
      const error = toApiError(cause)
      connectivity.setState({ isServerReachable: error.status !== null })
      onError?.(error)
      throw error
    }
  )

  return client
}
