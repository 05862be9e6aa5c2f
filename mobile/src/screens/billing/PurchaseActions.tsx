import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo } from 'react-native'

import { buyUnlock, completeInterruptedUnlock, restoreUnlock, type UnlockOutcome } from './unlock'
import { usePrice } from './usePrice'
import { Button } from '@/components/Button'
import { ErrorNotice, Notice } from '@/components/Notice'
import { useAction } from '@/hooks/useAction'
import { useAccount } from '@/sync/contexts'

const STEPS = { buy: buyUnlock, restore: restoreUnlock, check: completeInterruptedUnlock }

const NOTICE_STYLES = {
  paid: { tone: 'success', icon: 'check-circle' },
  pending: { tone: 'warning', icon: 'clock' },
  unconfirmed: { tone: 'warning', icon: 'clock' },
  failed: { tone: 'warning', icon: 'alert-circle' },
  storeUnavailable: { tone: 'warning', icon: 'alert-circle' },
  cancelled: { tone: 'primary', icon: 'info' },
  nothingToRestore: { tone: 'primary', icon: 'info' },
} as const

/** The buy and restore buttons, below the outcome of the last attempt. */
export function PurchaseActions() {
  const { t } = useTranslation()
  const account = useAccount()
  const { price, hasFailed: hasPriceFailed, reloadPrice } = usePrice()
  const [step, setStep] = useState<keyof typeof STEPS>()
  const [outcome, setOutcome] = useState<UnlockOutcome>()

  const { run, isRunning, error } = useAction(async (nextStep: keyof typeof STEPS) => {
    setStep(nextStep)
    // During Ask to Buy there is no transaction to check, and the purchase remains pending.
    const nextOutcome = (await STEPS[nextStep](account)) ?? 'pending'
    setOutcome(nextOutcome)
    AccessibilityInfo.announceForAccessibility(t(`billing.outcomes.${nextOutcome}`))
  })

  const isWaiting = !error && (outcome === 'pending' || outcome === 'unconfirmed')
  const notice = error ? undefined : (outcome ?? (hasPriceFailed ? 'storeUnavailable' : undefined))
  const isRestoring = isRunning && step === 'restore'

  function getMainAction() {
    if (isWaiting) return { label: t('billing.checkAgain'), onPress: () => run('check') }
    if (hasPriceFailed) return { label: t('common.tryAgain'), onPress: reloadPrice }
    if (!price) return { label: t('billing.loadingPrice'), onPress: reloadPrice, isBusy: true }
    return { label: t('billing.buy', { price }), onPress: () => run('buy') }
  }

  return (
    <>
      <ErrorNotice error={error} />
      {notice && (isWaiting || !isRunning) && (
        <Notice {...NOTICE_STYLES[notice]} message={t(`billing.outcomes.${notice}`)} />
      )}
      <Button isBusy={isRunning && !isRestoring} isDisabled={isRestoring} {...getMainAction()} />
      <Button
        variant="plain"
        label={t('billing.restore')}
        onPress={() => run('restore')}
        isBusy={isRestoring}
        isDisabled={isRunning && !isRestoring}
        isCompact
      />
    </>
  )
}
