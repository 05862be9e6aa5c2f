import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { DEPARTURE_TIMEOUT_MS } from './members'
import type { MemberRead } from '@/api/schema'
import { ConfirmedActionButton } from '@/components/ConfirmedActionButton'
import { showToast } from '@/components/Toast'
import { useMembers } from '@/hooks/useMembers'
import { useMembership } from '@/sync/contexts'

export function RemoveMemberButton({ member }: { member: MemberRead }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { account, refresher } = useMembership()
  const name = useMembers().getMemberName(member.userId)

  async function removeMember(): Promise<void> {
    await account.api.delete(`/members/${member.userId}`, { timeout: DEPARTURE_TIMEOUT_MS })
    navigation.goBack()
    showToast(t('familySettings.removed', { name }))
    await refresher.refreshScope('family')
  }

  return (
    <ConfirmedActionButton
      label={t('familySettings.remove')}
      title={t('familySettings.removeTitle', { name })}
      message={t(`familySettings.${member.role === 'coparent' ? 'removeCoparentMessage' : 'removeMessage'}`)}
      confirmLabel={t('familySettings.removeConfirm')}
      onConfirm={removeMember}
    />
  )
}
