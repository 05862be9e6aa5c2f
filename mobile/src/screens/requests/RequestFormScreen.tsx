import type { PropsWithChildren } from 'react'
import type { FieldValues, UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useRequestWriter, type RequestValues } from '@/api/requests'
import { FormScreen } from '@/components/form/FormScreen'
import { Text } from '@/components/Text'
import { showToast } from '@/components/Toast'
import { useMembers } from '@/hooks/useMembers'

interface RequestFormScreenProps<Input extends FieldValues, Output> {
  title: string
  form: UseFormReturn<Input, unknown, Output>
  buildRequest(values: Output): RequestValues
  onDone?(): void
}

/** The frame of the three request forms. It queues the request and says whether it needs agreement. */
export function RequestFormScreen<Input extends FieldValues, Output>(
  props: PropsWithChildren<RequestFormScreenProps<Input, Output>>
) {
  const { buildRequest, children, ...formProps } = props
  const { t } = useTranslation()
  const name = useMembers().otherParent?.displayName
  const { createRequest } = useRequestWriter()
  const explanation = name ? t('requests.needsAgreement', { name }) : t('requests.appliesAtOnce')

  async function submitRequest(values: Output): Promise<void> {
    await createRequest(buildRequest(values))
    if (name) showToast(explanation)
  }

  return (
    <FormScreen {...formProps} submitLabel={name ? t('requests.send') : undefined} onSubmit={submitRequest}>
      {children}
      <Text variant="caption" isCentered>
        {explanation}
      </Text>
    </FormScreen>
  )
}
