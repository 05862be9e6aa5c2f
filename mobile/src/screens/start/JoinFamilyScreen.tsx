import { useTranslation } from 'react-i18next'

import { joinFormSchema } from './joinForm'
import { useJoinFamily } from './useJoinFamily'
import { TextField } from '@/components/form/TextField'
import { useZodForm } from '@/components/form/useZodForm'
import { useAction } from '@/hooks/useAction'
import type { ScreenProps } from '@/navigation/routes'
import { codeInputStyle } from '@/screens/auth/inputProps'
import { StepScreen } from '@/screens/auth/StepScreen'
import { SubmitButton } from '@/screens/auth/SubmitButton'
import { formatInviteCode, parseInviteLink } from '@/utils/inviteCodes'

export function JoinFamilyScreen({ route }: ScreenProps<'JoinFamily'>) {
  const { t } = useTranslation()
  const linkedCode = route.params?.code
  return (
    <StepScreen title={t('start.join')} message={t('start.joinMessage')}>
      <JoinForm key={linkedCode} linkedCode={linkedCode} />
    </StepScreen>
  )
}

function JoinForm({ linkedCode }: { linkedCode: string | undefined }) {
  const { t } = useTranslation()
  const joinFamily = useJoinFamily()
  const form = useZodForm(joinFormSchema, { code: linkedCode ? formatInviteCode(linkedCode) : '' })
  const submission = useAction<[]>(form.handleSubmit(({ code }) => joinFamily(code)))

  function extractPastedCode(text: string): void {
    const code = parseInviteLink(text)
    if (code) form.setValue('code', formatInviteCode(code), { shouldValidate: true })
  }

  return (
    <>
      <TextField
        control={form.control}
        name="code"
        label={t('start.code')}
        placeholder={t('start.codePlaceholder')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={!linkedCode}
        returnKeyType="join"
        onChangeText={extractPastedCode}
        onSubmitEditing={() => submission.run()}
        maxFontSizeMultiplier={1.4}
        style={codeInputStyle}
      />
      <SubmitButton label={t('start.joinSubmit')} action={submission} />
    </>
  )
}
