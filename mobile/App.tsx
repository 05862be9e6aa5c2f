// First, because form schemas translate their messages when their modules load.
import '@/i18n'

import { useFonts } from 'expo-font'
import { StatusBar } from 'expo-status-bar'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'

import { ErrorBoundary } from '@/components/ErrorBoundary'
import { ToastHost } from '@/components/Toast'
import { fontAssets } from '@/constants/typography'
import { useColors } from '@/hooks/useColors'
import { PendingDestinationProvider } from '@/navigation/PendingDestination'
import { RootNavigator } from '@/navigation/RootNavigator'
import { ServicesContext } from '@/services/context'
import type { Services } from '@/services/types'
import { deleteSessionCache } from '@/stores/session'
import { SessionProvider } from '@/stores/SessionProvider'

export function App({ services }: { services: Services }) {
  const colors = useColors()
  const [areFontsLoaded, fontError] = useFonts(fontAssets)
  if (!areFontsLoaded && !fontError) return null

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StatusBar style="auto" />
            <ErrorBoundary deleteCache={() => deleteSessionCache(services)}>
              <SessionProvider>
                <PendingDestinationProvider>
                  <RootNavigator />
                </PendingDestinationProvider>
              </SessionProvider>
            </ErrorBoundary>
            <ToastHost />
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
