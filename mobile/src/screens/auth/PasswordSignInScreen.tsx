import { useTranslation } from 'react-i18next'

import { emailFormSchema, passwordSignInFormSchema } from './authForms'
import { emailInputProps, usePasswordInputProps } from './inputProps'
import { StepScreen } from './StepScreen'
import { SubmitButton } from './SubmitButton'
import { useRequestCode, useSignIn } from '@/api/signIn'
import { Button } from '@/components/Button'
import { TextField } from '@/components/form/TextField'
import { useZodForm } from '@/components/form/useZodForm'
import { ErrorNotice } from '@/components/Notice'
import { useAction } from '@/hooks/useAction'
import type { ScreenProps } from '@/navigation/routes'

export function PasswordSignInScreen({ route, navigation }: ScreenProps<'PasswordSignIn'>) {
  const { t } = useTranslation()
  const signIn = useSignIn()
  const requestCode = useRequestCode()
  const form = useZodForm(passwordSignInFormSchema, { email: route.params.email, password: '' })
  const passwordInputProps = usePasswordInputProps('current-password')

  const submission = useAction<[]>(form.handleSubmit((values) => signIn('/auth/sign-in', values)))
  const passwordReset = useAction(async () => {
    if (!(await form.trigger('email', { shouldFocus: true }))) return
    const { email } = emailFormSchema.parse(form.getValues())
    await requestCode(email)
    navigation.navigate('ResetPassword', { email })
  })

  return (
    <StepScreen title={t('auth.passwordTitle')} message={t('auth.passwordMessage')}>
      <TextField
        control={form.control}
        name="email"
        label={t('fields.email')}
        autoFocus={!route.params.email}
        onNext={() => form.setFocus('password')}
        {...emailInputProps}
      />
      <TextField
        control={form.control}
        name="password"
        label={t('auth.password')}
        autoFocus={Boolean(route.params.email)}
        returnKeyType="go"
        onSubmitEditing={() => submission.run()}
        {...passwordInputProps}
      />
      <SubmitButton label={t('auth.signIn')} action={submission} />
      <Button
        label={t('auth.forgotPassword')}
        variant="plain"
        isCompact
        isBusy={passwordReset.isRunning}
        onPress={passwordReset.run}
      />
      <ErrorNotice error={passwordReset.error} />
    </StepScreen>
  )
}
