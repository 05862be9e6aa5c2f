import { useTranslation } from 'react-i18next'

import { FamilyFields } from './FamilyFields'
import { familyFormSchema, getFamilyFormDefaults } from './familyForm'
import type { FamilyPatch } from '@/api/schema'
import { FormScreen } from '@/components/form/FormScreen'
import { useZodForm } from '@/components/form/useZodForm'
import { useFamily } from '@/hooks/useFamily'
import { useMembership } from '@/sync/contexts'

export function FamilyFormScreen() {
  const { t } = useTranslation()
  const { account, refresher } = useMembership()
  const form = useZodForm(familyFormSchema, getFamilyFormDefaults(useFamily()))

  async function updateFamily(values: FamilyPatch): Promise<void> {
    await account.api.patch('/family', values)
    await refresher.refreshScope('family')
  }

  return (
    <FormScreen
      title={t('familySettings.detailsTitle')}
      offlineMessage={t('sync.offlineWithoutQueue')}
      form={form}
      onSubmit={updateFamily}
    >
      <FamilyFields form={form} />
    </FormScreen>
  )
}
