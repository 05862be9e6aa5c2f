import { NavigationContainerRefContext } from '@react-navigation/native'
import { use, useEffect, useEffectEvent } from 'react'

import { useOpenTarget } from './useOpenTarget'
import { useUnseenSummary } from '@/api/notifications'
import type { Alert, NotificationTarget } from '@/api/schema'
import { isAppActive, useIsAppActive } from '@/hooks/useIsAppActive'
import { applySummary, clearAlerts, markAlertsShown, showAlerts } from '@/sync/alerts'
import { useMembership } from '@/sync/contexts'

/** Connects the phone's notifications to the membership: alerts, taps and the icon's badge. */
export function NotificationEffects() {
  const { account, socket, refresher } = useMembership()
  const { services } = account
  const navigationContainer = use(NavigationContainerRefContext)
  const openTarget = useOpenTarget()
  const isActive = useIsAppActive()
  const { data: summary } = useUnseenSummary()

  const handleAlert = useEffectEvent((alert: Alert) => {
    const route = navigationContainer?.getCurrentRoute() as { name: string; params?: { threadId?: string } } | undefined
    const isOnScreen = isAppActive() && route?.name === 'Chat' && route.params?.threadId === alert.target.recordId
    if (!isOnScreen) showAlerts(services, [alert]).catch(console.warn)
  })
  useEffect(
    () =>
      socket.subscribe((frame) => {
        if (frame.type === 'notification') handleAlert(frame.notification)
      }),
    [socket]
  )

  const handleTap = useEffectEvent(async (target: NotificationTarget) => {
    openTarget(target)
    // Reading a thread marks its notification as seen.
    if (target.recordType === 'thread') return
    await account.api.post('/notifications/mark-seen', { recordId: target.recordId })
    await refresher.refreshScope('notifications')
  })
  useEffect(() => {
    services.notifications.scheduleBackgroundTask().catch(console.warn)
    const unsubscribe = services.notifications.subscribeToTaps((target) => void handleTap(target).catch(console.warn))
    return () => {
      unsubscribe()
      // Nothing of a family stays on the lock screen after signing out or leaving.
      clearAlerts(services).catch(console.warn)
    }
  }, [services])

  useEffect(() => {
    if (!summary) return
    applySummary(services, summary).catch(console.warn)
    // The bell has shown these.
    if (isActive) markAlertsShown(services, summary.alerts).catch(console.warn)
  }, [services, summary, isActive])

  return null
}
