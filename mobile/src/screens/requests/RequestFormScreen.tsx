import { useNavigation } from '@react-navigation/native'
import type { PropsWithChildren } from 'react'
import type { FieldValues, UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useRequestWriter, type RequestValues } from '@/api/requests'
import { EmptyState } from '@/components/EmptyState'
import { FormScreen } from '@/components/form/FormScreen'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScreenScrollView } from '@/components/ScreenScrollView'
import { Text } from '@/components/Text'
import { showToast } from '@/components/Toast'
import { useChildNames } from '@/hooks/useChildNames'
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

/** Renders the form in `children` only once the family has a child, since every request names one. */
export function ChildGuard({ children }: PropsWithChildren) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  if (useChildNames().children.length > 0) return children
  return (
    <Screen header={<ScreenHeader />}>
      <ScreenScrollView>
        <EmptyState
          icon="smile"
          title={t('requests.needsChildTitle')}
          message={t('requests.needsChildMessage')}
          action={{ label: t('children.add'), icon: 'plus', onPress: () => navigation.navigate('ChildForm') }}
        />
      </ScreenScrollView>
    </Screen>
  )
}
