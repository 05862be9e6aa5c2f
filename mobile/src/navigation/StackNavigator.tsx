import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { hideAsync } from 'expo-splash-screen'
import { useState, type PropsWithChildren } from 'react'
import { useColorScheme } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

import { PendingDestinationOpener } from './PendingDestination'
import type { RootParamList } from './routes'
import type { ScreenDefinition } from './screenDefinition'
import { DialogProvider } from '@/components/Dialog'
import { LockGuard } from '@/components/LockGuard'
import { darkColors, lightColors, type Colors } from '@/constants/colors'

const Stack = createNativeStackNavigator<RootParamList>()

function buildTheme(baseTheme: Theme, { primary, background, surface, textPrimary, border }: Colors): Theme {
  return {
    ...baseTheme,
    colors: { primary, background, border, card: surface, text: textPrimary, notification: primary },
  }
}

const lightTheme = buildTheme(DefaultTheme, lightColors)
const darkTheme = buildTheme(DarkTheme, darkColors)

function renderLayout({ children }: PropsWithChildren) {
  return <DialogProvider>{children}</DialogProvider>
}

function renderModalLayout(props: PropsWithChildren) {
  return <LockGuard>{renderLayout(props)}</LockGuard>
}

/** The first of `screens` is the initial route. `children` mount once navigation is ready, so they can navigate. */
export function StackNavigator({ screens, children }: PropsWithChildren<{ screens: ScreenDefinition[] }>) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme
  const animation = useReducedMotion() ? 'fade' : 'default'
  const [isReady, setIsReady] = useState(false)

  function handleReady(): void {
    setIsReady(true)
    void hideAsync()
  }

  return (
    <NavigationContainer theme={theme} onReady={handleReady} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        {screens.map(({ name, component, isModal }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            layout={isModal ? renderModalLayout : renderLayout}
            options={isModal ? { presentation: 'fullScreenModal' } : {}}
          />
        ))}
      </Stack.Navigator>
      {isReady && <PendingDestinationOpener screens={screens} />}
      {isReady && children}
    </NavigationContainer>
  )
}
