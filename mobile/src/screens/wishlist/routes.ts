import type { ScreenDefinition } from '@/navigation/screenDefinition'

export type WishlistRoutes = {
  Wishlist: { childId?: string } | undefined
}

export const wishlistScreens: ScreenDefinition[] = []
