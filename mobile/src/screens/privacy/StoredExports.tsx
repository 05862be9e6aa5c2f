import { useTranslation } from 'react-i18next'

import { ExportControls } from './ExportControls'
import { useStoredExports } from '@/api/privacy'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { toDateString } from '@/utils/dates'
import { formatFileSize } from '@/utils/files'
import { formatDateOfInstant } from '@/utils/formatDates'

/** Offers a former co-parent the copy that was kept for them. Without one it renders nothing. */
export function StoredExports() {
  const { t } = useTranslation()
  return useStoredExports().data?.map(({ id, sizeBytes, createdAt, expiresAt }) => (
    <Card key={id}>
      <ListRow
        icon="archive"
        title={t('dataExport.storedTitle', { date: formatDateOfInstant(createdAt, 'medium') })}
        subtitle={t('dataExport.storedMessage', { date: formatDateOfInstant(expiresAt, 'medium') })}
      />
      <ExportControls
        label={t('dataExport.downloadStored', { size: formatFileSize(sizeBytes) })}
        source={{ apiPath: `/me/stored-exports/${id}`, date: toDateString(new Date(createdAt)) }}
        expectedBytes={sizeBytes}
      />
    </Card>
  ))
}
