/** The frames of /ws, which OpenAPI cannot describe. They mirror the server's schemas/frames.py. */
import type { Area } from './areas'
import type { Alert, MessageCreate, MessageRead } from './schema'

export type OutgoingMessage = MessageCreate & { threadId: string }

/** The server does not always answer these, and a repeated one changes nothing. */
export type ThreadFrame = { type: 'join'; threadId: string } | { type: 'read'; messageId: string }

export type ClientFrame =
  | { type: 'auth'; token: string; membershipId: string }
  | ({ type: 'message' } & OutgoingMessage)
  | ThreadFrame
  | { type: 'ping' }

export interface ReadReceipt {
  threadId: string
  sequence: number
  userId: string
  readAt: string
}

export type ServerFrame =
  | { type: 'ready' | 'pong' }
  | { type: 'message'; message: MessageRead }
  | ({ type: 'read' } & ReadReceipt)
  | { type: 'change'; area: Area | null }
  | { type: 'notification'; notification: Alert }
  | { type: 'error'; id: string | null; code: string; status: number; detail: string }
