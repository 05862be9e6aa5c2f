import { useQuery } from '@tanstack/react-query'

import { FamilyNavigator } from './FamilyNavigator'
import type { ScreenDefinition } from './screenDefinition'
import { StackNavigator } from './StackNavigator'
import { familyQuery } from '@/api/family'
import { AppLock } from '@/screens/account/AppLock'
import { authScreens } from '@/screens/auth/routes'
import { LaunchScreen } from '@/screens/launch/LaunchScreen'
import { startScreens } from '@/screens/start/routes'
import { useSession } from '@/stores/SessionProvider'
import { AccountProvider } from '@/sync/AccountProvider'
import { MembershipProvider } from '@/sync/MembershipProvider'

const launchScreens: ScreenDefinition[] = [{ name: 'Launch', component: LaunchScreen }]

/** Each stage (signed out, without a family, in a family) has its own navigator, so no route survives a change. */
export function RootNavigator() {
  const session = useSession((state) => state.session)
  if (session === undefined) return null
  if (session === null) return <StackNavigator screens={authScreens} />
  return (
    <AccountProvider key={session.token} session={session}>
      <AppLock userId={session.userId}>
        <AccountNavigator />
      </AppLock>
    </AccountProvider>
  )
}

function AccountNavigator() {
  const { data: family } = useQuery(familyQuery)
  if (family === undefined) return <StackNavigator key="launch" screens={launchScreens} />
  if (family === null) return <StackNavigator key="start" screens={startScreens} />
  return (
    <MembershipProvider key={family.membershipId} family={family}>
      <FamilyNavigator />
    </MembershipProvider>
  )
}
