import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'

import { IconButton } from './IconButton'
import { showToast } from './Toast'
import { toDialableNumber } from '@/utils/phone'

export function CallButton({ name, phone }: { name: string; phone: string }) {
  const { t } = useTranslation()

  function startCall(): void {
    Linking.openURL(`tel:${toDialableNumber(phone)}`).catch(() => showToast(t('common.callFailed', { phone })))
  }

  return <IconButton icon="phone-call" variant="tinted" label={t('common.call', { name })} onPress={startCall} />
}
