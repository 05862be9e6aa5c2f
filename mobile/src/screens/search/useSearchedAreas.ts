import type { Area } from '@/api/areas'
import { usePermissions } from '@/hooks/usePermissions'

const SEARCHED_AREAS: Area[] = ['messages', 'timeline', 'calendar', 'documents', 'contacts', 'expenses']

/** The areas that search covers for this member. */
export function useSearchedAreas(): Area[] {
  return SEARCHED_AREAS.filter(usePermissions().canView)
}
