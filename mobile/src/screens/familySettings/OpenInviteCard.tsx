import { setStringAsync } from 'expo-clipboard'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { InviteRead } from '@/api/schema'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { ConfirmedActionButton } from '@/components/ConfirmedActionButton'
import { Text } from '@/components/Text'
import { showErrorToast, showToast } from '@/components/Toast'
import { spacing } from '@/constants/layout'
import { useFamily } from '@/hooks/useFamily'
import { useServices } from '@/services/context'
import { useMembership } from '@/sync/contexts'
import { formatDateOfInstant, formatTime } from '@/utils/formatDates'
import { buildInviteLink, formatInviteCode } from '@/utils/inviteCodes'

export function OpenInviteCard({ invite }: { invite: InviteRead }) {
  const { t } = useTranslation()
  const { name } = useFamily()
  const { apiBaseUrl, sharing } = useServices()
  const { account, refresher } = useMembership()
  const code = formatInviteCode(invite.code)
  const date = formatDateOfInstant(invite.expiresAt, 'weekdayShort')

  function shareInvite(): void {
    const link = buildInviteLink(apiBaseUrl, invite.code)
    sharing.shareText(t('familySettings.invites.shareMessage', { name, code, date, link })).catch(showErrorToast)
  }

  function copyCode(): void {
    setStringAsync(code).then(() => showToast(t('familySettings.invites.copied')), showErrorToast)
  }

  async function revokeInvite(): Promise<void> {
    await account.api.delete(`/invites/${invite.id}`)
    await refresher.refreshScope('family')
  }

  return (
    <Card style={styles.card}>
      <View>
        <Text variant="label" color="primary" isCentered>
          {t(`familySettings.invites.cardTitles.${invite.role === 'coparent' ? 'coparent' : 'guardian'}`)}
        </Text>
        <Text variant="title" isCentered selectable maxFontSizeMultiplier={1.3} style={styles.code}>
          {code}
        </Text>
        <Text variant="caption" isCentered>
          {t('familySettings.invites.expiry', { date, time: formatTime(invite.expiresAt) })}
        </Text>
      </View>
      <View style={styles.actions}>
        <Button
          label={t('familySettings.invites.copy')}
          icon="copy"
          variant="secondary"
          onPress={copyCode}
          style={styles.action}
        />
        <Button label={t('familySettings.invites.share')} icon="share" onPress={shareInvite} style={styles.action} />
      </View>
      <ConfirmedActionButton
        label={t('familySettings.invites.revoke')}
        title={t('familySettings.invites.revokeTitle')}
        message={t('familySettings.invites.revokeMessage', { code })}
        confirmLabel={t('familySettings.invites.revokeConfirm')}
        onConfirm={revokeInvite}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs, gap: spacing.xs },
  code: { letterSpacing: 3, paddingVertical: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  action: { flexGrow: 1 },
})
