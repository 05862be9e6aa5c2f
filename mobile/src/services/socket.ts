import type { OpenSocket } from './types'

export const openSocket: OpenSocket = (url) => new WebSocket(url)
