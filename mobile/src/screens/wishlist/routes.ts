import { WishlistFormScreen } from './WishlistFormScreen'
import { WishlistItemScreen } from './WishlistItemScreen'
import { WishlistScreen } from './WishlistScreen'
import type { ScreenDefinition } from '@/navigation/screenDefinition'

export type WishlistRoutes = {
  Wishlist: { childId?: string } | undefined
  WishlistItem: { itemId: string }
  /** Without `itemId` it adds an item, for `childId` if given. */
  WishlistForm: { itemId?: string; childId?: string }
}

export const wishlistScreens: ScreenDefinition[] = [
  { name: 'Wishlist', component: WishlistScreen, area: 'wishlist' },
  { name: 'WishlistItem', component: WishlistItemScreen, area: 'wishlist' },
  { name: 'WishlistForm', component: WishlistFormScreen, area: 'wishlist', requires: 'edit', isModal: true },
]
