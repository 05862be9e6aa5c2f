import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useBalanceText } from './useBalanceText'
import type { SettlementRead } from '@/api/schema'
import { useSettlementWriter } from '@/api/settlements'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { useDialogs } from '@/components/Dialog'
import { IconBadge } from '@/components/IconBadge'
import { SyncChip } from '@/components/SyncChip'
import { Text } from '@/components/Text'
import { showErrorToast } from '@/components/Toast'
import { spacing } from '@/constants/layout'
import { useFontScale } from '@/hooks/useFontScale'
import { useMembers } from '@/hooks/useMembers'
import { usePermissions } from '@/hooks/usePermissions'
import { useAccount } from '@/sync/contexts'
import type { Synced } from '@/sync/types'
import { formatDateOfInstant, formatTime } from '@/utils/formatDates'

export function SettlementCard({ settlement }: { settlement: Synced<SettlementRead> }) {
  const { t } = useTranslation()
  const { getNameOrYouInSentence } = useMembers()
  const { isLargeText } = useFontScale()
  const getBalanceText = useBalanceText()
  const { balances, createdBy, createdAt, undoneBy, undoneAt, syncStatus } = settlement
  const payments = balances.map((balance) => t('expenses.settlement.paid', getBalanceText(balance)))
  const describeChange = (userId: string | null, instant: string) => ({
    name: getNameOrYouInSentence(userId),
    time: `${formatDateOfInstant(instant, 'short')}, ${formatTime(instant)}`,
  })

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {!isLargeText && (
          <IconBadge icon={undoneAt ? 'rotate-ccw' : 'check-circle'} tone={undoneAt ? 'neutral' : 'success'} />
        )}
        <View style={styles.texts}>
          <Text variant="rowTitle" color={undoneAt ? 'textTertiary' : undefined}>
            {payments.join('\n') || t('expenses.settlement.nothingToPay')}
          </Text>
          <Text variant="caption">{t('expenses.settlement.settledBy', describeChange(createdBy, createdAt))}</Text>
          {undoneAt && (
            <Text variant="caption" color="textPrimary">
              {t('expenses.settlement.undoneBy', describeChange(undoneBy, undoneAt))}
            </Text>
          )}
          <SyncChip status={syncStatus} />
        </View>
      </View>
      {!undoneAt && syncStatus !== 'failed' && <SettlementActions settlement={settlement} />}
    </Card>
  )
}

function SettlementActions({ settlement }: { settlement: SettlementRead }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { userId } = useAccount()
  const { isParent } = usePermissions()
  const { confirmAction } = useDialogs()
  const { undoSettlement } = useSettlementWriter()
  const count = settlement.expenseIds.length
  const isParty = settlement.balances.every(({ debtorId, creditorId }) => [debtorId, creditorId].includes(userId))

  async function confirmUndo(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('expenses.settlement.undoTitle'),
      message: t('expenses.settlement.undoMessage', { count }),
      confirmLabel: t('expenses.settlement.undoConfirm'),
    })
    if (isConfirmed) await undoSettlement(settlement.id).catch(showErrorToast)
  }

  return (
    <View style={styles.actions}>
      <Button
        label={t('expenses.settlement.viewExpenses', { count })}
        variant="secondary"
        isCompact
        onPress={() => navigation.navigate('SettledExpenses', { settlementId: settlement.id })}
        style={styles.action}
      />
      {isParent && isParty && (
        <Button
          label={t('expenses.settlement.undo')}
          variant="secondary"
          isCompact
          onPress={confirmUndo}
          style={styles.action}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
})
