import { useTranslation } from 'react-i18next'

import { changeFamily } from './changeFamily'
import type { FamilyCreate, FamilyRead } from '@/api/schema'
import { FormScreen } from '@/components/form/FormScreen'
import { useZodForm } from '@/components/form/useZodForm'
import { usePendingDestination } from '@/navigation/PendingDestination'
import { FamilyFields } from '@/screens/familySettings/FamilyFields'
import { familyFormSchema, getFamilyFormDefaults } from '@/screens/familySettings/familyForm'
import { useAccount } from '@/sync/contexts'

export function CreateFamilyScreen() {
  const { t } = useTranslation()
  const account = useAccount()
  const [, setPendingDestination] = usePendingDestination()
  const form = useZodForm(familyFormSchema, getFamilyFormDefaults())

  async function createFamily(values: FamilyCreate): Promise<false> {
    await changeFamily(account, async () => (await account.api.post<FamilyRead>('/family', values)).data)
    setPendingDestination({ name: 'ChildForm', params: undefined })
    // The family's navigator replaces this one, so the form does not close itself.
    return false
  }

  return (
    <FormScreen title={t('start.create')} submitLabel={t('start.createSubmit')} form={form} onSubmit={createFamily}>
      <FamilyFields form={form} />
    </FormScreen>
  )
}
