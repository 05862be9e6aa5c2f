import { familyQuery } from '@/api/family'
import type { FamilyRead } from '@/api/schema'
import type { Account } from '@/sync/account'

/** Runs a request that starts or ends a membership and stores the resulting family, which changes the navigator. */
export async function changeFamily({ queryClient }: Account, request: () => Promise<FamilyRead | null>): Promise<void> {
  const filters = { queryKey: familyQuery.queryKey }
  try {
    const family = await request()
    // A fetch that is in flight can predate the change.
    await queryClient.cancelQueries(filters)
    queryClient.setQueryData(familyQuery.queryKey, family)
  } catch (error) {
    // The server may have applied this request, or an earlier one whose response was lost.
    void queryClient.invalidateQueries(filters)
    throw error
  }
}
