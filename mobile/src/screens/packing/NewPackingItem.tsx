import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { packingItemFormSchema } from './packingItemForm'
import { usePackingItemWriter } from '@/api/packingItems'
import { Card } from '@/components/Card'
import { TextField } from '@/components/form/TextField'
import { useZodForm } from '@/components/form/useZodForm'
import { IconButton } from '@/components/IconButton'
import { ErrorNotice } from '@/components/Notice'
import { SwitchRow } from '@/components/SwitchRow'
import { spacing } from '@/constants/layout'
import { useAction } from '@/hooks/useAction'

/** Keeps the keyboard open after each item, so that a whole list is typed in one go. */
export function NewPackingItem() {
  const { t } = useTranslation()
  const { createRecord } = usePackingItemWriter()
  const { control, handleSubmit, reset } = useZodForm(packingItemFormSchema, { name: '', isRegular: false })
  const { field: regularField } = useController({ control, name: 'isRegular' })

  const creation = useAction(() =>
    handleSubmit(async (values) => {
      await createRecord(values)
      reset({ ...values, name: '' })
    })()
  )

  return (
    <Card style={styles.card}>
      <ErrorNotice error={creation.error} />
      <TextField
        control={control}
        name="name"
        label={t('packing.newItem')}
        placeholder={t('packing.namePlaceholder')}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => creation.run()}
        trailing={
          <View style={styles.button}>
            <IconButton icon="plus" variant="primary" label={t('packing.add')} onPress={creation.run} />
          </View>
        }
      />
      <SwitchRow
        title={t('packing.regular')}
        subtitle={t('packing.regularHint')}
        value={regularField.value}
        onChange={regularField.onChange}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
  button: { marginRight: -10 },
})
