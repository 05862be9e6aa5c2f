import { useTranslation } from 'react-i18next'

import { DEPARTURE_TIMEOUT_MS } from './members'
import { ConfirmedActionButton } from '@/components/ConfirmedActionButton'
import { useFamily } from '@/hooks/useFamily'
import { useUnsentWarning } from '@/screens/account/useUnsentWarning'
import { changeFamily } from '@/screens/start/changeFamily'
import { useAccount } from '@/sync/contexts'

export function LeaveFamilyButton() {
  const { t } = useTranslation()
  const account = useAccount()
  const { name, role } = useFamily()
  const unsentWarning = useUnsentWarning()
  const paragraphs = [
    t('familySettings.leaveMessage'),
    role === 'coparent' && t('familySettings.leaveCoparentMessage'),
    unsentWarning,
  ]

  async function leaveFamily(): Promise<null> {
    await account.api.post('/family/leave', undefined, { timeout: DEPARTURE_TIMEOUT_MS })
    return null
  }

  return (
    <ConfirmedActionButton
      label={t('familySettings.leave')}
      title={t('familySettings.leaveTitle', { name })}
      message={paragraphs.filter(Boolean).join('\n\n')}
      confirmLabel={t('familySettings.leaveConfirm')}
      onConfirm={() => changeFamily(account, leaveFamily)}
    />
  )
}
