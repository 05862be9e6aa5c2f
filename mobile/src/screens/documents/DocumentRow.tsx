import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { CATEGORY_APPEARANCES } from './categories'
import type { DocumentRead } from '@/api/schema'
import { UploadBadge } from '@/components/files/UploadBadge'
import { ListRow } from '@/components/ListRow'
import { SyncChip } from '@/components/SyncChip'
import { useChildNames } from '@/hooks/useChildNames'
import { useUpload, useUploadProgress } from '@/hooks/useUpload'
import type { Synced } from '@/sync/types'
import { describeFile } from '@/utils/files'
import { joinDetails } from '@/utils/text'

export function DocumentRow({ document }: { document: Synced<DocumentRead> }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const childName = useChildNames().findChild(document.childId)?.name
  const hasUploadFailed = useUpload(document.fileUrl)?.status === 'failed'
  const isUploading = useUploadProgress(document.fileUrl) !== undefined

  return (
    <ListRow
      {...CATEGORY_APPEARANCES[document.category]}
      title={document.title}
      subtitle={joinDetails(childName, t(`fieldValues.${document.category}`), describeFile(document))}
      footer={!isUploading && <SyncChip status={document.syncStatus} />}
      onPress={() => navigation.navigate('Document', { documentId: document.id })}
      control={(isUploading || hasUploadFailed) && <UploadBadge fileUrl={document.fileUrl} />}
    />
  )
}
