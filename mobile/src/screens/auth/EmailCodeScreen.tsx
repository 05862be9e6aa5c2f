import { useTranslation } from 'react-i18next'

import { codeFormSchema, codeSchema } from './authForms'
import { codeInputProps } from './inputProps'
import { ResendCodeButton } from './ResendCodeButton'
import { StepScreen } from './StepScreen'
import { SubmitButton } from './SubmitButton'
import { hasErrorCode } from '@/api/errors'
import { useSignIn } from '@/api/signIn'
import { TextField } from '@/components/form/TextField'
import { useZodForm } from '@/components/form/useZodForm'
import { useAction } from '@/hooks/useAction'
import type { ScreenProps } from '@/navigation/routes'
import { formatEmailAddress } from '@/utils/text'

export function EmailCodeScreen({ route, navigation }: ScreenProps<'EmailCode'>) {
  const { email } = route.params
  const { t } = useTranslation()
  const signIn = useSignIn()
  const form = useZodForm(codeFormSchema, { code: '' })

  const submission = useAction<[]>(
    form.handleSubmit(async ({ code }) => {
      try {
        await signIn('/auth/verify-code', { email, code })
      } catch (error) {
        if (!hasErrorCode(error, 'account_not_found')) throw error
        navigation.navigate('SignUp', { email, code })
      }
    })
  )

  function submitIfComplete(text: string): void {
    if (codeSchema.safeParse(text).success) void submission.run()
  }

  return (
    <StepScreen title={t('auth.codeTitle')} message={t('auth.codeSent', { email: formatEmailAddress(email) })}>
      <TextField
        control={form.control}
        name="code"
        label={t('auth.code')}
        autoFocus
        onChangeText={submitIfComplete}
        {...codeInputProps}
      />
      <SubmitButton label={t('auth.continue')} action={submission} />
      <ResendCodeButton email={email} />
    </StepScreen>
  )
}
