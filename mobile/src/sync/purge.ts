import type { Account } from './account'
import { deleteAreaData, deleteFormerMembershipData } from './localData'
import type { Area } from '@/api/areas'
import { familyQuery, subscribeToFamily } from '@/api/family'
import type { Scope } from '@/api/queries'
import type { FamilyRead } from '@/api/schema'

/** Their responses can quote records of any area. */
const COMBINED_SCOPES: Scope[] = ['activity', 'notifications', 'search']

/** Deletes from the phone whatever the user may no longer see. Returns the unsubscribe function. */
export function purgeOnAccessChange(account: Account): () => void {
  let previousFamily = account.queryClient.getQueryData(familyQuery.queryKey)

  return subscribeToFamily(account.queryClient, (family) => {
    if (family === previousFamily) return
    const formerFamily = previousFamily
    previousFamily = family
    if (family && formerFamily?.membershipId === family.membershipId) purgeHiddenAreas(account, formerFamily, family)
    else purgeFormerMembership(account, family)
    void account.cache.save()
  })
}

function purgeFormerMembership({ queryClient, services, userId }: Account, family: FamilyRead | null): void {
  queryClient.removeQueries({ predicate: (query) => query.queryKey[0] !== 'account' })
  void deleteFormerMembershipData(services, userId, family?.membershipId)
}

function purgeHiddenAreas(
  { queryClient, services, userId }: Account,
  formerFamily: FamilyRead,
  family: FamilyRead
): void {
  const hiddenAreas = (Object.keys(family.permissions) as Area[]).filter(
    (area) => family.permissions[area] === 'none' && formerFamily.permissions[area] !== 'none'
  )
  if (hiddenAreas.length === 0) return

  for (const area of hiddenAreas) {
    queryClient.removeQueries({ queryKey: [area] })
    void deleteAreaData(services, userId, family.membershipId, area)
  }
  // The calendar shows birthdays.
  const affectedScopes = hiddenAreas.includes('children') ? [...COMBINED_SCOPES, 'calendar'] : COMBINED_SCOPES
  for (const scope of affectedScopes) void queryClient.resetQueries({ queryKey: [scope] })
}
