import { useQuery } from '@tanstack/react-query'

import { usePendingRequests } from '@/api/requests'
import { activePatternsQuery } from '@/api/schedule'

/** Whether the family has neither an approved nor a proposed pattern. For parents only. */
export function useNeedsSchedule(): boolean {
  const activePatterns = useQuery(activePatternsQuery).data
  const hasProposal = usePendingRequests().some((request) => request.kind === 'pattern')
  return activePatterns?.items.length === 0 && !hasProposal
}
