import { useTranslation } from 'react-i18next'

import { passwordFormSchema } from './accountForms'
import { getIdentityProofDefault, IdentityProofField } from './IdentityProofField'
import { invalidateAccountQueries, useProfile } from '@/api/family'
import type { PasswordUpdate, UserRead } from '@/api/schema'
import { FormScreen } from '@/components/form/FormScreen'
import { RecordLoader } from '@/components/form/RecordLoader'
import { TextField } from '@/components/form/TextField'
import { useZodForm } from '@/components/form/useZodForm'
import { SkeletonFields } from '@/components/Skeleton'
import { showToast } from '@/components/Toast'
import { usePasswordInputProps } from '@/screens/auth/inputProps'
import { useAccount } from '@/sync/contexts'

export function PasswordFormScreen() {
  const { t } = useTranslation()
  return (
    <RecordLoader title={t('account.changePassword')} skeleton={<SkeletonFields fieldCount={2} />} query={useProfile()}>
      {(profile) => <PasswordForm profile={profile} />}
    </RecordLoader>
  )
}

function PasswordForm({ profile }: { profile: UserRead }) {
  const { t } = useTranslation()
  const { api, queryClient } = useAccount()
  const form = useZodForm(passwordFormSchema, { proof: getIdentityProofDefault(profile), password: '' })
  const passwordInputProps = usePasswordInputProps('new-password')

  async function savePassword(body: PasswordUpdate): Promise<void> {
    await api.put('/me/password', body)
    showToast(t('account.passwordSaved'))
    void invalidateAccountQueries(queryClient)
  }

  return (
    <FormScreen
      title={profile.hasPassword ? t('account.changePassword') : t('account.setPassword')}
      offlineMessage={t('sync.offlineWithoutQueue')}
      form={form}
      onSubmit={({ proof, password }) => savePassword({ ...proof, password })}
    >
      <IdentityProofField
        control={form.control}
        name="proof"
        email={profile.email}
        onNext={() => form.setFocus('password')}
      />
      <TextField
        control={form.control}
        name="password"
        label={t('auth.newPassword')}
        hint={t('auth.newPasswordHint')}
        {...passwordInputProps}
      />
    </FormScreen>
  )
}
