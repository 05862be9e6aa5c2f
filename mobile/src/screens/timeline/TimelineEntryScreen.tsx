import { useTranslation } from 'react-i18next'

import { EntryCard } from './EntryCard'
import { TimelineSkeleton } from './TimelineSkeleton'
import { useTimelineEntry } from '@/api/timeline'
import { Button } from '@/components/Button'
import { QueryContent } from '@/components/QueryContent'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScreenScrollView } from '@/components/ScreenScrollView'
import { useChildNames } from '@/hooks/useChildNames'
import type { ScreenProps } from '@/navigation/routes'
import { HistorySection } from '@/screens/history/HistorySection'

export function TimelineEntryScreen({ route, navigation }: ScreenProps<'TimelineEntry'>) {
  const { t } = useTranslation()
  const { formatChildNames } = useChildNames()
  const query = useTimelineEntry(route.params.entryId)

  return (
    <Screen header={<ScreenHeader title={t('fields.body')} />}>
      <ScreenScrollView onRefresh={query.refetch}>
        <QueryContent query={query} skeleton={<TimelineSkeleton />}>
          {(entry) => (
            <>
              <EntryCard entry={entry} onDeleted={navigation.goBack} />
              <Button
                label={t('timeline.showTimelineOf', { name: formatChildNames([entry.childId]) })}
                variant="secondary"
                onPress={() => navigation.replace('Timeline', { childId: entry.childId })}
              />
              <HistorySection recordId={entry.id} />
            </>
          )}
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  )
}
