import { useTranslation } from 'react-i18next'

import type { FamilyForm } from './familyForm'
import { RegionalFields } from './RegionalFields'
import { TextField } from '@/components/form/TextField'

export function FamilyFields({ form }: { form: FamilyForm }) {
  const { t } = useTranslation()
  const { control, setFocus } = form
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('familySettings.form.name')}
        placeholder={t('familySettings.form.namePlaceholder')}
        icon="users"
        autoCapitalize="words"
        onNext={() => setFocus('homeALabel')}
      />
      <TextField
        control={control}
        name="homeALabel"
        label={t('familySettings.form.homeA')}
        placeholder={t('familySettings.form.homeAPlaceholder')}
        icon="home"
        autoCapitalize="words"
        onNext={() => setFocus('homeBLabel')}
      />
      <TextField
        control={control}
        name="homeBLabel"
        label={t('familySettings.form.homeB')}
        placeholder={t('familySettings.form.homeBPlaceholder')}
        hint={t('familySettings.form.homeHint')}
        icon="home"
        autoCapitalize="words"
      />
      <RegionalFields form={form} />
    </>
  )
}
