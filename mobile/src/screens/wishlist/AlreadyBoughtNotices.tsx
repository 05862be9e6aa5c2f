import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/Button'
import { Notice } from '@/components/Notice'
import { showErrorToast } from '@/components/Toast'
import { spacing } from '@/constants/layout'
import { useMembers } from '@/hooks/useMembers'
import { useMembership } from '@/sync/contexts'
import { useFilteredWrites } from '@/sync/useWrites'

/** Tells the user who was first, after the server refused their "Mark bought". */
export function AlreadyBoughtNotices() {
  const { t } = useTranslation()
  const { queue } = useMembership()
  const { getMemberName } = useMembers()
  const writes = useFilteredWrites((write) => write.failure?.code === 'already_bought')
  if (writes.length === 0) return null

  const messages = writes.map(({ label, failure }) =>
    t('wishlist.alreadyBought', { name: getMemberName(String(failure?.currentValues?.boughtBy)), title: label })
  )
  return (
    <View style={styles.row}>
      <View style={styles.notice}>
        <Notice tone="primary" icon="gift" message={[...new Set(messages)].join('\n')} />
      </View>
      <Button label={t('wishlist.dismiss')} isCompact onPress={() => queue.remove(writes).catch(showErrorToast)} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  notice: { flex: 1 },
})
