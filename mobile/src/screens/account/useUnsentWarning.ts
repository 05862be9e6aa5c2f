import { use, useSyncExternalStore } from 'react'
import { useTranslation } from 'react-i18next'

import { MembershipContext } from '@/sync/contexts'

const subscribeToNothing = () => () => {}

/** Says how many queued writes signing out or leaving would discard. Undefined if none, or without a family. */
export function useUnsentWarning(): string | undefined {
  const { t } = useTranslation()
  const queue = use(MembershipContext)?.queue
  const count = useSyncExternalStore(
    queue?.store.subscribe ?? subscribeToNothing,
    () => queue?.getWrites().filter((write) => write.status !== 'acknowledged').length
  )
  return count ? t('account.unsent', { count }) : undefined
}
