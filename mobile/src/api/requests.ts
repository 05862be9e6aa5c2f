import type { QueryClient } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { useMemo } from 'react'

import { defineQuery, definePagedQuery } from './queries'
import type {
  HolidayRequestCreate,
  HolidayRequestRead,
  PatternRequestCreate,
  PatternRequestRead,
  RequestStatus,
  ScheduleRequestRead,
  SwapDraftList,
  SwapRequestCreate,
  SwapRequestRead,
} from './schema'
import { usePagedList } from '@/hooks/usePagedList'
import { useMembership } from '@/sync/contexts'
import { buildQueuedRecord, type OverlayRules } from '@/sync/overlay'
import type { Synced, WriteRequest } from '@/sync/types'
import { useOverlaidList, type ListResult } from '@/sync/useOverlaidList'
import { formatRequestLabel, getRequestDates } from '@/utils/requestText'

export type ParentRequest = HolidayRequestRead | PatternRequestRead | SwapRequestRead
export type HolidayValues = Omit<HolidayRequestCreate, 'id'> & { kind: 'holiday' }
export type PatternValues = Required<Omit<PatternRequestCreate, 'id'>>
export type SwapValues = Required<Omit<SwapRequestCreate, 'id'>>
export type RequestValues = HolidayValues | PatternValues | SwapValues

const RECORD_TYPE = 'request'
const PAGE_SIZE = 50
const PATH_BY_KIND = { holiday: '/holiday-requests', pattern: '/schedule-requests', swap: '/schedule-requests' }
const STATUS_BY_ACTION = { approve: 'approved', decline: 'declined', withdraw: 'withdrawn' } as const

export type RequestAction = keyof typeof STATUS_BY_ACTION

// The server lists pending requests first and then the latest dates, so the first pages hold what is still ahead.
const holidayRequestsQuery = definePagedQuery<HolidayRequestRead>('calendar', PATH_BY_KIND.holiday, {
  limit: PAGE_SIZE,
})
const scheduleRequestsQuery = definePagedQuery<ScheduleRequestRead>('calendar', PATH_BY_KIND.swap, { limit: PAGE_SIZE })

export function fetchRequests(queryClient: QueryClient): Promise<unknown> {
  return Promise.all([
    queryClient.fetchInfiniteQuery(holidayRequestsQuery),
    queryClient.fetchInfiniteQuery(scheduleRequestsQuery),
  ])
}

export function defineRestoringSwapsQuery(holidayId: string) {
  return defineQuery<SwapDraftList>('calendar', `${PATH_BY_KIND.holiday}/${holidayId}/restoring-swaps`)
}

const overlayRules: OverlayRules<ParentRequest> = {
  buildRecord: (write) => ({
    ...buildQueuedRecord<ParentRequest>(write),
    ...getRequestDates(write.body as RequestValues),
    requesterId: write.userId,
    status: 'pending',
  }),
  applyAction(request, write) {
    if (request.status !== 'pending') return request
    const status: RequestStatus = STATUS_BY_ACTION[write.action as RequestAction]
    const responderId = status === 'withdrawn' ? null : write.userId
    const responseNote = (write.body?.note as string | undefined) ?? null
    return { ...request, status, responderId, responseNote, respondedAt: write.queuedAt }
  },
}

export interface RequestList extends ListResult<ParentRequest> {
  hasMore: boolean
  loadMore(): void
}

/** Requests of all kinds, in no particular order. For parents only. */
export function useRequests(): RequestList {
  const holidays = usePagedList(holidayRequestsQuery)
  const schedules = usePagedList(scheduleRequestsQuery)
  const data = useMemo<ParentRequest[] | undefined>(
    () => holidays.data && schedules.data && [...holidays.data, ...schedules.data],
    [holidays.data, schedules.data]
  )
  const error = holidays.error ?? schedules.error
  const refetch = () => Promise.all([holidays.refetch(), schedules.refetch()])

  return {
    ...useOverlaidList({ data, error, refetch }, RECORD_TYPE, overlayRules),
    hasMore: holidays.hasMore || schedules.hasMore,
    loadMore() {
      holidays.loadMore()
      schedules.loadMore()
    },
  }
}

/** The soonest comes first. For parents only. */
export function usePendingRequests(): Synced<ParentRequest>[] {
  return (useRequests().data ?? [])
    .filter((request) => request.status === 'pending')
    .sort((first, second) => first.startDate.localeCompare(second.startDate))
}

interface RequestWriter {
  createRequest(values: RequestValues): Promise<void>
  changeStatus(request: ParentRequest, action: RequestAction, note?: string | null): Promise<void>
}

export function useRequestWriter(): RequestWriter {
  const { queue } = useMembership()
  const describeRequest = (recordId: string, values: RequestValues) =>
    ({
      channel: 'record',
      scope: 'calendar',
      recordType: RECORD_TYPE,
      recordId,
      // The latest approval decides a night, so approvals must reach the server in the user's order.
      orderingKey: RECORD_TYPE,
      method: 'POST',
      label: formatRequestLabel(values),
    }) satisfies Partial<WriteRequest>

  return {
    createRequest(values) {
      const id = randomUUID()
      return queue.enqueue({
        ...describeRequest(id, values),
        action: 'create',
        referencedIds: values.childIds,
        path: PATH_BY_KIND[values.kind],
        body: { ...values, id },
      })
    },
    changeStatus: (request, action, note) =>
      queue.enqueue({
        ...describeRequest(request.id, request),
        action,
        referencedIds: [],
        path: `${PATH_BY_KIND[request.kind]}/${request.id}/${action}`,
        body: note ? { note } : {},
      }),
  }
}
