import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'

import type { ContactRead } from '@/api/schema'
import { Tile, TileGrid } from '@/components/Tile'
import { showToast } from '@/components/Toast'
import { toDialableNumber } from '@/utils/phone'

export function ContactActions({ contact: { phone, email } }: { contact: ContactRead }) {
  const { t } = useTranslation()
  const openUrl = (url: string) => void Linking.openURL(url).catch(() => showToast(t('contacts.noApp')))
  if (!phone && !email) return null

  return (
    <TileGrid>
      {phone ? (
        <>
          <Tile
            icon="phone-call"
            label={t('contacts.call')}
            onPress={() => openUrl(`tel:${toDialableNumber(phone)}`)}
          />
          <Tile
            icon="message-circle"
            label={t('contacts.text')}
            onPress={() => openUrl(`sms:${toDialableNumber(phone)}`)}
          />
        </>
      ) : null}
      {email ? <Tile icon="mail" label={t('fields.email')} onPress={() => openUrl(buildMailtoUrl(email))} /> : null}
    </TileGrid>
  )
}

/** An address may hold `?` and `&`, which would otherwise add headers to the mail. */
function buildMailtoUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`
}
