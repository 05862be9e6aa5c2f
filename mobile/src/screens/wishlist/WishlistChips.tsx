import { useTranslation } from 'react-i18next'

import type { WishlistItem } from '@/api/wishlist'
import { Chip } from '@/components/Chip'
import { SyncChip } from '@/components/SyncChip'
import { useMembers } from '@/hooks/useMembers'
import { useAccount } from '@/sync/contexts'

export function WishlistChips({ item }: { item: WishlistItem }) {
  const { t } = useTranslation()
  const { userId } = useAccount()
  const { getMemberName } = useMembers()
  const buyerText =
    item.boughtBy === userId
      ? t('wishlist.boughtByYou')
      : t('wishlist.boughtBy', { name: getMemberName(item.boughtBy) })
  return (
    <>
      {item.status === 'bought' && <Chip tone="success" icon="check" label={buyerText} />}
      <SyncChip status={item.syncStatus} />
    </>
  )
}
