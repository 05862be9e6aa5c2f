import { createContext, useEffect, useState, type PropsWithChildren } from 'react'
import { Linking } from 'react-native'

import type { Destination } from './routes'
import type { ScreenDefinition } from './screenDefinition'
import { useOpenDestination } from './useOpenDestination'
import { useRequiredContext } from '@/hooks/useRequiredContext'
import { parseInviteLink } from '@/utils/inviteCodes'

type PendingDestinationState = [Destination | null, (destination: Destination | null) => void]

const PendingDestinationContext = createContext<PendingDestinationState | null>(null)

/** Holds a destination until a navigator with its route mounts, so an invite link outlasts signing in. */
export function PendingDestinationProvider({ children }: PropsWithChildren) {
  const state = useState<Destination | null>(null)
  const [, setDestination] = state

  useEffect(() => {
    function handleUrl(url: string | null): void {
      const code = url && parseInviteLink(url)
      if (code) setDestination({ name: 'JoinFamily', params: { code } })
    }
    void Linking.getInitialURL().then(handleUrl)
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url))
    return () => subscription.remove()
  }, [setDestination])

  return <PendingDestinationContext value={state}>{children}</PendingDestinationContext>
}

export function usePendingDestination(): PendingDestinationState {
  return useRequiredContext(PendingDestinationContext, 'PendingDestinationContext')
}

export function PendingDestinationOpener({ screens }: { screens: ScreenDefinition[] }) {
  const [destination, setDestination] = usePendingDestination()
  const openDestination = useOpenDestination()

  useEffect(() => {
    if (!destination || !screens.some((screen) => screen.name === destination.name)) return
    setDestination(null)
    openDestination(destination)
  })

  return null
}
