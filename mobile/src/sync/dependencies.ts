import type { QueuedWrite } from './types'

function dependsOn(write: QueuedWrite, earlierWrite: QueuedWrite): boolean {
  return write.recordId === earlierWrite.recordId || write.referencedIds.includes(earlierWrite.recordId)
}

/**
 * Returns the writes that cannot succeed without `write`, directly or transitively.
 * Only a create has dependents: after any other failed write the record still exists.
 */
export function findDependents(writes: QueuedWrite[], write: QueuedWrite): QueuedWrite[] {
  const missingCreates = write.action === 'create' ? [write] : []
  return writes.filter((candidate) => {
    const isDependent =
      candidate.status !== 'acknowledged' &&
      candidate.sequence > write.sequence &&
      missingCreates.some((create) => dependsOn(candidate, create))
    if (isDependent && candidate.action === 'create') missingCreates.push(candidate)
    return isDependent
  })
}

function mustWaitFor(write: QueuedWrite, earlierWrite: QueuedWrite): boolean {
  return (
    dependsOn(write, earlierWrite) ||
    (write.orderingKey !== undefined && write.orderingKey === earlierWrite.orderingKey) ||
    // The server refuses a new reference to a deleted record.
    (write.action === 'delete' && earlierWrite.referencedIds.includes(write.recordId))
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
  return sendableWrites.find(
    (write, index) => isEligible(write) && !sendableWrites.slice(0, index).some((other) => mustWaitFor(write, other))
  )
}
