import { useTranslation } from 'react-i18next'

import { createWishlistFormSchema, getWishlistFormDefaults } from './wishlistForm'
import { useWishlist, useWishlistWriter, type WishlistItem } from '@/api/wishlist'
import { AmountField } from '@/components/form/AmountField'
import { ChoiceField } from '@/components/form/ChoiceField'
import { FormScreen } from '@/components/form/FormScreen'
import { RecordLoader } from '@/components/form/RecordLoader'
import { TextField } from '@/components/form/TextField'
import { useZodForm } from '@/components/form/useZodForm'
import { useChildNames } from '@/hooks/useChildNames'
import { useFamily } from '@/hooks/useFamily'
import type { ScreenProps } from '@/navigation/routes'
import { selectRecord } from '@/sync/useOverlaidList'

export function WishlistFormScreen({ route: { params } }: ScreenProps<'WishlistForm'>) {
  const { t } = useTranslation()
  const query = selectRecord(useWishlist(), params.itemId)
  if (!params.itemId) return <WishlistForm childId={params.childId} />
  return (
    <RecordLoader title={t('wishlist.editTitle')} query={query}>
      {(item) => <WishlistForm item={item} />}
    </RecordLoader>
  )
}

function WishlistForm({ item, childId }: { item?: WishlistItem; childId?: string }) {
  const { t } = useTranslation()
  const { currency } = useFamily()
  const { children } = useChildNames()
  const { createRecord, updateRecord } = useWishlistWriter()
  const onlyChildId = children.length === 1 ? children[0]?.id : undefined
  const defaults = getWishlistFormDefaults(item ?? { childId: childId ?? onlyChildId })
  const form = useZodForm(createWishlistFormSchema(currency), defaults)
  const { control, setFocus } = form

  return (
    <FormScreen
      title={item ? t('wishlist.editTitle') : t('wishlist.add')}
      form={form}
      onSubmit={(values) => (item ? updateRecord(item, values) : createRecord(values))}
    >
      <TextField
        control={control}
        name="title"
        label={t('wishlist.titleLabel')}
        autoFocus={!item}
        onNext={() => setFocus('estPrice')}
      />
      <ChoiceField
        control={control}
        name="childId"
        label={t('fields.childId')}
        options={children.map((child) => ({ value: child.id, label: child.name }))}
      />
      <AmountField
        control={control}
        name="estPrice"
        label={t('fields.estPrice')}
        placeholder={t('wishlist.optionalPlaceholder')}
        currency={currency}
        onNext={() => setFocus('url')}
      />
      <TextField
        control={control}
        name="url"
        label={t('fields.url')}
        placeholder={t('wishlist.optionalPlaceholder')}
        icon="link"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
    </FormScreen>
  )
}
