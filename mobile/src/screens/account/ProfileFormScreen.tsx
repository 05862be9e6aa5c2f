import { useTranslation } from 'react-i18next'

import { profileFormSchema } from './accountForms'
import { invalidateAccountQueries, useProfile } from '@/api/family'
import type { UserPatch, UserRead } from '@/api/schema'
import { FormScreen } from '@/components/form/FormScreen'
import { RecordLoader } from '@/components/form/RecordLoader'
import { TextField } from '@/components/form/TextField'
import { useZodForm } from '@/components/form/useZodForm'
import { SkeletonFields } from '@/components/Skeleton'
import { useAccount } from '@/sync/contexts'

export function ProfileFormScreen() {
  const { t } = useTranslation()
  return (
    <RecordLoader title={t('account.profileTitle')} skeleton={<SkeletonFields fieldCount={2} />} query={useProfile()}>
      {(profile) => <ProfileForm profile={profile} />}
    </RecordLoader>
  )
}

function ProfileForm({ profile }: { profile: UserRead }) {
  const { t } = useTranslation()
  const { api, queryClient } = useAccount()
  const form = useZodForm(profileFormSchema, { displayName: profile.displayName, phone: profile.phone ?? '' })

  async function saveProfile(values: UserPatch): Promise<void> {
    await api.patch('/me', values)
    await invalidateAccountQueries(queryClient)
  }

  return (
    <FormScreen
      title={t('account.profileTitle')}
      offlineMessage={t('sync.offlineWithoutQueue')}
      form={form}
      onSubmit={saveProfile}
    >
      <TextField
        control={form.control}
        name="displayName"
        label={t('auth.displayName')}
        hint={t('auth.displayNameHint')}
        icon="user"
        autoComplete="given-name"
        autoCapitalize="words"
        onNext={() => form.setFocus('phone')}
      />
      <TextField
        control={form.control}
        name="phone"
        label={t('account.phone')}
        hint={t('account.phoneHint')}
        icon="phone"
        inputMode="tel"
        autoComplete="tel"
      />
    </FormScreen>
  )
}
