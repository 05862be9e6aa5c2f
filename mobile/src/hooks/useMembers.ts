import { useTranslation } from 'react-i18next'

import { useFamily } from './useFamily'
import type { MemberRead } from '@/api/schema'
import type { Tone } from '@/constants/colors'
import { useAccount } from '@/sync/contexts'

export interface Members {
  activeMembers: MemberRead[]
  /** The active parent who is not the signed-in user. */
  otherParent: MemberRead | undefined
  getMemberName(userId: string | null): string
  /** "You" for the signed-in user, and otherwise the name. */
  getNameOrYou(userId: string | null): string
  /** The same for the middle of a sentence. */
  getNameOrYouInSentence(userId: string | null): string
  getMemberTone(userId: string | null): Tone
}

export function useMembers(): Members {
  const { t } = useTranslation()
  const { userId: ownUserId } = useAccount()
  const activeMembers = useFamily().members.filter((member) => member.status === 'active')
  const findMember = (userId: string | null) => activeMembers.find((member) => member.userId === userId)
  const getMemberName = (userId: string | null) => findMember(userId)?.displayName ?? t('common.formerMember')

  return {
    activeMembers,
    otherParent: activeMembers.find((member) => member.role !== 'guardian' && member.userId !== ownUserId),
    getMemberName,
    getNameOrYou: (userId) => (userId === ownUserId ? t('common.you') : getMemberName(userId)),
    getNameOrYouInSentence: (userId) => (userId === ownUserId ? t('common.youInSentence') : getMemberName(userId)),
    getMemberTone(userId) {
      const member = findMember(userId)
      if (!member) return 'neutral'
      return member.home ? `home${member.home}` : 'primary'
    },
  }
}
