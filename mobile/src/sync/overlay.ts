import type { QueuedWrite, Synced, SyncStatus } from './types'

const CONFLICT_CODES = ['stale_write', 'status_changed', 'already_bought', 'question_exists', 'expense_settled']

export interface OverlayRules<Item> {
  /** Returns the record that a queued `create` will produce. */
  buildRecord(write: QueuedWrite): Item
  /** Applies an action other than `create`, `delete` and `restore`. By default the body's fields replace the record's. */
  applyAction?(record: Item, write: QueuedWrite): Item
}

/** A `buildRecord` for types whose create body holds every field that the server does not assign. */
export function buildQueuedRecord<Item>(write: QueuedWrite): Item {
  return { ...write.body, createdBy: write.userId, createdAt: write.queuedAt, updatedAt: write.queuedAt } as Item
}

/** Whether `write` failed because someone else's change came first. The stored version then stays on screen. */
export function hasConflict(write: QueuedWrite): boolean {
  return CONFLICT_CODES.includes(write.failure?.code ?? '')
}

/**
 * Returns `records` as they will be after `writes`, with new records last. Applying a write that `records`
 * already reflects changes nothing. A record without writes keeps its identity, so its row does not render again.
 */
export function applyWrites<Item extends { id: string }>(
  records: Item[],
  writes: QueuedWrite[],
  rules: OverlayRules<Item>
): Synced<Item>[] {
  if (writes.length === 0) return records
  const recordsById = new Map<string, Synced<Item>>(records.map((record) => [record.id, record]))
  for (const write of writes) {
    const record = applyWrite(recordsById.get(write.recordId), write, rules)
    if (record) recordsById.set(write.recordId, record)
    else recordsById.delete(write.recordId)
  }
  return [...recordsById.values()]
}

/** A failed write stays visible on its record even if later writes are pending. */
export function markSyncStatus<Item>(
  item: Item,
  previousStatus: SyncStatus | undefined,
  write: QueuedWrite
): Synced<Item> {
  if (write.status === 'acknowledged') return item as Synced<Item>
  return { ...item, syncStatus: previousStatus === 'failed' ? 'failed' : write.status }
}

function applyWrite<Item>(
  record: Synced<Item> | undefined,
  write: QueuedWrite,
  rules: OverlayRules<Item>
): Synced<Item> | undefined {
  const markRecord = (item: Item) => markSyncStatus(item, record?.syncStatus, write)

  if (write.action === 'create') return markRecord(record ?? rules.buildRecord(write))
  if (!record) return undefined
  // The record shows the other member's purchase, which a "Not sent" chip would seem to describe.
  if (write.failure?.code === 'already_bought') return record
  if (write.action === 'delete') return write.status === 'failed' ? markRecord(record) : undefined
  if (write.action === 'restore' || hasConflict(write)) return markRecord(record)
  return markRecord(rules.applyAction ? rules.applyAction(record, write) : { ...record, ...write.body })
}
