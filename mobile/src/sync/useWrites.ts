import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import { useMembership } from './contexts'
import type { QueuedWrite } from './types'

/** The queued writes that satisfy `predicate`. The array keeps its identity until one of them changes. */
export function useFilteredWrites(predicate: (write: QueuedWrite) => boolean): QueuedWrite[] {
  return useStore(
    useMembership().queue.store,
    useShallow((state) => state.writes.filter(predicate))
  )
}

export function useWrites(recordType: string): QueuedWrite[] {
  return useFilteredWrites((write) => write.recordType === recordType)
}
