import type { WishlistItem } from '@/api/wishlist'
import type { ChildAppearance } from '@/hooks/useChildNames'

export type WishlistListRow =
  | { type: 'child'; key: string; child: ChildAppearance; wantedCount: number }
  | { type: 'item'; key: string; item: WishlistItem; isLast: boolean }

function compareItems(first: WishlistItem, second: WishlistItem): number {
  const boughtOrder = Number(first.status === 'bought') - Number(second.status === 'bought')
  return boughtOrder || Date.parse(second.createdAt) - Date.parse(first.createdAt)
}

/** One card per child who has items: a heading row, the wanted items, then the bought ones. */
export function buildWishlistRows(children: ChildAppearance[], items: WishlistItem[]): WishlistListRow[] {
  return children.flatMap((child): WishlistListRow[] => {
    const childItems = items.filter((item) => item.childId === child.id).sort(compareItems)
    if (childItems.length === 0) return []
    const wantedCount = childItems.filter((item) => item.status === 'wanted').length
    return [
      { type: 'child', key: child.id, child, wantedCount },
      ...childItems.map((item, index) => ({
        type: 'item' as const,
        key: item.id,
        item,
        isLast: index === childItems.length - 1,
      })),
    ]
  })
}
