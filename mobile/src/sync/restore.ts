import type { QueuedWrite, WriteRequest } from './types'
import type { WriteQueue } from './WriteQueue'

type RecordReference = Pick<WriteRequest, 'scope' | 'recordType' | 'recordId' | 'label'>

export function findQueuedDelete(queue: WriteQueue, recordId: string): QueuedWrite | undefined {
  return queue.getWrites().findLast((write) => write.recordId === recordId && write.action === 'delete')
}

/**
 * Restores a record, online or not. An unacknowledged delete is dropped, so the record reappears at once and an unsent
 * delete notifies nobody. That delete may have reached the server, so the restore is sent in any case.
 */
export async function queueRestore(queue: WriteQueue, record: RecordReference): Promise<void> {
  const { scope, recordType, recordId, label } = record
  const queuedDelete = findQueuedDelete(queue, recordId)
  await queue.enqueue({
    channel: 'record',
    scope,
    recordType,
    recordId,
    label,
    action: 'restore',
    referencedIds: [],
    method: 'POST',
    path: `/deleted-records/${recordType}/${recordId}/restore`,
  })
  // An acknowledged delete has started a refetch, which would remove the record again until the restore's refetch.
  if (queuedDelete && queuedDelete.status !== 'acknowledged') await queue.remove([queuedDelete])
}
