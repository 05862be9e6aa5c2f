import { useMemo, type PropsWithChildren } from 'react'

import { MembershipContext, useAccount } from './contexts'
import { createMembership, startMembership, type Membership } from './membership'
import { useStartup } from './useStartup'
import type { FamilyRead } from '@/api/schema'
import { FamilyContext } from '@/hooks/useFamily'

const loadQueue = (membership: Membership) => membership.queue.load()

export function MembershipProvider({ family, children }: PropsWithChildren<{ family: FamilyRead }>) {
  const account = useAccount()
  const membership = useMemo(() => createMembership(account, family.membershipId), [account, family.membershipId])

  if (!useStartup(membership, loadQueue, startMembership)) return null

  return (
    <MembershipContext value={membership}>
      <FamilyContext value={family}>{children}</FamilyContext>
    </MembershipContext>
  )
}
