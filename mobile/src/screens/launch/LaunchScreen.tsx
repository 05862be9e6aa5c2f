import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { familyQuery } from '@/api/family'
import { QueryContent } from '@/components/QueryContent'
import { Screen } from '@/components/Screen'
import { TabHeader } from '@/components/ScreenHeader'
import { ScreenScrollView } from '@/components/ScreenScrollView'
import { SignOutButton } from '@/screens/account/SignOutButton'

/** Shown after a sign-in until the first response says whether the user has a family. */
export function LaunchScreen() {
  const { t } = useTranslation()
  const { error, refetch } = useQuery({ ...familyQuery, enabled: false })
  return (
    <Screen header={<TabHeader title={t('common.appName')} />}>
      <ScreenScrollView>
        <QueryContent query={{ data: undefined, error, refetch }}>{() => null}</QueryContent>
        {error && <SignOutButton message={t('account.signOutUnloadedMessage')} />}
      </ScreenScrollView>
    </Screen>
  )
}
