/** Shows each alert once, whether it arrives over the socket or a background task collects it. */
import { refreshReminders } from './reminders/scheduleReminders'
import { createApiClient } from '@/api/client'
import { hasErrorCode } from '@/api/errors'
import { UNSEEN_SUMMARY_PATH } from '@/api/notifications'
import type { Alert, UnseenSummary } from '@/api/schema'
import type { Services } from '@/services/types'
import { createConnectivityStore } from '@/stores/connectivity'
import { createSessionStore, type Session } from '@/stores/session'

/** The server's `createdAt` of the latest alert that this phone has shown, in epoch milliseconds. */
const LAST_ALERT_TIME_KEY = 'lastAlertTime'

async function readLastAlertTime({ keyValueStorage }: Services): Promise<number> {
  return Number(await keyValueStorage.getItem(LAST_ALERT_TIME_KEY))
}

/** Keeps the background task from showing `alerts`. */
export async function markAlertsShown(services: Services, alerts: Alert[]): Promise<void> {
  const latestTime = Math.max(...alerts.map((alert) => Date.parse(alert.createdAt)))
  if (latestTime > (await readLastAlertTime(services))) {
    await services.keyValueStorage.setItem(LAST_ALERT_TIME_KEY, String(latestTime))
  }
}

export async function showAlerts(services: Services, alerts: Alert[]): Promise<void> {
  if ((await services.notifications.getPermission()) !== 'granted') return
  for (const alert of alerts) await services.notifications.showAlert(alert)
  await markAlertsShown(services, alerts)
}

/** Sets the icon's badge, and removes the alerts that have been seen or are no longer permitted. */
export async function applySummary({ notifications }: Services, { alerts, badgeCount }: UnseenSummary): Promise<void> {
  await notifications.dismissAlertsExcept(alerts.map((alert) => alert.target.recordId))
  await notifications.setBadgeCount(badgeCount)
}

export function clearAlerts(services: Services): Promise<void> {
  return applySummary(services, { unseenCount: 0, badgeCount: 0, alerts: [] })
}

/** The background task. It runs without React, possibly in a process that has no screen. */
export async function collectAlerts(services: Services): Promise<void> {
  const sessionStore = createSessionStore(services)
  await sessionStore.getState().restoreSession()
  const { session, expireSession } = sessionStore.getState()
  if (!session) return
  try {
    await refreshNotifications(services, session)
  } catch (error) {
    if (!hasErrorCode(error, 'unauthenticated')) throw error
    // After a remote sign-out the phone would otherwise keep showing reminders, and open its cache offline.
    await expireSession(session.token)
    await clearAlerts(services)
  }
}

async function refreshNotifications(services: Services, { token, userId }: Session): Promise<void> {
  const api = createApiClient({ baseUrl: services.apiBaseUrl, connectivity: createConnectivityStore(), token })
  const { data: summary } = await api.get<UnseenSummary>(UNSEEN_SUMMARY_PATH)

  const lastAlertTime = await readLastAlertTime(services)
  await showAlerts(services, summary.alerts.filter((alert) => Date.parse(alert.createdAt) > lastAlertTime).reverse())
  await services.notifications.setBadgeCount(summary.badgeCount)
  await refreshReminders(services, api, userId)
}
