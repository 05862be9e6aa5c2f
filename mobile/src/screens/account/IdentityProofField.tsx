import { useController, type FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { UserRead } from '@/api/schema'
import { useRequestCode } from '@/api/signIn'
import { Button } from '@/components/Button'
import { Field, type FieldProps } from '@/components/form/Field'
import { getReturnKeyProps } from '@/components/form/returnKey'
import { TextInput } from '@/components/form/TextInput'
import { ErrorNotice } from '@/components/Notice'
import { spacing } from '@/constants/layout'
import { useAction } from '@/hooks/useAction'
import { codeInputProps, usePasswordInputProps } from '@/screens/auth/inputProps'
import { ResendCodeButton } from '@/screens/auth/ResendCodeButton'
import { formatEmailAddress } from '@/utils/text'

export interface IdentityProof {
  method: 'password' | 'unsentCode' | 'code'
  text: string
}

export function getIdentityProofDefault(profile: UserRead): IdentityProof {
  return { method: profile.hasPassword ? 'password' : 'unsentCode', text: '' }
}

type IdentityProofFieldProps<Values extends FieldValues> = Pick<
  FieldProps<Values, IdentityProof>,
  'control' | 'name'
> & {
  email: string
  onNext?(): void
}

/** Confirms a sensitive action with the current password or a fresh emailed code. */
export function IdentityProofField<Values extends FieldValues>({
  control,
  name,
  email,
  onNext,
}: IdentityProofFieldProps<Values>) {
  const { t } = useTranslation()
  const requestCode = useRequestCode()
  const passwordInputProps = usePasswordInputProps('current-password')
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name })
  const { method, text }: IdentityProof = field.value
  const label = method === 'password' ? t('account.currentPassword') : t('auth.code')
  const hints = {
    password: undefined,
    unsentCode: t('account.codeNeeded', { email: formatEmailAddress(email) }),
    code: t('auth.codeSent', { email: formatEmailAddress(email) }),
  }

  const codeRequest = useAction(async () => {
    await requestCode(email)
    field.onChange({ method: 'code', text: '' })
  })
  const requestProps = { isBusy: codeRequest.isRunning, onPress: codeRequest.run }

  return (
    <View style={styles.container}>
      <Field label={label} hint={hints[method]} error={fieldState.error?.message}>
        {method === 'unsentCode' ? (
          <Button label={t('auth.emailCode')} icon="mail" variant="secondary" {...requestProps} />
        ) : (
          <TextInput
            key={method}
            ref={ref}
            label={label}
            value={text}
            hasError={fieldState.invalid}
            onChangeText={(value) => field.onChange({ method, text: value })}
            {...getReturnKeyProps(onNext)}
            {...(method === 'code' ? codeInputProps : passwordInputProps)}
          />
        )}
      </Field>
      {method === 'password' && (
        <Button label={t('account.useCodeInstead')} variant="plain" isCompact {...requestProps} />
      )}
      {method === 'code' && <ResendCodeButton email={email} />}
      <ErrorNotice error={codeRequest.error} />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
})
