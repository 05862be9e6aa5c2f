import { ApiError, createNetworkError } from './errors'
import type { MessageRead } from './schema'
import type { ClientFrame, OutgoingMessage, ServerFrame, ThreadFrame } from './socketFrames'
import type { OpenSocket, SocketConnection } from '@/services/types'
import { calculateBackoffMs } from '@/utils/backoff'

export const PING_INTERVAL_MS = 25_000
export const RESPONSE_TIMEOUT_MS = 10_000

interface SocketClientOptions {
  openSocket: OpenSocket
  apiBaseUrl: string
  token: string
  membershipId: string
}

interface PendingSend {
  resolve(message: MessageRead): void
  reject(error: ApiError): void
}

/** Keeps one authenticated connection to /ws. Each `ready` frame means that earlier frames may have been missed. */
export class SocketClient {
  isReady = false
  private connection: SocketConnection | undefined
  private failureCount = 0
  /** The reconnect, ping or response timer. At most one of them applies at a time. */
  private timer: ReturnType<typeof setTimeout> | undefined
  private readonly listeners = new Set<(frame: ServerFrame) => void>()
  private readonly pendingSends = new Map<string, PendingSend>()

  constructor(private readonly options: SocketClientOptions) {}

  /** Returns the unsubscribe function. */
  subscribe(listener: (frame: ServerFrame) => void): () => void {
    this.listeners.add(listener)
    return () => this.listeners.delete(listener)
  }

  /** Connects without waiting for the backoff, or checks that the open connection is still alive. */
  connect(): void {
    if (this.isReady) return this.sendFrame({ type: 'ping' })
    if (this.connection) return
    const { openSocket, apiBaseUrl, token, membershipId } = this.options
    this.connection = openSocket(`${apiBaseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/ws`)
    this.connection.onopen = () => this.sendFrame({ type: 'auth', token, membershipId })
    this.connection.onmessage = (event) => this.handleFrame(JSON.parse(event.data) as ServerFrame)
    this.connection.onclose = () => this.reconnectLater()
    this.setTimer(() => this.reconnectLater(), RESPONSE_TIMEOUT_MS)
  }

  /** Closes the connection until the next `connect`. */
  disconnect(): void {
    const { connection } = this
    this.connection = undefined
    this.isReady = false
    clearTimeout(this.timer)
    if (connection) {
      connection.onopen = connection.onmessage = connection.onclose = null
      connection.close()
    }
    this.pendingSends.forEach(({ reject }) =>
      reject(createNetworkError('The socket closed before the acknowledgement'))
    )
    this.pendingSends.clear()
  }

  /** Requires `isReady`. Resolves to the stored message. After a `network_error` the server may have stored it. */
  sendMessage(message: OutgoingMessage): Promise<MessageRead> {
    return new Promise((resolve, reject) => {
      this.pendingSends.set(message.id, { resolve, reject })
      this.sendFrame({ type: 'message', ...message })
    })
  }

  /** Sends `frame` if the socket is ready, and again on each new connection until the returned function is called. */
  sendOnEachConnection(frame: ThreadFrame): () => void {
    const send = () => {
      this.sendFrame(frame)
      this.sendFrame({ type: 'ping' })
    }
    if (this.isReady) send()
    return this.subscribe(({ type }) => type === 'ready' && send())
  }

  /** A connection without a response in time is dead, so a `ping` must follow a frame that may have none. */
  private sendFrame(frame: ClientFrame): void {
    this.setTimer(() => this.reconnectLater(), RESPONSE_TIMEOUT_MS)
    this.connection?.send(JSON.stringify(frame))
  }

  private handleFrame(frame: ServerFrame): void {
    if (frame.type === 'ready') this.isReady = true
    // `ready` does not reset the backoff, because a server that cannot deliver may close right after it.
    else if (frame.type !== 'error') this.failureCount = 0
    this.settleSend(frame)
    if (this.pendingSends.size === 0) this.setTimer(() => this.sendFrame({ type: 'ping' }), PING_INTERVAL_MS)
    this.listeners.forEach((listener) => listener(frame))
  }

  private settleSend(frame: ServerFrame): void {
    if (frame.type === 'message') {
      this.pendingSends.get(frame.message.id)?.resolve(frame.message)
      this.pendingSends.delete(frame.message.id)
    } else if (frame.type === 'error' && frame.id) {
      this.pendingSends.get(frame.id)?.reject(new ApiError(frame.status, { code: frame.code, detail: frame.detail }))
      this.pendingSends.delete(frame.id)
    }
  }

  private reconnectLater(): void {
    this.disconnect()
    this.failureCount += 1
    this.setTimer(() => this.connect(), calculateBackoffMs(this.failureCount))
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer)
    this.timer = setTimeout(callback, delayMs)
  }
}
