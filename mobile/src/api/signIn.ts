import { modelName, osName } from 'expo-device'

import type { CodeSignIn, PasswordReset, PasswordSignIn, SignInRead, SignUp } from './schema'
import { useAppStores, useSession } from '@/stores/SessionProvider'
import { TEXT_LIMITS } from '@/utils/validation'

interface SignInBodies {
  '/auth/verify-code': CodeSignIn
  '/auth/sign-in': PasswordSignIn
  '/auth/sign-up': SignUp
  '/auth/reset-password': PasswordReset
}

export function useRequestCode(): (email: string) => Promise<unknown> {
  const { anonymousApi } = useAppStores()
  return (email) => anonymousApi.post('/auth/request-code', { email })
}

/** Returns the function that exchanges credentials for a token and starts the session. */
export function useSignIn(): <Path extends keyof SignInBodies>(path: Path, body: SignInBodies[Path]) => Promise<void> {
  const { anonymousApi } = useAppStores()
  const startSession = useSession((state) => state.startSession)
  return async (path, body) => {
    const deviceName = (modelName || osName)?.slice(0, TEXT_LIMITS.name)
    const { data } = await anonymousApi.post<SignInRead>(path, { ...body, deviceName })
    await startSession({ token: data.token, userId: data.user.id })
  }
}
