import { isAxiosError } from 'axios'
import i18next, { t, type ParseKeys } from 'i18next'

import type { ErrorRead } from './schema'

/** A failed request. Without a response, `status` is null and `code` is `network_error`. */
export class ApiError extends Error {
  readonly code: string

  constructor(
    readonly status: number | null,
    readonly body: ErrorRead,
    readonly retryAfterSeconds?: number
  ) {
    super(`${body.code}: ${body.detail}`)
    this.code = body.code
  }

  /** Whether the server understood the request and refused it. */
  get isRefusal(): boolean {
    return this.status !== null && this.status < 500 && this.status !== 408 && this.status !== 429
  }
}

export function createNetworkError(detail: string): ApiError {
  return new ApiError(null, { code: 'network_error', detail })
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error
  if (!isAxiosError<Partial<ErrorRead> | undefined>(error)) {
    return new ApiError(500, { code: 'unexpected', detail: String(error) })
  }
  if (!error.response) return createNetworkError(error.message)

  const { status, data, headers } = error.response
  // A proxy that cannot reach the server answers without the API's error format.
  if (!data?.code && status >= 502 && status <= 504) return createNetworkError(error.message)
  const body = data?.code ? (data as ErrorRead) : { code: 'unexpected', detail: error.message }
  return new ApiError(status, body, Number(headers['retry-after']) || undefined)
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code
}

export function translateErrorCode(code: string): string {
  const key = `errors.${code}`
  return t(i18next.exists(key) ? (key as ParseKeys) : 'errors.unexpected')
}

/** Returns the text that users see for any thrown value. */
export function getErrorMessage(error: unknown): string {
  const { code, retryAfterSeconds } = toApiError(error)
  if (code === 'rate_limited' && retryAfterSeconds) {
    return t('common.retryInMinutes', { count: Math.ceil(retryAfterSeconds / 60) })
  }
  return translateErrorCode(code)
}
