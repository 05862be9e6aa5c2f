import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Notice } from '@/components/Notice'
import { showErrorToast } from '@/components/Toast'
import { spacing } from '@/constants/layout'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useIsInView } from '@/hooks/useIsInView'
import { useMembers } from '@/hooks/useMembers'
import { useMembership } from '@/sync/contexts'
import { useFilteredWrites } from '@/sync/useWrites'

/** Tells the user who was first, after the server refused their "Mark bought". */
export function AlreadyBoughtNotices() {
  const { t } = useTranslation()
  const { queue } = useMembership()
  const { getMemberName } = useMembers()
  const writes = useFilteredWrites((write) => write.failure?.code === 'already_bought')
  const messages = writes.map(({ label, failure }) =>
    t('wishlist.alreadyBought', { name: getMemberName(String(failure?.currentValues?.boughtBy)), title: label })
  )
  const message = [...new Set(messages)].join('\n')
  useAnnouncement(useIsInView() ? message : null)
  if (!message) return null

  return (
    <Card style={styles.card}>
      <Notice icon="gift" message={message} />
      <Button
        label={t('wishlist.dismiss')}
        variant="secondary"
        isCompact
        onPress={() => queue.remove(writes).catch(showErrorToast)}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
})
