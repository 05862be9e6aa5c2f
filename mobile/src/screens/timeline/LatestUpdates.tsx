import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useByline } from './useByline'
import type { TimelineEntryRead } from '@/api/schema'
import { getEntryLabel, useTimeline } from '@/api/timeline'
import { RowCard } from '@/components/Card'
import { ChildAvatar } from '@/components/ChildAvatar'
import { ListRow } from '@/components/ListRow'
import { Section } from '@/components/Section'
import { SkeletonRows } from '@/components/Skeleton'
import { SyncChip } from '@/components/SyncChip'
import { useChildNames } from '@/hooks/useChildNames'
import { useFontScale } from '@/hooks/useFontScale'
import { usePermissions } from '@/hooks/usePermissions'
import type { Synced } from '@/sync/types'
import { joinDetails } from '@/utils/text'

const ENTRY_COUNT = 3

export function LatestUpdates() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { data: entries, error } = useTimeline({})
  const hasChildren = useChildNames().children.length > 0
  const canAdd = usePermissions().canEdit('timeline') && hasChildren
  if (entries ? entries.length === 0 && !canAdd : error) return null

  return (
    <Section
      title={t('timeline.latest')}
      action={{ label: t('timeline.seeAll'), onPress: () => navigation.navigate('Timeline') }}
    >
      {!entries && <SkeletonRows rowCount={1} />}
      <RowCard>
        {entries?.slice(0, ENTRY_COUNT).map((entry) => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
        {entries?.length === 0 && (
          <ListRow
            icon="image"
            title={t('timeline.addFirst')}
            subtitle={t('timeline.addFirstHint')}
            onPress={() => navigation.navigate('TimelineForm', {})}
          />
        )}
      </RowCard>
    </Section>
  )
}

function EntryRow({ entry }: { entry: Synced<TimelineEntryRead> }) {
  const navigation = useNavigation()
  const { formatChildNames } = useChildNames()
  const { isLargeText } = useFontScale()
  const byline = useByline(entry)
  const { t } = useTranslation()
  return (
    <ListRow
      leading={!isLargeText && <ChildAvatar childId={entry.childId} />}
      title={getEntryLabel(entry)}
      titleLineCount={2}
      subtitle={joinDetails(t('timeline.about', { name: formatChildNames([entry.childId]) }), byline)}
      footer={<SyncChip status={entry.syncStatus} />}
      onPress={() => navigation.navigate('TimelineEntry', { entryId: entry.id })}
    />
  )
}
