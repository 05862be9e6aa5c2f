import { randomUUID } from 'expo-crypto'

import { createEditStamp } from './editStamps'
import { hasConflict } from './overlay'
import type { QueuedWrite, WriteRequest } from './types'
import type { WriteQueue } from './WriteQueue'
import type { Scope } from '@/api/queries'

export interface RecordResource<Values> {
  scope: Scope
  recordType: string
  path: string
  getLabel(values: Values): string
  /** The ids of the children and files that `values` names. */
  getReferencedIds?(values: Values): string[]
}

type StoredRecord<Values> = Values & { id: string; updatedAt: string }

/** Each function resolves once the write is stored on the phone, online or not. */
export interface RecordWriter<Values> {
  /** Returns the new record's id. */
  createRecord(values: Values): Promise<string>
  /** `record` is the version that the user saw. Only the fields that differ from it are sent. */
  updateRecord(record: StoredRecord<Values>, values: Partial<Values>): Promise<void>
  deleteRecord(record: StoredRecord<Values>): Promise<void>
}

export function pickChangedValues(record: object, values: object): Record<string, unknown> {
  const previousValues = record as Record<string, unknown>
  return Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => value !== undefined && JSON.stringify(value) !== JSON.stringify(previousValues[field] ?? null)
    )
  )
}

/**
 * Applies an edit to the record's earlier writes that the server refused, since it may correct the refused value,
 * and to those that wait for the upload of a file that it removes. That upload is then dropped.
 */
async function correctEarlierWrites(
  queue: WriteQueue,
  { recordId, label, referencedIds }: Pick<WriteRequest, 'recordId' | 'label' | 'referencedIds'>,
  changes: Record<string, unknown>
): Promise<void> {
  const unsentWrites = queue.getWrites().filter((write) => write.status !== 'acknowledged')
  const recordWrites = unsentWrites.filter(
    (write) => write.recordId === recordId && (write.action === 'create' || write.action === 'update')
  )
  const findRemovedUploads = (write: QueuedWrite) =>
    unsentWrites.filter(
      ({ channel, recordId: fileId }) =>
        channel === 'upload' && write.referencedIds.includes(fileId) && !referencedIds.includes(fileId)
    )

  for (const write of recordWrites) {
    const needsCorrection = write.status === 'failed' ? !hasConflict(write) : findRemovedUploads(write).length > 0
    if (needsCorrection) await queue.resend(write.id, { label, referencedIds, body: { ...write.body, ...changes } })
  }
  await queue.remove(recordWrites.flatMap(findRemovedUploads))
}

export function createRecordWriter<Values extends object>(
  queue: WriteQueue,
  resource: RecordResource<Values>
): RecordWriter<Values> {
  const describeRecord = (recordId: string, values: Values) =>
    ({
      channel: 'record',
      scope: resource.scope,
      recordType: resource.recordType,
      recordId,
      referencedIds: resource.getReferencedIds?.(values) ?? [],
      label: resource.getLabel(values),
      path: `${resource.path}/${recordId}`,
    }) satisfies Partial<WriteRequest>

  const findFailedWrites = (recordId: string) =>
    queue.getWrites().filter((write) => write.recordId === recordId && write.status === 'failed')

  return {
    async createRecord(values) {
      const id = randomUUID()
      const body = { ...values, id }
      await queue.enqueue({
        ...describeRecord(id, values),
        action: 'create',
        method: 'POST',
        path: resource.path,
        body,
      })
      return id
    },

    async updateRecord(record, values) {
      const changes = pickChangedValues(record, values)
      if (Object.keys(changes).length === 0) return
      const description = describeRecord(record.id, { ...record, ...values })
      const body = { ...changes, updatedAt: createEditStamp(record.updatedAt) }
      await queue.enqueue({ ...description, action: 'update', method: 'PATCH', body })
      await correctEarlierWrites(queue, description, changes)
    },

    async deleteRecord(record) {
      const failedCreate = findFailedWrites(record.id).find((write) => write.action === 'create')
      if (failedCreate) return queue.discard(failedCreate)
      await queue.enqueue({
        ...describeRecord(record.id, record),
        referencedIds: [],
        action: 'delete',
        method: 'DELETE',
      })
      await queue.remove(findFailedWrites(record.id))
    },
  }
}
