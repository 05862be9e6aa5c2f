import { useNavigation, useRoute } from '@react-navigation/native'
import { use } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Notice } from './Notice'
import { spacing } from '@/constants/layout'
import { useIsOnline } from '@/stores/SessionProvider'
import { MembershipContext } from '@/sync/contexts'
import { useFilteredWrites } from '@/sync/useWrites'

/** The banner does not scroll, so it must leave room for the content. */
const MAX_BANNER_FONT_SCALE = 1.4

interface SyncBannerProps {
  offlineMessage?: string | null
}

/** Says that the phone is offline or that writes were not sent. Outside a family it renders nothing. */
export function SyncBanner(props: SyncBannerProps) {
  return use(MembershipContext) ? <MembershipBanner {...props} /> : null
}

function MembershipBanner({ offlineMessage }: SyncBannerProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isNotSentScreen = useRoute().name === 'NotSent'
  const showsOffline = !useIsOnline() && offlineMessage !== null
  const failedCount = useFilteredWrites((write) => write.status === 'failed').length
  const showsFailures = failedCount > 0 && !isNotSentScreen
  if (!showsOffline && !showsFailures) return null

  return (
    <View style={styles.banner}>
      {showsOffline && (
        <Notice icon="wifi-off" message={offlineMessage ?? t('sync.offline')} maxFontScale={MAX_BANNER_FONT_SCALE} />
      )}
      {showsFailures && (
        <Notice
          icon="alert-circle"
          message={t('sync.failedCount', { count: failedCount })}
          maxFontScale={MAX_BANNER_FONT_SCALE}
          onPress={() => navigation.navigate('NotSent')}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm, gap: spacing.sm },
})
