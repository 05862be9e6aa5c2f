import { useTranslation } from 'react-i18next'

import { signUpFormSchema } from './authForms'
import { usePasswordInputProps } from './inputProps'
import { StepScreen } from './StepScreen'
import { SubmitButton } from './SubmitButton'
import { ApiError, hasErrorCode } from '@/api/errors'
import { useSignIn } from '@/api/signIn'
import { TextField } from '@/components/form/TextField'
import { useZodForm } from '@/components/form/useZodForm'
import { useAction } from '@/hooks/useAction'
import type { ScreenProps } from '@/navigation/routes'
import { formatEmailAddress } from '@/utils/text'

export function SignUpScreen({ route }: ScreenProps<'SignUp'>) {
  const { t } = useTranslation()
  const signIn = useSignIn()
  const form = useZodForm(signUpFormSchema, { displayName: '', password: '' })
  const passwordInputProps = usePasswordInputProps('new-password')

  const submission = useAction<[]>(
    form.handleSubmit(async (values) => {
      try {
        await signIn('/auth/sign-up', { ...route.params, ...values })
      } catch (error) {
        if (!hasErrorCode(error, 'invalid_credentials')) throw error
        throw new ApiError(400, { code: 'code_expired', detail: 'The verified code is no longer valid' })
      }
    })
  )

  return (
    <StepScreen
      title={t('auth.profileTitle')}
      message={t('auth.profileMessage', { email: formatEmailAddress(route.params.email) })}
    >
      <TextField
        control={form.control}
        name="displayName"
        label={t('auth.displayName')}
        hint={t('auth.displayNameHint')}
        icon="user"
        autoComplete="given-name"
        autoCapitalize="words"
        autoFocus
        onNext={() => form.setFocus('password')}
      />
      <TextField
        control={form.control}
        name="password"
        label={t('auth.optionalPassword')}
        hint={t('auth.optionalPasswordHint')}
        onSubmitEditing={() => submission.run()}
        {...passwordInputProps}
      />
      <SubmitButton label={t('auth.finishSignUp')} action={submission} />
    </StepScreen>
  )
}
