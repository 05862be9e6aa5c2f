import { useNavigation } from '@react-navigation/native'
import type { UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { emailInputProps } from './inputProps'
import { SubmitButton } from './SubmitButton'
import { useRequestCode } from '@/api/signIn'
import { TextField } from '@/components/form/TextField'
import { useAction } from '@/hooks/useAction'

/** Signing in and signing up start alike. The server tells them apart only once the code is verified. */
export function CodeRequestForm({ form }: { form: UseFormReturn<{ email: string }> }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const requestCode = useRequestCode()
  const submission = useAction<[]>(
    form.handleSubmit(async ({ email }) => {
      await requestCode(email)
      navigation.navigate('EmailCode', { email })
    })
  )

  return (
    <>
      <TextField
        control={form.control}
        name="email"
        label={t('fields.email')}
        placeholder={t('auth.emailPlaceholder')}
        returnKeyType="send"
        onSubmitEditing={() => submission.run()}
        {...emailInputProps}
      />
      <SubmitButton label={t('auth.emailCode')} action={submission} />
    </>
  )
}
