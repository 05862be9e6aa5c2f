import { registerRootComponent } from 'expo'
import { preventAutoHideAsync } from 'expo-splash-screen'

import { App } from './App'
import type { Services } from '@/services/types'
import { collectAlerts } from '@/sync/alerts'

export function registerApp(services: Services): void {
  void preventAutoHideAsync()
  // Before any rendering, because the system can start the app for its background task alone.
  services.notifications.initialize(() => collectAlerts(services))
  registerRootComponent(() => <App services={services} />)
}
