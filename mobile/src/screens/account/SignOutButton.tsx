import { useTranslation } from 'react-i18next'

import { useUnsentWarning } from './useUnsentWarning'
import { ConfirmedActionButton } from '@/components/ConfirmedActionButton'
import { useSession } from '@/stores/SessionProvider'
import { useAccount } from '@/sync/contexts'

/** `message` replaces the default explanation, for a screen that cannot count the queued writes. */
export function SignOutButton({ message }: { message?: string }) {
  const { t } = useTranslation()
  const { api } = useAccount()
  const endSession = useSession((state) => state.endSession)
  const unsentWarning = useUnsentWarning()

  async function signOut(): Promise<void> {
    // The session ends first, or the revocation would count as an expiry, which keeps the queue.
    await endSession()
    // Signing out works offline. The token is then deleted from the phone and expires unused.
    await api.post('/auth/sign-out').catch(() => {})
  }

  return (
    <ConfirmedActionButton
      label={t('account.signOut')}
      title={t('account.signOutTitle')}
      message={unsentWarning ?? message ?? t('account.signOutMessage')}
      confirmLabel={unsentWarning ? t('account.signOutAnyway') : t('account.signOut')}
      onConfirm={signOut}
    />
  )
}
