import { findNextWrite } from './dependencies'
import type { QueuedWrite, WriteChannel } from './types'
import type { WriteQueue } from './WriteQueue'
import { toApiError, type ApiError } from '@/api/errors'
import { selectIsOnline, subscribeToReconnect, type ConnectivityStore } from '@/stores/connectivity'
import { calculateBackoffMs } from '@/utils/backoff'

const MAX_SERVER_ERROR_COUNT = 5

interface WriteSenderOptions {
  queue: WriteQueue
  connectivity: ConnectivityStore
  sendWrite(write: QueuedWrite): Promise<unknown>
  /** Called after the queue shows `write` as acknowledged or failed. */
  onSettled(write: QueuedWrite): void
}

/** Sends the queue's pending writes while the server is reachable, and retries transient failures. */
export class WriteSender {
  private isRunning = false
  private readonly busyChannels = new Set<WriteChannel>()
  private readonly failureCounts = new Map<string, number>()
  private readonly retryTimers = new Map<string, ReturnType<typeof setTimeout>>()

  constructor(private readonly options: WriteSenderOptions) {}

  /** Returns the function that stops sending. */
  start(): () => void {
    const unsubscribeFromQueue = this.options.queue.store.subscribe(() => this.sendNextWrites())
    const unsubscribeFromReconnect = subscribeToReconnect(this.options.connectivity, () => {
      this.clearRetryTimers()
      this.sendNextWrites()
    })
    this.isRunning = true
    this.sendNextWrites()

    return () => {
      this.isRunning = false
      unsubscribeFromQueue()
      unsubscribeFromReconnect()
      this.clearRetryTimers()
    }
  }

  private sendNextWrites(): void {
    while (this.isRunning && selectIsOnline(this.options.connectivity.getState())) {
      const write = findNextWrite(
        this.options.queue.getWrites(),
        (candidate) => !this.busyChannels.has(candidate.channel) && !this.retryTimers.has(candidate.id)
      )
      if (!write) return
      this.busyChannels.add(write.channel)
      void this.attemptWrite(write).finally(() => {
        this.busyChannels.delete(write.channel)
        this.sendNextWrites()
      })
    }
  }

  private async attemptWrite(write: QueuedWrite): Promise<void> {
    const changes = await this.options.sendWrite(write).then(
      (): Partial<QueuedWrite> => ({ status: 'acknowledged' }),
      (error: unknown) => this.handleFailure(write, toApiError(error))
    )
    // After a sign-out the storage has been emptied, and a late response must not write to it.
    if (!this.isRunning || !changes) return
    await this.options.queue.update(write.id, changes).catch(console.warn)
    if (changes.status) {
      this.failureCounts.delete(write.id)
      this.options.onSettled(write)
    }
  }

  /** Returns the changes to store, if any. */
  private handleFailure(write: QueuedWrite, error: ApiError): Partial<QueuedWrite> | undefined {
    if (error.status === 401) {
      this.isRunning = false
      return undefined
    }
    const serverErrorCount = write.serverErrorCount + (error.status === 500 ? 1 : 0)
    if (error.isRefusal || serverErrorCount >= MAX_SERVER_ERROR_COUNT) return { status: 'failed', failure: error.body }
    this.scheduleRetry(write, (error.retryAfterSeconds ?? 0) * 1000)
    return { serverErrorCount }
  }

  private scheduleRetry(write: QueuedWrite, minDelayMs: number): void {
    if (!this.isRunning) return
    const failureCount = (this.failureCounts.get(write.id) ?? 0) + 1
    this.failureCounts.set(write.id, failureCount)
    const retry = () => {
      this.retryTimers.delete(write.id)
      this.sendNextWrites()
    }
    this.retryTimers.set(write.id, setTimeout(retry, Math.max(minDelayMs, calculateBackoffMs(failureCount))))
  }

  private clearRetryTimers(): void {
    this.retryTimers.forEach((timer) => clearTimeout(timer))
    this.retryTimers.clear()
  }
}
