import { Avatar } from './Avatar'
import { ChildPhoto } from './ChildPhoto'
import { useChildNames } from '@/hooks/useChildNames'
import { usePermissions } from '@/hooks/usePermissions'

export function ChildAvatar({ childId, size }: { childId: string; size?: number }) {
  const child = useChildNames().findChild(childId)
  const photo = usePermissions().canView('children') && <ChildPhoto childId={childId} />
  return <Avatar name={child?.name ?? ''} tone={child?.tone ?? 'neutral'} size={size} photo={photo} />
}
