import { use } from 'react'
import { useTranslation } from 'react-i18next'

import { changeFamily } from './changeFamily'
import { ApiError, hasErrorCode } from '@/api/errors'
import type { FamilyRead, PageInviteRead } from '@/api/schema'
import { useDialogs } from '@/components/Dialog'
import { showErrorToast, showToast } from '@/components/Toast'
import { FamilyContext } from '@/hooks/useFamily'
import { isOnlyMember } from '@/screens/familySettings/members'
import { useAccount } from '@/sync/contexts'

/** Returns the function that joins with a code. The only member of a family is offered to delete it first. */
export function useJoinFamily(): (code: string) => Promise<void> {
  const { t } = useTranslation()
  const account = useAccount()
  const currentFamily = use(FamilyContext)
  const { confirmAction } = useDialogs()

  function requestMembership(code: string): Promise<void> {
    return changeFamily(account, async () => {
      const { data: family } = await account.api.post<FamilyRead>('/family/join', { code })
      showToast(t('start.joined', { name: family.name }))
      return family
    })
  }

  async function offerReplacement({ name }: FamilyRead, code: string): Promise<void> {
    // Not through the query cache, where a refresh of the family's scope would cancel the request.
    const { data: latestInvites } = await account.api.get<PageInviteRead>('/invites', { params: { limit: 100 } })
    if (latestInvites.items.some((invite) => invite.code === code)) {
      throw new ApiError(409, { code: 'own_invite', detail: "code belongs to the caller's own family" })
    }
    const isConfirmed = await confirmAction({
      title: t('start.replaceTitle'),
      message: t('start.replaceMessage', { name }),
      confirmLabel: t('start.replaceConfirm'),
      isDestructive: true,
    })
    if (!isConfirmed) return
    // Unlike DELETE /family, leaving is refused if someone has joined in the meantime.
    await account.api.post('/family/leave')
    // This screen unmounts with the deleted family, so it cannot show the error.
    await requestMembership(code).catch(showErrorToast)
  }

  return async (code) => {
    try {
      await requestMembership(code)
    } catch (error) {
      // The server reports `membership_exists` only for a code that is otherwise usable.
      if (!hasErrorCode(error, 'membership_exists') || !currentFamily || !isOnlyMember(currentFamily)) throw error
      await offerReplacement(currentFamily, code)
    }
  }
}
