import { useEffect, useRef, useState, type PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { AppState } from 'react-native'

import { LockOverlay } from './LockOverlay'
import { ApiError } from '@/api/errors'
import { LockGuard } from '@/components/LockGuard'
import { useAction } from '@/hooks/useAction'
import { AppLockContext } from '@/hooks/useAppLock'
import { useServices } from '@/services/context'

/** Its value is the id of the user who enabled the lock, so another account on the phone starts without it. */
const STORAGE_KEY = 'appLockUserId'
/** A shorter absence, such as picking a photo, needs no authentication. */
const GRACE_PERIOD_MS = 60_000

/** `covered` lasts from entering the background until the length of the absence is known. */
type LockStatus = 'loading' | 'disabled' | 'unlocked' | 'covered' | 'locked'

export function AppLock({ userId, children }: PropsWithChildren<{ userId: string }>) {
  const { t } = useTranslation()
  const { deviceLock, keyValueStorage } = useServices()
  const [status, setStatus] = useState<LockStatus>('loading')
  const backgroundedAt = useRef(0)
  const isEnabled = status !== 'loading' && status !== 'disabled'
  const isHidden = status === 'covered' || status === 'locked'

  useEffect(() => {
    keyValueStorage.getItem(STORAGE_KEY).then(
      (storedUserId) => setStatus(storedUserId === userId ? 'locked' : 'disabled'),
      () => setStatus('locked')
    )
  }, [keyValueStorage, userId])

  useEffect(() => {
    if (!isEnabled) return
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') {
        backgroundedAt.current = Date.now()
        setStatus((current) => (current === 'unlocked' ? 'covered' : current))
      } else if (appState === 'active') {
        // A negative duration means that the clock was set back.
        const duration = Date.now() - backgroundedAt.current
        const nextStatus = duration >= 0 && duration < GRACE_PERIOD_MS ? 'unlocked' : 'locked'
        setStatus((current) => (current === 'covered' ? nextStatus : current))
      }
    })
    void deviceLock.setPreviewHidden(true)
    return () => {
      subscription.remove()
      void deviceLock.setPreviewHidden(false)
    }
  }, [deviceLock, isEnabled])

  /** Removing the phone's screen lock needs its passcode, so a phone without one counts as authenticated. */
  async function authenticate(): Promise<boolean> {
    return !(await deviceLock.isAvailable()) || deviceLock.authenticate(t('account.appLock.prompt'))
  }

  const unlock = useAction(async () => {
    if (await authenticate()) setStatus('unlocked')
  })

  async function setEnabled(shouldEnable: boolean): Promise<void> {
    if (shouldEnable && !(await deviceLock.isAvailable())) {
      throw new ApiError(null, { code: 'screen_lock_missing', detail: 'The device has no enrolled credential' })
    }
    if (!(await authenticate())) return
    await (shouldEnable ? keyValueStorage.setItem(STORAGE_KEY, userId) : keyValueStorage.removeItem(STORAGE_KEY))
    setStatus(shouldEnable ? 'unlocked' : 'disabled')
  }

  if (status === 'loading') return null

  return (
    <AppLockContext value={{ isEnabled, isHidden, isLocked: status === 'locked', unlock, setEnabled }}>
      <LockGuard cover={<LockOverlay />}>{children}</LockGuard>
    </AppLockContext>
  )
}
