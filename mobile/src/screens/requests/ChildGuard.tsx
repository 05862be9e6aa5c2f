import { useNavigation } from '@react-navigation/native'
import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScreenScrollView } from '@/components/ScreenScrollView'
import { useChildNames } from '@/hooks/useChildNames'

/** Renders the form in `children` only once the family has a child, since every request names one. */
export function ChildGuard({ title, children }: PropsWithChildren<{ title: string }>) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  if (useChildNames().children.length > 0) return children
  return (
    <Screen header={<ScreenHeader title={title} />}>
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
