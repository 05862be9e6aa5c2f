import { createStore, type StoreApi } from 'zustand'

import type { Services } from '@/services/types'
import { deleteAccountData, deleteOtherAccountsData, getCacheKey, markAccount } from '@/sync/localData'

export const SESSION_STORAGE_KEY = 'session'

export interface Session {
  token: string
  userId: string
}

export interface SessionState {
  /** Undefined until secure storage has been read. */
  session: Session | null | undefined
  /** Whether the server, not the user, ended the last session. */
  isExpired: boolean
  /** Also deletes what other accounts left on the phone. */
  restoreSession(): Promise<void>
  startSession(session: Session): Promise<void>
  /** Deletes everything of the account from the phone. The caller revokes the token and warns about unsent writes. */
  endSession(): Promise<void>
  /** Like `endSession`, but queued writes remain for the account's next sign-in. */
  expireSession(token: string): Promise<void>
}

async function readSession({ secureStorage }: Services): Promise<Session | null> {
  const json = await secureStorage.getItem(SESSION_STORAGE_KEY)
  return json ? (JSON.parse(json) as Session) : null
}

/** Deletes the signed-in user's stored query cache. Their queue, drafts and files remain. */
export async function deleteSessionCache(services: Services): Promise<void> {
  const session = await readSession(services)
  if (session) await services.cacheStorage.removeItem(getCacheKey(session.userId))
}

export function createSessionStore(services: Services): StoreApi<SessionState> {
  return createStore<SessionState>((set, get) => {
    async function closeSession({ isExpired }: { isExpired: boolean }): Promise<void> {
      const { session } = get()
      if (!session) return
      set({ session: null, isExpired })
      await markAccount(services, session.userId, { keepsQueue: isExpired })
      await services.secureStorage.removeItem(SESSION_STORAGE_KEY)
      await deleteAccountData(services, session.userId, { keepsQueue: isExpired })
    }

    return {
      session: undefined,
      isExpired: false,

      async restoreSession() {
        // The keystore can become unreadable, for example after a device restore. The user then signs in again.
        const session = await readSession(services).catch(() => undefined)
        // The failure can be temporary, so nothing is deleted while it is unknown who is signed in.
        if (session !== undefined) await deleteOtherAccountsData(services, session?.userId).catch(console.warn)
        set({ session: session ?? null })
      },

      async startSession(session) {
        await markAccount(services, session.userId, { keepsQueue: true })
        await services.secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session))
        set({ session, isExpired: false })
      },

      endSession: () => closeSession({ isExpired: false }),

      async expireSession(token) {
        // A late response for an earlier token must not end the current session.
        if (get().session?.token === token) await closeSession({ isExpired: true })
      },
    }
  })
}
