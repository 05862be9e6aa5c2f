import type { Scope } from '@/api/queries'
import type { ErrorRead } from '@/api/schema'

/** Each channel sends one write at a time, so a slow upload delays no record and no message. */
export type WriteChannel = 'record' | 'upload' | 'message'

export interface WriteRequest {
  channel: WriteChannel
  scope: Scope
  /** The server's name for the type, such as `child`. */
  recordType: string
  recordId: string
  /** `create`, `update`, `delete`, or an action of the module, such as `approve`. */
  action: string
  /** Records that must reach the server first: children, files. */
  referencedIds: string[]
  /** Writes with the same key are sent in order. */
  orderingKey?: string
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE'
  path: string
  body?: Record<string, unknown>
  /** Names the record on the "Not sent" screen. */
  label: string
}

/** Stored as JSON on the phone, so every release must be able to read the entries of earlier ones. */
export interface QueuedWrite extends WriteRequest {
  /** Also the Idempotency-Key. */
  id: string
  sequence: number
  userId: string
  queuedAt: string
  /** An acknowledged write remains until the cache holds its result. */
  status: 'pending' | 'acknowledged' | 'failed'
  serverErrorCount: number
  failure?: ErrorRead
}

export type SyncStatus = 'pending' | 'failed'

/** A record with queued writes applied. `syncStatus` is absent once the server has all of them. */
export type Synced<Item> = Item & { syncStatus?: SyncStatus }
