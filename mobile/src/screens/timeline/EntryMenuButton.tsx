import { useTranslation } from 'react-i18next'

import type { TimelineEntryRead } from '@/api/schema'
import { useTimelineWriter } from '@/api/timeline'
import { IconButton } from '@/components/IconButton'
import { useChildNames } from '@/hooks/useChildNames'
import { useRecordMenu } from '@/hooks/useRecordMenu'

export function EntryMenuButton({ entry, onDeleted }: { entry: TimelineEntryRead; onDeleted?(): void }) {
  const { t } = useTranslation()
  const { formatChildNames } = useChildNames()
  const { deleteRecord } = useTimelineWriter()
  const openMenu = useRecordMenu({
    recordId: entry.id,
    label: t('timeline.entryOf', { name: formatChildNames([entry.childId]) }),
    editLabel: t('timeline.edit'),
    deleteLabel: t('timeline.delete'),
    form: { name: 'TimelineForm', params: { entryId: entry.id } },
    deleteRecord: () => deleteRecord(entry),
    onDeleted,
  })

  return <IconButton icon="more-horizontal" variant="plain" label={t('timeline.options')} onPress={openMenu} />
}
