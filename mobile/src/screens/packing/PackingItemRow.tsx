import { selectionAsync } from 'expo-haptics'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { usePackingItemWriter } from '@/api/packingItems'
import type { PackingItemRead } from '@/api/schema'
import { Icon } from '@/components/Icon'
import { IconButton } from '@/components/IconButton'
import { SyncChip } from '@/components/SyncChip'
import { Text } from '@/components/Text'
import { showErrorToast } from '@/components/Toast'
import { Touchable } from '@/components/Touchable'
import { spacing } from '@/constants/layout'
import { usePermissions } from '@/hooks/usePermissions'
import { useRecordMenu } from '@/hooks/useRecordMenu'
import type { Synced } from '@/sync/types'

export function PackingItemRow({ item }: { item: Synced<PackingItemRead> }) {
  const { t } = useTranslation()
  const { canEdit, canEditRecord } = usePermissions()
  const { updateRecord, deleteRecord } = usePackingItemWriter()
  const openMenu = useRecordMenu({
    recordId: item.id,
    label: item.name,
    editLabel: t('common.edit'),
    deleteLabel: t('packing.deleteItem'),
    form: { name: 'PackingItemForm', params: { itemId: item.id } },
    deleteRecord: () => deleteRecord(item),
  })

  function togglePacked(): void {
    void selectionAsync()
    updateRecord(item, { isPacked: !item.isPacked }).catch(showErrorToast)
  }

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={item.name}
        accessibilityHint={item.syncStatus && t(`sync.status.${item.syncStatus}`)}
        aria-checked={item.isPacked}
        disabled={!canEdit('calendar')}
        onPress={togglePacked}
        style={styles.checkbox}
      >
        <Icon
          name={item.isPacked ? 'check-circle' : 'circle'}
          size={24}
          color={item.isPacked ? 'success' : 'textTertiary'}
        />
        <View style={styles.texts}>
          <Text variant="rowTitle" color={item.isPacked ? 'textTertiary' : undefined} style={styles.name}>
            {item.name}
          </Text>
          <SyncChip status={item.syncStatus} />
        </View>
      </Touchable>
      {canEditRecord('calendar', item) && (
        <View style={styles.menu}>
          <IconButton
            icon="more-horizontal"
            variant="plain"
            label={t('packing.itemOptions', { name: item.name })}
            onPress={openMenu}
          />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  checkbox: {
    flex: 1,
    minHeight: 54,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  // The chip moves below a name that leaves it no room.
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  name: { flexGrow: 1, flexShrink: 1 },
  menu: { marginRight: -spacing.md },
})
