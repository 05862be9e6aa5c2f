import type { Home } from '@/api/schema'
import { usePermissions } from '@/hooks/usePermissions'

/** The home of the signed-in parent. */
export function useOwnHome(): Home {
  return usePermissions().isOwner ? 'A' : 'B'
}
