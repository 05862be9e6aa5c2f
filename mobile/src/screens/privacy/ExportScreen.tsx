import { use } from 'react'
import { useTranslation } from 'react-i18next'

import { ExportControls } from './ExportControls'
import { StoredExports } from './StoredExports'
import { useExportFiles, useStoredExports } from '@/api/privacy'
import { Card, RowCard } from '@/components/Card'
import { Illustration } from '@/components/Illustration'
import { ListRow } from '@/components/ListRow'
import { QueryContent } from '@/components/QueryContent'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScreenScrollView } from '@/components/ScreenScrollView'
import { SkeletonBlock, SkeletonCard } from '@/components/Skeleton'
import { Text } from '@/components/Text'
import { radii } from '@/constants/layout'
import { FamilyContext } from '@/hooks/useFamily'
import { useToday } from '@/hooks/useToday'
import { formatFileSize } from '@/utils/files'

export function ExportScreen() {
  const { t } = useTranslation()
  return (
    <Screen header={<ScreenHeader title={t('dataExport.title')} />} offlineMessage={t('dataExport.offline')}>
      <ScreenScrollView>
        {use(FamilyContext) ? <FamilyExport /> : <AccountExport />}
        <StoredExports />
      </ScreenScrollView>
    </Screen>
  )
}

function FamilyExport() {
  const { t } = useTranslation()
  const files = useExportFiles().data
  const filesText =
    files && t('dataExport.fileCount', { count: files.fileCount, size: formatFileSize(files.sizeBytes) })
  return (
    <>
      <NewExportCard message={t('dataExport.message')} expectedBytes={files?.sizeBytes} />
      <RowCard>
        <ListRow icon="printer" title={t('dataExport.pages')} subtitle={t('dataExport.pagesDetail')} />
        <ListRow icon="image" title={t('dataExport.files')} subtitle={filesText} />
        <ListRow icon="database" title={t('dataExport.records')} subtitle={t('dataExport.recordsDetail')} />
      </RowCard>
    </>
  )
}

/** A stored copy already holds the account's details. */
function AccountExport() {
  const { t } = useTranslation()
  return (
    <QueryContent query={useStoredExports()} skeleton={<ExportCardSkeleton />}>
      {(exports) => exports.length === 0 && <NewExportCard message={t('dataExport.accountMessage')} />}
    </QueryContent>
  )
}

function ExportCardSkeleton() {
  return (
    <SkeletonCard>
      <SkeletonBlock height={132} />
      <SkeletonBlock height={21} width="50%" />
      <SkeletonBlock height={14} />
      <SkeletonBlock height={52} radius={radii.pill} />
    </SkeletonCard>
  )
}

function NewExportCard({ message, expectedBytes }: { message: string; expectedBytes?: number }) {
  const { t } = useTranslation()
  const source = { apiPath: '/me/export', date: useToday() }
  return (
    <Card>
      <Illustration icon="download" />
      <Text variant="heading" isCentered>
        {t('dataExport.heading')}
      </Text>
      <Text isCentered>{message}</Text>
      <ExportControls label={t('dataExport.start')} source={source} expectedBytes={expectedBytes} />
    </Card>
  )
}
