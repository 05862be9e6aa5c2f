import { useTranslation } from 'react-i18next'

import { resetPasswordFormSchema } from './authForms'
import { codeInputProps, usePasswordInputProps } from './inputProps'
import { ResendCodeButton } from './ResendCodeButton'
import { StepScreen } from './StepScreen'
import { SubmitButton } from './SubmitButton'
import { useSignIn } from '@/api/signIn'
import { TextField } from '@/components/form/TextField'
import { useZodForm } from '@/components/form/useZodForm'
import { useAction } from '@/hooks/useAction'
import type { ScreenProps } from '@/navigation/routes'
import { formatEmailAddress } from '@/utils/text'

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const { email } = route.params
  const { t } = useTranslation()
  const signIn = useSignIn()
  const form = useZodForm(resetPasswordFormSchema, { code: '', password: '' })
  const passwordInputProps = usePasswordInputProps('new-password')
  const submission = useAction<[]>(form.handleSubmit((values) => signIn('/auth/reset-password', { email, ...values })))

  return (
    <StepScreen title={t('auth.resetTitle')} message={t('auth.codeSent', { email: formatEmailAddress(email) })}>
      <TextField
        control={form.control}
        name="code"
        label={t('auth.code')}
        autoFocus
        onNext={() => form.setFocus('password')}
        {...codeInputProps}
      />
      <TextField
        control={form.control}
        name="password"
        label={t('auth.newPassword')}
        hint={t('auth.newPasswordHint')}
        onSubmitEditing={() => submission.run()}
        {...passwordInputProps}
      />
      <SubmitButton label={t('auth.saveAndSignIn')} action={submission} />
      <ResendCodeButton email={email} />
    </StepScreen>
  )
}
