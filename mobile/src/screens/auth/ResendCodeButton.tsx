import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useRequestCode } from '@/api/signIn'
import { Button } from '@/components/Button'
import { ErrorNotice } from '@/components/Notice'
import { Text } from '@/components/Text'
import { showToast } from '@/components/Toast'
import { spacing } from '@/constants/layout'
import { useAction } from '@/hooks/useAction'

const RESEND_DELAY_MS = 30_000

/** Mount it when a code has just been sent. It counts from the clock, because timers pause in the background. */
export function ResendCodeButton({ email }: { email: string }) {
  const { t } = useTranslation()
  const requestCode = useRequestCode()
  const [sentAt, setSentAt] = useState(Date.now)
  const [now, setNow] = useState(sentAt)
  const remainingSeconds = Math.ceil((RESEND_DELAY_MS - Math.max(0, now - sentAt)) / 1000)
  const isWaiting = remainingSeconds > 0

  useEffect(() => {
    if (!isWaiting) return
    const timer = setInterval(() => setNow(Date.now()), 1000)
    return () => clearInterval(timer)
  }, [isWaiting])

  const resend = useAction(async () => {
    await requestCode(email)
    setSentAt(Date.now())
    showToast(t('auth.resent'))
  })

  if (isWaiting) {
    return (
      <Text variant="caption" isCentered style={styles.countdown}>
        {t('auth.resendIn', { count: remainingSeconds })}
      </Text>
    )
  }
  return (
    <>
      <Button label={t('auth.resend')} variant="plain" isCompact isBusy={resend.isRunning} onPress={resend.run} />
      <ErrorNotice error={resend.error} />
    </>
  )
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.md },
})
