import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { getLinkHost } from './links'
import { usePurchaseActions } from './usePurchaseActions'
import { WishlistChips } from './WishlistChips'
import type { WishlistItem } from '@/api/wishlist'
import { Button } from '@/components/Button'
import { ChipRow } from '@/components/ChipRow'
import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { MIN_TOUCH_SIZE, spacing } from '@/constants/layout'
import { useFamily } from '@/hooks/useFamily'
import { useFontScale } from '@/hooks/useFontScale'
import { usePermissions } from '@/hooks/usePermissions'
import { formatMoney } from '@/utils/money'
import { joinDetails } from '@/utils/text'

/** At a font scale of 1. If the button would leave less for the texts, it moves below them. */
const MIN_TEXT_WIDTH = 120

export function WishlistRow({ item }: { item: WishlistItem }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { currency } = useFamily()
  const { fontScale } = useFontScale()
  const { buyItem } = usePurchaseActions(item)
  const canBuy = usePermissions().canEdit('wishlist') && item.status === 'wanted'
  const details = joinDetails(item.estPrice && formatMoney(item.estPrice, currency), item.url && getLinkHost(item.url))

  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate('WishlistItem', { itemId: item.id })}
        style={[styles.link, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}
      >
        <View style={styles.texts}>
          <Text variant="rowTitle" color={item.status === 'bought' ? 'textTertiary' : undefined} numberOfLines={3}>
            {item.title}
          </Text>
          {details ? <Text variant="caption">{details}</Text> : null}
          <ChipRow>
            <WishlistChips item={item} />
          </ChipRow>
        </View>
        {!canBuy && <Icon name="chevron-right" color="textTertiary" />}
      </Touchable>
      {canBuy && (
        <Button
          label={t('wishlist.markBought')}
          accessibilityLabel={t('wishlist.markItemBought', { title: item.title })}
          variant="secondary"
          isCompact
          onPress={buyItem}
          style={styles.button}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm, paddingVertical: 10 },
  link: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
  },
  texts: { flex: 1, gap: spacing.xs },
  button: { paddingHorizontal: spacing.md },
})
