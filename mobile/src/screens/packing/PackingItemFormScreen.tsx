import { useTranslation } from 'react-i18next'

import { packingItemFormSchema } from './packingItemForm'
import { usePackingItems, usePackingItemWriter } from '@/api/packingItems'
import type { PackingItemRead } from '@/api/schema'
import { FormScreen } from '@/components/form/FormScreen'
import { RecordLoader } from '@/components/form/RecordLoader'
import { SwitchField } from '@/components/form/SwitchField'
import { TextField } from '@/components/form/TextField'
import { useZodForm } from '@/components/form/useZodForm'
import { SkeletonFields } from '@/components/Skeleton'
import type { ScreenProps } from '@/navigation/routes'
import { selectRecord } from '@/sync/useOverlaidList'

export function PackingItemFormScreen({ route }: ScreenProps<'PackingItemForm'>) {
  const { t } = useTranslation()
  const query = selectRecord(usePackingItems(), route.params.itemId)
  return (
    <RecordLoader title={t('packing.editTitle')} query={query} skeleton={<SkeletonFields fieldCount={2} />}>
      {(item) => <PackingItemForm item={item} />}
    </RecordLoader>
  )
}

function PackingItemForm({ item }: { item: PackingItemRead }) {
  const { t } = useTranslation()
  const { updateRecord } = usePackingItemWriter()
  const form = useZodForm(packingItemFormSchema, { name: item.name, isRegular: item.isRegular })

  return (
    <FormScreen title={t('packing.editTitle')} form={form} onSubmit={(values) => updateRecord(item, values)}>
      <TextField control={form.control} name="name" label={t('fields.name')} returnKeyType="done" />
      <SwitchField
        control={form.control}
        name="isRegular"
        label={t('packing.regular')}
        hint={t('packing.regularHint')}
      />
    </FormScreen>
  )
}
