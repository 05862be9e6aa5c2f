import { Avatar } from './Avatar'
import { useChildNames } from '@/hooks/useChildNames'

export function ChildAvatar({ childId, size }: { childId: string; size?: number }) {
  const child = useChildNames().findChild(childId)
  return <Avatar name={child?.name ?? ''} tone={child?.tone ?? 'neutral'} size={size} />
}
