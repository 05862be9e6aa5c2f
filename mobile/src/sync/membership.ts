import type { Account } from './account'
import { startLiveUpdates } from './liveUpdates'
import { getQueueKeyPrefix } from './localData'
import { LocalFiles } from './LocalFiles'
import { sendMessageWrite, settleMessageWrite } from './messageSync'
import { ScopeRefresher } from './ScopeRefresher'
import { sendJsonWrite } from './sendJsonWrite'
import type { QueuedWrite, WriteChannel } from './types'
import { sendUpload, settleUpload } from './uploads'
import { WriteQueue } from './WriteQueue'
import { WriteSender } from './WriteSender'
import { subscribeToFamily } from '@/api/family'
import { SocketClient } from '@/api/SocketClient'

/** Everything that belongs to one membership. It is discarded when the membership ends. */
export interface Membership {
  membershipId: string
  account: Account
  queue: WriteQueue
  refresher: ScopeRefresher
  socket: SocketClient
  files: LocalFiles
}

interface ChannelHandler {
  sendWrite(membership: Membership, write: QueuedWrite): Promise<unknown>
  /** Brings the cache up to date with the outcome of `write` and removes it from the queue if acknowledged. */
  settleWrite(membership: Membership, write: QueuedWrite): Promise<void>
}

const recordHandler: ChannelHandler = {
  sendWrite: sendJsonWrite,
  settleWrite: ({ refresher }, write) => refresher.refreshScope(write.scope),
}

const CHANNEL_HANDLERS: Record<WriteChannel, ChannelHandler> = {
  record: recordHandler,
  upload: { sendWrite: sendUpload, settleWrite: settleUpload },
  message: { sendWrite: sendMessageWrite, settleWrite: settleMessageWrite },
}

export function createMembership(account: Account, membershipId: string): Membership {
  const queue = new WriteQueue({
    storage: account.services.keyValueStorage,
    keyPrefix: getQueueKeyPrefix(account.userId, membershipId),
    userId: account.userId,
  })
  const { openSocket, apiBaseUrl } = account.services
  return {
    membershipId,
    account,
    queue,
    refresher: new ScopeRefresher(account, queue),
    socket: new SocketClient({ openSocket, apiBaseUrl, token: account.token, membershipId }),
    files: new LocalFiles(account, membershipId, queue),
  }
}

/** Starts sending and refreshing. The queue must be loaded. Returns the function that stops both. */
export function startMembership(membership: Membership): () => void {
  const { account, membershipId, queue } = membership
  const sender = new WriteSender({
    queue,
    connectivity: account.connectivity,
    sendWrite: (write) => CHANNEL_HANDLERS[write.channel].sendWrite(membership, write),
    onSettled: (write) => void CHANNEL_HANDLERS[write.channel].settleWrite(membership, write),
  })
  const stopFunctions = [
    sender.start(),
    startLiveUpdates(membership),
    membership.files.start(),
    // Before React unmounts the provider, because a late response would store a write that the purge has deleted.
    subscribeToFamily(account.queryClient, (family) => {
      if (family?.membershipId !== membershipId) stopMembership()
    }),
  ]
  const stopMembership = () => stopFunctions.forEach((stop) => stop())
  return stopMembership
}
