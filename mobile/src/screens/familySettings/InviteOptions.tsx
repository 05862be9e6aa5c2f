import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'

import { MAX_GUARDIANS } from './members'
import type { InviteCreate, InviteRead } from '@/api/schema'
import { RowCard } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { ListRow } from '@/components/ListRow'
import { ErrorNotice } from '@/components/Notice'
import { useAction } from '@/hooks/useAction'
import { useColors } from '@/hooks/useColors'
import { useMembers } from '@/hooks/useMembers'
import { useMembership } from '@/sync/contexts'

export function InviteOptions({ openInvites }: { openInvites: InviteRead[] }) {
  const { t } = useTranslation()
  const colors = useColors()
  const { account, refresher } = useMembership()
  const { activeMembers, otherParent, getMemberName } = useMembers()
  const guardianCount = activeMembers.filter((member) => member.role === 'guardian').length

  const creation = useAction(async (role: InviteCreate['role']) => {
    await account.api.post('/invites', { role })
    await refresher.refreshScope('family')
  })

  function getCoparentRefusal(): string | undefined {
    if (otherParent) return t('familySettings.invites.coparentJoined', { name: getMemberName(otherParent.userId) })
    if (openInvites.some((invite) => invite.role === 'coparent')) return t('familySettings.invites.coparentInvited')
  }

  const coparentRefusal = getCoparentRefusal()
  const addIcon = creation.isRunning ? (
    <ActivityIndicator color={colors.primary} />
  ) : (
    <Icon name="plus" color="primary" />
  )

  return (
    <>
      <RowCard>
        <ListRow
          icon="user-plus"
          title={t('familySettings.invites.coparent')}
          subtitle={coparentRefusal ?? t('familySettings.invites.coparentDetail')}
          trailing={coparentRefusal ? <Icon name="check" color="textTertiary" /> : addIcon}
          isDisabled={Boolean(coparentRefusal)}
          onPress={() => creation.run('coparent')}
        />
        <ListRow
          icon="shield"
          title={t('familySettings.invites.guardian')}
          subtitle={t('familySettings.invites.guardianDetail', { count: guardianCount, limit: MAX_GUARDIANS })}
          trailing={addIcon}
          onPress={() => creation.run('guardian')}
        />
      </RowCard>
      <ErrorNotice error={creation.error} />
    </>
  )
}
