import { useEffect, useState } from 'react'

import { useIsInView } from '@/hooks/useIsInView'
import type { NotificationPermission } from '@/services/types'
import { useAccount } from '@/sync/contexts'

interface PermissionState {
  /** Undefined until it has been read. */
  permission: NotificationPermission | undefined
  requestPermission(): Promise<void>
}

export function useNotificationPermission(): PermissionState {
  const { api, services } = useAccount()
  const { notifications } = services
  const [permission, setPermission] = useState<NotificationPermission>()
  // The user may have answered on another screen or in the system's settings.
  const isInView = useIsInView()

  useEffect(() => {
    if (isInView) notifications.getPermission().then(setPermission, console.warn)
  }, [notifications, isInView])

  async function registerDevice(): Promise<void> {
    const token = await notifications.getDeviceToken()
    if (token) await api.post('/me/push-tokens', { token })
  }

  async function requestPermission(): Promise<void> {
    const answer = await notifications.requestPermission()
    setPermission(answer)
    // Alerts over the socket and from the background task do not depend on the registration.
    if (answer === 'granted') registerDevice().catch(console.warn)
  }

  return { permission, requestPermission }
}
