import type { AxiosResponse } from 'axios'

import type { Membership } from './membership'
import type { QueuedWrite } from './types'

export function buildWriteHeaders(membershipId: string, write: QueuedWrite): Record<string, string> {
  return { 'Idempotency-Key': write.id, 'X-Membership-Id': membershipId }
}

/** The response to a repeated Idempotency-Key is `{ alreadyApplied: true }`, not the record. */
export function sendJsonWrite({ account, membershipId }: Membership, write: QueuedWrite): Promise<AxiosResponse> {
  return account.api.request({
    method: write.method,
    url: write.path,
    data: write.body,
    headers: buildWriteHeaders(membershipId, write),
  })
}
