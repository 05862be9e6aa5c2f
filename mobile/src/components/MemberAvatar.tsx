import { Avatar } from './Avatar'
import { useMembers } from '@/hooks/useMembers'

export function MemberAvatar({ userId, size }: { userId: string | null; size?: number }) {
  const { getMemberName, getMemberTone } = useMembers()
  return <Avatar name={getMemberName(userId)} tone={getMemberTone(userId)} size={size} />
}
