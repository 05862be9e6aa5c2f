import type { ParentRequest } from '@/api/requests'
import type { RequestStatus } from '@/api/schema'
import type { Synced } from '@/sync/types'

const STATUSES: RequestStatus[] = ['pending', 'approved', 'declined', 'withdrawn']

export type RequestListItem =
  | { type: 'header'; key: string; status: RequestStatus }
  | { type: 'card' | 'row'; key: string; request: Synced<ParentRequest>; isFirst: boolean; isLast: boolean }

/** Flattens the four groups for a virtualized list. Pending requests go soonest first, the others latest first. */
export function groupRequests(requests: Synced<ParentRequest>[]): RequestListItem[] {
  return STATUSES.flatMap((status): RequestListItem[] => {
    const direction = status === 'pending' ? 1 : -1
    const group = requests
      .filter((request) => request.status === status)
      .sort((first, second) => direction * first.startDate.localeCompare(second.startDate))
    const items = group.map<RequestListItem>((request, index) => ({
      type: status === 'pending' ? 'card' : 'row',
      key: request.id,
      request,
      isFirst: index === 0,
      isLast: index === group.length - 1,
    }))
    return items.length > 0 ? [{ type: 'header', key: status, status }, ...items] : []
  })
}
