import { useNavigation } from '@react-navigation/native'
import { selectionAsync } from 'expo-haptics'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { usePackingItemWriter } from '@/api/packingItems'
import type { PackingItemRead } from '@/api/schema'
import { useDialogs } from '@/components/Dialog'
import { Icon } from '@/components/Icon'
import { IconButton } from '@/components/IconButton'
import { SyncChip } from '@/components/SyncChip'
import { Text } from '@/components/Text'
import { showErrorToast } from '@/components/Toast'
import { Touchable } from '@/components/Touchable'
import { spacing } from '@/constants/layout'
import { useConfirmedDelete } from '@/hooks/useConfirmedDelete'
import { usePermissions } from '@/hooks/usePermissions'
import type { Synced } from '@/sync/types'

export function PackingItemRow({ item }: { item: Synced<PackingItemRead> }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { canEdit, canEditRecord } = usePermissions()
  const { updateRecord, deleteRecord } = usePackingItemWriter()
  const { chooseOption } = useDialogs()
  const confirmDelete = useConfirmedDelete()

  function togglePacked(): void {
    void selectionAsync()
    updateRecord(item, { isPacked: !item.isPacked }).catch(showErrorToast)
  }

  async function openMenu(): Promise<void> {
    const action = await chooseOption({
      title: item.name,
      options: [
        { value: 'edit', label: t('common.edit'), icon: 'edit-2' },
        { value: 'delete', label: t('packing.deleteItem'), icon: 'trash-2', isDestructive: true },
      ],
    })
    if (action === 'edit') navigation.navigate('PackingItemForm', { itemId: item.id })
    if (action === 'delete') {
      await confirmDelete({ recordId: item.id, label: item.name, deleteRecord: () => deleteRecord(item) })
    }
  }

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={item.name}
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
        <Text variant="rowTitle" color={item.isPacked ? 'textTertiary' : undefined} style={styles.name}>
          {item.name}
        </Text>
      </Touchable>
      <SyncChip status={item.syncStatus} />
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
  name: { flex: 1 },
  menu: { marginRight: -spacing.md },
})
