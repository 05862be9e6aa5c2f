import type { ClientFrame, ServerFrame } from '@/api/socketFrames'
import type { SocketConnection } from '@/services/types'

/**
 * An in-memory /ws for the faults that the real server cannot be made to produce. It answers `auth` and `ping`;
 * a test sends every other frame. Pass `openSocket` to the client or the app's services.
 */
export class FakeSocketServer {
  readonly urls: string[] = []
  readonly receivedFrames: ClientFrame[] = []
  /** `silent` keeps connections open and answers nothing, like a network that drops packets. */
  mode: 'responsive' | 'silent' | 'refusing' = 'responsive'
  private connection: SocketConnection | undefined

  get isConnected() {
    return this.connection !== undefined
  }

  openSocket = (url: string): SocketConnection => {
    const connection: SocketConnection = {
      onopen: null,
      onmessage: null,
      onclose: null,
      send: (json) => this.receiveFrame(JSON.parse(json as string)),
      close: () => (this.connection = undefined),
    }
    this.urls.push(url)
    this.connection = connection
    void Promise.resolve().then(() =>
      this.mode === 'refusing' ? this.dropConnection() : connection.onopen?.call(connection as WebSocket, {} as Event)
    )
    return connection
  }

  sendFrame(frame: ServerFrame) {
    this.connection?.onmessage?.call(this.connection as WebSocket, { data: JSON.stringify(frame) } as MessageEvent)
  }

  dropConnection() {
    this.connection?.onclose?.call(this.connection as WebSocket, {} as CloseEvent)
  }

  private receiveFrame(frame: ClientFrame) {
    this.receivedFrames.push(frame)
    if (this.mode === 'silent' || (frame.type !== 'auth' && frame.type !== 'ping')) return
    void Promise.resolve().then(() => this.sendFrame({ type: frame.type === 'auth' ? 'ready' : 'pong' }))
  }
}
