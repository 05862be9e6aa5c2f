import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useDocumentWriter } from '@/api/documents'
import type { DocumentRead } from '@/api/schema'
import { IconButton } from '@/components/IconButton'
import { usePermissions } from '@/hooks/usePermissions'
import { useRecordMenu } from '@/hooks/useRecordMenu'
import { useFileSharing } from '@/screens/files/useFileSharing'

export function DocumentActions({ document }: { document: DocumentRead }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const sharing = useFileSharing('documents')
  const { deleteRecord } = useDocumentWriter()
  const isEditable = usePermissions().canEditRecord('documents', document)
  const openMenu = useRecordMenu({
    recordId: document.id,
    label: document.title,
    editLabel: t('documents.edit'),
    deleteLabel: t('documents.delete'),
    form: { name: 'DocumentForm', params: { documentId: document.id } },
    deleteRecord: () => deleteRecord(document),
    onDeleted: navigation.goBack,
  })

  return (
    <>
      <IconButton
        icon="share"
        label={t('files.share')}
        isDisabled={sharing.isRunning}
        onPress={() => sharing.run(document)}
      />
      {isEditable && <IconButton icon="more-horizontal" label={t('documents.options')} onPress={openMenu} />}
    </>
  )
}
