import { createContext } from 'react'

import type { Account } from './account'
import type { Membership } from './membership'
import { useRequiredContext } from '@/hooks/useRequiredContext'

export const AccountContext = createContext<Account | null>(null)
export const MembershipContext = createContext<Membership | null>(null)

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext')
}

export function useMembership(): Membership {
  return useRequiredContext(MembershipContext, 'MembershipContext')
}
