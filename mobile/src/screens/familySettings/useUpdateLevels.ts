import type { PermissionsRead } from '@/api/schema'
import { useAction, type Action } from '@/hooks/useAction'
import { useMembership } from '@/sync/contexts'

/** Saving any levels, or none, completes the owner's review of the guardian. */
export function useUpdateLevels(userId: string): Action<[levels: Partial<PermissionsRead>]> {
  const { account, refresher } = useMembership()
  return useAction(async (levels) => {
    await account.api.patch(`/members/${userId}/permissions`, levels)
    await refresher.refreshScope('account')
  })
}
