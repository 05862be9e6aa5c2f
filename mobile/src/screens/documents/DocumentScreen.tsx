import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { DocumentActions } from './DocumentActions'
import { PageSkeleton } from './PageSkeleton'
import { useDocuments } from '@/api/documents'
import type { DocumentRead } from '@/api/schema'
import { Button } from '@/components/Button'
import { UploadBadge } from '@/components/files/UploadBadge'
import { QueryContent } from '@/components/QueryContent'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { SyncChip } from '@/components/SyncChip'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'
import { useBottomInset } from '@/hooks/useBottomInset'
import { useChildNames } from '@/hooks/useChildNames'
import { useLocalFile } from '@/hooks/useLocalFile'
import { useMembers } from '@/hooks/useMembers'
import type { ScreenProps } from '@/navigation/routes'
import { FullSizePhoto } from '@/screens/files/FullSizePhoto'
import { useServices } from '@/services/context'
import type { Synced } from '@/sync/types'
import { selectRecord } from '@/sync/useOverlaidList'
import { buildFilename } from '@/utils/files'
import { formatDateOfInstant } from '@/utils/formatDates'
import { joinDetails } from '@/utils/text'

export function DocumentScreen({ route }: ScreenProps<'Document'>) {
  const { t } = useTranslation()
  const { findChild } = useChildNames()
  const query = selectRecord(useDocuments(), route.params.documentId)
  const document = query.data ?? undefined

  const header = (
    <ScreenHeader
      title={document?.title}
      subtitle={document && joinDetails(findChild(document.childId)?.name, t(`fieldValues.${document.category}`))}
      actions={document && <DocumentActions document={document} />}
    />
  )

  return (
    <Screen header={header}>
      <View style={styles.content}>
        <QueryContent query={query} skeleton={<PageSkeleton />}>
          {(loadedDocument) =>
            loadedDocument.mimeType === 'application/pdf' ? (
              <PdfContent document={loadedDocument} />
            ) : (
              <FullSizePhoto area="documents" fileUrl={loadedDocument.fileUrl} label={loadedDocument.title} />
            )
          }
        </QueryContent>
      </View>
      {document && <DocumentFooter document={document} />}
    </Screen>
  )
}

function PdfContent({ document: { fileUrl, title, mimeType } }: { document: DocumentRead }) {
  const { PdfViewer } = useServices()
  const file = useLocalFile('documents', fileUrl, 'original', buildFilename(title, mimeType))
  return (
    <QueryContent query={file} skeleton={<PageSkeleton />}>
      {(uri) => <PdfViewer uri={uri} title={title} />}
    </QueryContent>
  )
}

function DocumentFooter({ document }: { document: Synced<DocumentRead> }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const name = useMembers().getNameOrYouInSentence(document.createdBy)
  const date = formatDateOfInstant(document.createdAt, 'medium')
  return (
    <View style={[styles.footer, { paddingBottom: useBottomInset() + spacing.md }]}>
      <View style={styles.status}>
        <Text variant="caption" maxFontSizeMultiplier={1.4}>
          {t('documents.addedBy', { name, date })}
        </Text>
        <SyncChip status={document.syncStatus} />
        <UploadBadge fileUrl={document.fileUrl} />
      </View>
      <Button
        label={t('history.title')}
        variant="plain"
        isCompact
        onPress={() => navigation.navigate('Activity', { recordId: document.id })}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center' },
  footer: { flexDirection: 'row', alignItems: 'center', paddingTop: spacing.md, paddingLeft: spacing.lg },
  status: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
})
