import type { QueuedWrite } from './types'

function dependsOn(write: QueuedWrite, otherWrite: QueuedWrite): boolean {
  const isReferenced = write.referencedIds.includes(otherWrite.recordId)
  if (otherWrite.sequence < write.sequence) return isReferenced || write.recordId === otherWrite.recordId
  // A corrected write keeps its sequence, so it can name a file or a child that was queued after it.
  return isReferenced && otherWrite.action === 'create'
}

/**
 * Returns the writes that cannot succeed without `write`, directly or transitively.
 * Only a create has dependents: after any other failed write the record still exists.
 */
export function findDependents(writes: QueuedWrite[], write: QueuedWrite): QueuedWrite[] {
  const dependents = new Set<QueuedWrite>()
  const missingCreates = write.action === 'create' ? [write] : []
  for (const create of missingCreates) {
    for (const candidate of writes) {
      if (candidate.status === 'acknowledged' || dependents.has(candidate) || !dependsOn(candidate, create)) continue
      dependents.add(candidate)
      if (candidate.action === 'create') missingCreates.push(candidate)
    }
  }
  return [...dependents]
}

function mustWaitFor(write: QueuedWrite, otherWrite: QueuedWrite): boolean {
  if (dependsOn(write, otherWrite)) return true
  if (otherWrite.sequence >= write.sequence) return false
  return (
    (write.orderingKey !== undefined && write.orderingKey === otherWrite.orderingKey) ||
    // The server refuses a new reference to a deleted record.
    (write.action === 'delete' && otherWrite.referencedIds.includes(write.recordId))
  )
}

/** Returns the first pending write that satisfies `isEligible` and waits for no other. `writes` is in sequence. */
export function findNextWrite(
  writes: QueuedWrite[],
  isEligible: (write: QueuedWrite) => boolean
): QueuedWrite | undefined {
  const failedWrites = writes.filter((write) => write.status === 'failed')
  const blockedWrites = new Set(failedWrites.flatMap((write) => findDependents(writes, write)))
  const sendableWrites = writes.filter((write) => write.status === 'pending' && !blockedWrites.has(write))
  return sendableWrites.find((write) => isEligible(write) && !sendableWrites.some((other) => mustWaitFor(write, other)))
}
