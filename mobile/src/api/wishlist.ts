import { useQuery } from '@tanstack/react-query'

import { defineFullListQuery } from './queries'
import type { WishlistItemCreate, WishlistItemRead, WishlistPurchase, WishlistPurchaseUndo } from './schema'
import { useMembership } from '@/sync/contexts'
import { buildQueuedRecord, type OverlayRules } from '@/sync/overlay'
import type { RecordResource, RecordWriter } from '@/sync/recordWriter'
import type { Synced } from '@/sync/types'
import { useOverlaidList, type ListResult } from '@/sync/useOverlaidList'
import { useRecordWriter } from '@/sync/useRecordWriter'

export type WishlistItem = Synced<WishlistItemRead>
export type WishlistItemValues = Omit<WishlistItemCreate, 'id'>
type ItemReference = Pick<WishlistItemRead, 'id' | 'title'>

export const wishlistQuery = defineFullListQuery<WishlistItemRead>('wishlist', '/wishlist-items')

const wishlistResource: RecordResource<WishlistItemValues> = {
  scope: 'wishlist',
  recordType: 'wishlist_item',
  path: '/wishlist-items',
  getLabel: (item) => item.title,
  getReferencedIds: (item) => [item.childId],
}

const NOT_BOUGHT = { status: 'wanted', boughtBy: null, boughtAt: null, expenseId: null } as const

const wishlistOverlayRules: OverlayRules<WishlistItemRead> = {
  buildRecord: (write) => ({ ...buildQueuedRecord<WishlistItemRead>(write), ...NOT_BOUGHT }),
  applyAction(item, { action, body, userId, queuedAt }) {
    if (action === 'mark-wanted') return { ...item, ...NOT_BOUGHT }
    if (action === 'mark-bought')
      return { ...item, ...body, status: 'bought', boughtBy: userId, boughtAt: item.boughtAt ?? queuedAt }
    return { ...item, ...body }
  },
}

export function useWishlist(): ListResult<WishlistItemRead> {
  return useOverlaidList(useQuery(wishlistQuery), wishlistResource.recordType, wishlistOverlayRules)
}

export function useWishlistWriter(): RecordWriter<WishlistItemValues> {
  return useRecordWriter(wishlistResource)
}

export function useWishlistStatusWriter() {
  const { queue } = useMembership()

  function enqueueStatus(
    item: ItemReference,
    action: 'mark-bought' | 'mark-wanted',
    body: WishlistPurchase & WishlistPurchaseUndo
  ) {
    return queue.enqueue({
      channel: 'record',
      scope: wishlistResource.scope,
      recordType: wishlistResource.recordType,
      recordId: item.id,
      referencedIds: body.expenseId ? [body.expenseId] : [],
      label: item.title,
      action,
      method: 'POST',
      path: `${wishlistResource.path}/${item.id}/${action}`,
      body,
    })
  }

  return {
    /** The buyer calls it again with `expenseId` to link an expense. */
    markBought: (item: ItemReference, expenseId?: string) => enqueueStatus(item, 'mark-bought', { expenseId }),
    /** The server refuses it if the buyer is someone other than `expectedBuyerId`. */
    markWanted: (item: ItemReference, expectedBuyerId: string | null) =>
      enqueueStatus(item, 'mark-wanted', { expectedBuyerId }),
  }
}
