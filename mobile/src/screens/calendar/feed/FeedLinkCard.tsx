import { setStringAsync } from 'expo-clipboard'
import { useTranslation } from 'react-i18next'
import { Linking, Platform } from 'react-native'

import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Notice } from '@/components/Notice'
import { Text } from '@/components/Text'
import { showErrorToast, showToast } from '@/components/Toast'

const GOOGLE_SUBSCRIBE_URL = 'https://calendar.google.com/calendar/r?cid='

export function FeedLinkCard({ url }: { url: string }) {
  const { t } = useTranslation()
  const webcalUrl = url.replace(/^https?:/, 'webcal:')
  const openUrl = (target: string) => Linking.openURL(target).catch(() => showToast(t('calendarFeed.openFailed')))
  const copyUrl = () => setStringAsync(url).then(() => showToast(t('calendarFeed.copied')), showErrorToast)

  return (
    <Card>
      <Notice icon="lock" message={t('calendarFeed.shownOnce')} />
      <Text variant="caption" selectable>
        {url}
      </Text>
      {Platform.OS === 'ios' ? (
        <Button label={t('calendarFeed.addToApple')} icon="calendar" onPress={() => openUrl(webcalUrl)} />
      ) : (
        <Button
          label={t('calendarFeed.addToGoogle')}
          icon="calendar"
          onPress={() => openUrl(GOOGLE_SUBSCRIBE_URL + encodeURIComponent(webcalUrl))}
        />
      )}
      <Button label={t('calendarFeed.copy')} icon="copy" variant="secondary" onPress={copyUrl} />
      <Text variant="caption">{t('calendarFeed.help')}</Text>
    </Card>
  )
}
