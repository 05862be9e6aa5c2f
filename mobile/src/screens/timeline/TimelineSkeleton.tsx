import { SkeletonBlock, SkeletonByline, SkeletonCard } from '@/components/Skeleton'

export function TimelineSkeleton() {
  return (
    <SkeletonCard>
      <SkeletonByline />
      <SkeletonBlock width="85%" height={14} />
      <SkeletonBlock height={170} />
    </SkeletonCard>
  )
}
