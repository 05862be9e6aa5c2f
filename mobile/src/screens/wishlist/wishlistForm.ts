import { t } from 'i18next'
import { z } from 'zod/v3'

import { normalizeLink } from './links'
import type { WishlistItemRead } from '@/api/schema'
import { formatAmountInput, parseAmount } from '@/utils/amountInput'
import { createOptionalTextSchema, createRequiredTextSchema, TEXT_LIMITS } from '@/utils/validation'

// The server accepts 2000 characters, including the scheme that `normalizeLink` adds.
const MAX_LINK_LENGTH = 1990

export function createWishlistFormSchema(currency: string) {
  return z.object({
    title: createRequiredTextSchema(TEXT_LIMITS.title, t('wishlist.titleRequired')),
    childId: z.string().min(1, t('wishlist.childRequired')),
    url: createOptionalTextSchema(MAX_LINK_LENGTH).transform((text, context) => {
      const url = text && normalizeLink(text)
      if (url === undefined) context.addIssue({ code: 'custom', message: t('wishlist.linkInvalid') })
      return url
    }),
    estPrice: z.string().transform((text, context) => {
      if (!text.trim()) return null
      const { amount, error } = parseAmount(text, currency)
      if (error) context.addIssue({ code: 'custom', message: error })
      return amount
    }),
  })
}

export function getWishlistFormDefaults(item: Partial<WishlistItemRead>) {
  return {
    title: item.title ?? '',
    childId: item.childId ?? '',
    url: item.url ?? '',
    estPrice: formatAmountInput(item.estPrice),
  }
}
