import { useEffect } from 'react'
import { AppState } from 'react-native'

import { completeInterruptedUnlock } from './unlock'
import { useFamily } from '@/hooks/useFamily'
import { subscribeToReconnect } from '@/stores/connectivity'
import { useAccount } from '@/sync/contexts'

/** No event marks the end of an outage between the server and the store. */
const RETRY_INTERVAL_MS = 60_000

/** Completes the owner's purchase after a crash, a lost connection or a delayed approval. It renders nothing. */
export function PurchaseCompletion() {
  const account = useAccount()
  const { role, unlocked: isUnlocked } = useFamily()

  useEffect(() => {
    if (role !== 'owner') return
    const completeUnlock = () => void completeInterruptedUnlock(account).catch(console.warn)
    const unsubscribeFromStore = account.services.billing.subscribe(completeUnlock)
    const unsubscribeFromReconnect = subscribeToReconnect(account.connectivity, completeUnlock)
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') completeUnlock()
    })
    const timer = isUnlocked ? undefined : setInterval(completeUnlock, RETRY_INTERVAL_MS)
    completeUnlock()

    return () => {
      unsubscribeFromStore()
      unsubscribeFromReconnect()
      appStateSubscription.remove()
      clearInterval(timer)
    }
  }, [account, role, isUnlocked])

  return null
}
