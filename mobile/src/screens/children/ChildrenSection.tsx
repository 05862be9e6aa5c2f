import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { formatAge } from './formatAge'
import { useChildren } from '@/api/children'
import type { ChildRead } from '@/api/schema'
import { RowCard } from '@/components/Card'
import { ChildAvatar } from '@/components/ChildAvatar'
import { Chip } from '@/components/Chip'
import { EmptyState } from '@/components/EmptyState'
import { ListRow } from '@/components/ListRow'
import { QueryContent } from '@/components/QueryContent'
import { Section } from '@/components/Section'
import { SkeletonRows } from '@/components/Skeleton'
import { SyncChip } from '@/components/SyncChip'
import { usePermissions } from '@/hooks/usePermissions'
import { useToday } from '@/hooks/useToday'
import type { Synced } from '@/sync/types'
import { joinDetails } from '@/utils/text'

export function ChildrenSection() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { isParent } = usePermissions()
  const query = useChildren()
  const openForm = isParent ? () => navigation.navigate('ChildForm') : undefined

  if (query.data?.length === 0) {
    return (
      <RowCard>
        <EmptyState
          icon="smile"
          title={t('children.emptyTitle')}
          message={t('children.emptyMessage')}
          action={openForm && { label: t('children.addFirst'), icon: 'plus', onPress: openForm }}
        />
      </RowCard>
    )
  }
  return (
    <Section title={t('modules.children')} action={openForm && { label: t('children.add'), onPress: openForm }}>
      <QueryContent query={query} skeleton={<SkeletonRows rowCount={2} />}>
        {(children) => (
          <RowCard>
            {children.map((child) => (
              <ChildRow key={child.id} child={child} />
            ))}
          </RowCard>
        )}
      </QueryContent>
    </Section>
  )
}

function ChildRow({ child }: { child: Synced<ChildRead> }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const today = useToday()
  return (
    <ListRow
      leading={<ChildAvatar childId={child.id} size={48} />}
      title={child.name}
      subtitle={joinDetails(child.birthDate && formatAge(child.birthDate, today), child.school)}
      footer={child.allergies ? <Chip tone="danger" icon="alert-circle" label={t('fields.allergies')} /> : null}
      trailing={child.syncStatus && <SyncChip status={child.syncStatus} />}
      onPress={() => navigation.navigate('ChildProfile', { childId: child.id })}
    />
  )
}
