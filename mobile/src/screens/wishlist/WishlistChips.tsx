import { useTranslation } from 'react-i18next'

import type { WishlistItem } from '@/api/wishlist'
import { Chip } from '@/components/Chip'
import { SyncChip } from '@/components/SyncChip'
import { useMembers } from '@/hooks/useMembers'

export function WishlistChips({ item }: { item: WishlistItem }) {
  const { t } = useTranslation()
  const buyerText = t('wishlist.boughtBy', { name: useMembers().getNameOrYouInSentence(item.boughtBy) })
  return (
    <>
      {item.status === 'bought' && <Chip tone="success" icon="check" label={buyerText} />}
      <SyncChip status={item.syncStatus} />
    </>
  )
}
