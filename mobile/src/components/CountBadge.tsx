import { t } from 'i18next'
import { StyleSheet, View } from 'react-native'

import { Text } from './Text'
import { radii } from '@/constants/layout'
import { useColors } from '@/hooks/useColors'

const MAX_SHOWN_COUNT = 99

export function formatBadgeCount(count: number): string {
  return count > MAX_SHOWN_COUNT ? t('messages.cappedCount', { count: MAX_SHOWN_COUNT }) : String(count)
}

/** Decorative. The enclosing control's label states the count. */
export function CountBadge({ count }: { count: number }) {
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: useColors().primary }]}>
      <Text variant="chip" color="onPrimary" allowFontScaling={false} isCentered>
        {formatBadgeCount(count)}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { minWidth: 22, height: 22, paddingHorizontal: 6, borderRadius: radii.pill, justifyContent: 'center' },
})
