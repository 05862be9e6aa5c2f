import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { countPackedItems } from './countPackedItems'
import { usePackingItems } from '@/api/packingItems'
import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { MIN_TOUCH_SIZE, spacing } from '@/constants/layout'
import { usePermissions } from '@/hooks/usePermissions'

export function PackingLink() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { canEdit } = usePermissions()
  const items = usePackingItems().data
  const emptyLabel = items && canEdit('calendar') ? t('packing.todayEmpty') : t('packing.title')

  return (
    <Touchable onPress={() => navigation.navigate('PackingList')} style={styles.link}>
      <Icon name="check-square" size={18} />
      <Text variant="button" style={styles.label}>
        {items?.length ? t('packing.todayProgress', countPackedItems(items)) : emptyLabel}
      </Text>
      <Icon name="chevron-right" />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: { flex: 1 },
})
