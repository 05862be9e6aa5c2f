import { QueryClientProvider } from '@tanstack/react-query'
import { useMemo, type PropsWithChildren } from 'react'

import { createAccount, startAccount, type Account } from './account'
import { AccountContext } from './contexts'
import { useStartup } from './useStartup'
import { useServices } from '@/services/context'
import type { Session } from '@/stores/session'
import { useAppStores } from '@/stores/SessionProvider'

const restoreCache = (account: Account) => account.cache.restore()

export function AccountProvider({ session, children }: PropsWithChildren<{ session: Session }>) {
  const services = useServices()
  const { connectivity, sessionStore } = useAppStores()
  const account = useMemo(() => {
    const onUnauthenticated = () => void sessionStore.getState().expireSession(session.token)
    return createAccount({ services, connectivity, session, onUnauthenticated })
  }, [services, connectivity, session, sessionStore])

  if (!useStartup(account, restoreCache, startAccount)) return null

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  )
}
