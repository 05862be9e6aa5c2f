import { useEventWriter } from '@/api/events'
import type { DeletedRecordRead } from '@/api/schema'
import { useMembership } from '@/sync/contexts'
import { getOccurrencePath } from '@/sync/occurrenceOverlay'
import { queueRestore } from '@/sync/restore'
import type { QueuedWrite } from '@/sync/types'
import { useFilteredWrites } from '@/sync/useWrites'

interface Restoration {
  queuedRestore: QueuedWrite | undefined
  enqueueRestore(): Promise<void>
}

/** Restores a whole record, or one occurrence of a series. `label` names the write in "Not sent". */
export function useRestoration(record: DeletedRecordRead, label: string): Restoration {
  const { queue } = useMembership()
  const { restoreOccurrence } = useEventWriter()
  const { id: recordId, recordType, area: scope } = record
  const occurrence = record.occurrence && {
    eventId: recordId,
    occurrenceDate: record.occurrence.occurrenceDate,
    title: label,
  }
  const queuedRestores = useFilteredWrites((write) =>
    occurrence
      ? write.action === 'restoreOccurrence' && write.path.startsWith(getOccurrencePath(occurrence))
      : write.action === 'restore' && write.recordId === recordId
  )

  return {
    queuedRestore: queuedRestores.at(-1),
    enqueueRestore: () =>
      occurrence ? restoreOccurrence(occurrence) : queueRestore(queue, { scope, recordType, recordId, label }),
  }
}
