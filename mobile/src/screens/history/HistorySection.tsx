import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { EntryRow } from './EntryRow'
import { useActivity } from '@/api/activity'
import { RowCard } from '@/components/Card'
import { Notice } from '@/components/Notice'
import { Section } from '@/components/Section'
import { formatElapsedTime } from '@/utils/formatDates'

const ENTRY_COUNT = 3
const DETAIL_LINE_COUNT = 3

/** The latest changes to a record, for its detail screen. */
export function HistorySection({ recordId }: { recordId: string }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { data: entries, error } = useActivity(recordId)

  if (!entries && error) return <Notice tone="neutral" icon="clock" message={t('history.unavailable')} />
  if (!entries?.length) return null
  const action = { label: t('history.showAll'), onPress: () => navigation.navigate('Activity', { recordId }) }

  return (
    <Section title={t('history.title')} action={entries.length > 1 ? action : undefined}>
      <RowCard>
        {entries.slice(0, ENTRY_COUNT).map((entry) => (
          <EntryRow
            key={entry.id}
            entry={entry}
            timeText={formatElapsedTime(entry.createdAt)}
            detailLineCount={DETAIL_LINE_COUNT}
          />
        ))}
      </RowCard>
    </Section>
  )
}
