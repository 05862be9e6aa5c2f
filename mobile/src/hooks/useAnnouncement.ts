import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Screen readers read `message` whenever it appears or changes. On iOS no role or live region does that. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message)
  }, [message])
}
