import { randomUUID } from 'expo-crypto'
import { createStore } from 'zustand'

import { findDependents } from './dependencies'
import type { QueuedWrite, WriteRequest } from './types'
import { ApiError } from '@/api/errors'
import type { KeyValueStorage } from '@/services/types'
import { createMutex } from '@/utils/mutex'

interface WriteQueueOptions {
  storage: KeyValueStorage
  keyPrefix: string
  userId: string
}

/** The stored writes of one membership, in sequence, one storage key each. `WriteSender` sends them. */
export class WriteQueue {
  readonly store = createStore<{ writes: QueuedWrite[] }>(() => ({ writes: [] }))
  private readonly runExclusively = createMutex()

  constructor(private readonly options: WriteQueueOptions) {}

  getWrites(): QueuedWrite[] {
    return this.store.getState().writes
  }

  load(): Promise<void> {
    return this.runExclusively(async () => {
      const { storage, keyPrefix } = this.options
      const entries = await storage.multiGet((await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix)))
      const writes = entries.flatMap(([, json]) => (json ? [JSON.parse(json) as QueuedWrite] : []))
      this.store.setState({ writes: writes.sort((first, second) => first.sequence - second.sequence) })
    })
  }

  /** Resolves once the writes are stored. If storage fails, it rejects and the queue is unchanged. */
  enqueue(...requests: WriteRequest[]): Promise<void> {
    return this.runExclusively(async () => {
      const nextSequence = (this.getWrites().at(-1)?.sequence ?? 0) + 1
      const newWrites = requests.map<QueuedWrite>((request, index) => ({
        ...request,
        id: randomUUID(),
        sequence: nextSequence + index,
        userId: this.options.userId,
        queuedAt: new Date().toISOString(),
        status: 'pending',
        serverErrorCount: 0,
      }))
      await this.saveWrites(newWrites)
      this.store.setState({ writes: [...this.getWrites(), ...newWrites] })
    })
  }

  /** Applies `changes` in memory even if storage fails: a write that is sent again after a restart applies once. */
  update(writeId: string, changes: Partial<QueuedWrite>): Promise<void> {
    return this.runExclusively(async () => {
      const writes = this.getWrites().map((write) => (write.id === writeId ? { ...write, ...changes } : write))
      this.store.setState({ writes })
      await this.saveWrites(writes.filter((write) => write.id === writeId))
    })
  }

  /** Returns a failed write to the queue at its original position. */
  resend(writeId: string, changes: Partial<WriteRequest> = {}): Promise<void> {
    return this.update(writeId, { ...changes, status: 'pending', serverErrorCount: 0, failure: undefined })
  }

  /** Removes `write` with its dependents. */
  discard(write: QueuedWrite): Promise<void> {
    return this.remove([write, ...findDependents(this.getWrites(), write)])
  }

  remove(writes: QueuedWrite[]): Promise<void> {
    return this.runExclusively(async () => {
      const removedIds = new Set(writes.map((write) => write.id))
      if (removedIds.size === 0) return
      await this.options.storage.multiRemove([...removedIds].map((id) => this.options.keyPrefix + id))
      this.store.setState({ writes: this.getWrites().filter((write) => !removedIds.has(write.id)) })
    })
  }

  private async saveWrites(writes: QueuedWrite[]): Promise<void> {
    if (writes.length === 0) return
    try {
      await this.options.storage.multiSet(
        writes.map((write) => [this.options.keyPrefix + write.id, JSON.stringify(write)])
      )
    } catch (error) {
      throw new ApiError(null, { code: 'storage_failed', detail: String(error) })
    }
  }
}
