import { useTranslation } from 'react-i18next'

import { emailFormSchema } from './authForms'
import { CodeRequestForm } from './CodeRequestForm'
import { StepScreen } from './StepScreen'
import { useZodForm } from '@/components/form/useZodForm'
import type { ScreenProps } from '@/navigation/routes'

export function CreateAccountScreen({ route }: ScreenProps<'CreateAccount'>) {
  const { t } = useTranslation()
  const form = useZodForm(emailFormSchema, route.params)
  return (
    <StepScreen title={t('auth.createAccount')} message={t('auth.createAccountMessage')}>
      <CodeRequestForm form={form} />
    </StepScreen>
  )
}
