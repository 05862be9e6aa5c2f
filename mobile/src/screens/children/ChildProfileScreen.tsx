import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { ChildDetails } from './ChildDetails'
import { ChildIdentity } from './ChildIdentity'
import { ChildLinks } from './ChildLinks'
import { EmergencyNumbers } from './EmergencyNumbers'
import { useChildren, useChildWriter } from '@/api/children'
import type { ChildRead } from '@/api/schema'
import { Button } from '@/components/Button'
import { DetailSkeleton } from '@/components/DetailSkeleton'
import { IconButton } from '@/components/IconButton'
import { QueryContent } from '@/components/QueryContent'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScreenScrollView } from '@/components/ScreenScrollView'
import { useConfirmedDelete } from '@/hooks/useConfirmedDelete'
import { usePermissions } from '@/hooks/usePermissions'
import type { ScreenProps } from '@/navigation/routes'
import { ChildContacts } from '@/screens/contacts/ChildContacts'
import { HistorySection } from '@/screens/history/HistorySection'
import { selectRecord } from '@/sync/useOverlaidList'

export function ChildProfileScreen({ route, navigation }: ScreenProps<'ChildProfile'>) {
  const { childId } = route.params
  const { t } = useTranslation()
  const { isParent, canView } = usePermissions()
  const query = selectRecord(useChildren(), childId)
  const openForm = isParent ? () => navigation.navigate('ChildForm', { childId }) : undefined
  const editButton = openForm && query.data && (
    <IconButton icon="edit-2" label={t('children.editTitle')} onPress={openForm} />
  )

  return (
    <Screen header={<ScreenHeader actions={editButton} />}>
      <ScreenScrollView onRefresh={query.refetch}>
        <QueryContent query={query} skeleton={<DetailSkeleton hasAvatar />}>
          {(child) => (
            <>
              <ChildIdentity child={child} />
              <ChildDetails child={child} onAddDetails={openForm} />
              <ChildLinks childId={childId} />
              <EmergencyNumbers />
              {canView('contacts') && <ChildContacts childId={childId} />}
              <HistorySection recordId={childId} />
              {isParent && <DeleteChildButton child={child} />}
            </>
          )}
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  )
}

function DeleteChildButton({ child }: { child: ChildRead }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { deleteRecord } = useChildWriter()
  const confirmDelete = useConfirmedDelete()

  async function deleteChild(): Promise<void> {
    const isDeleted = await confirmDelete({
      recordId: child.id,
      label: t('children.profileOf', { name: child.name }),
      message: t('children.deleteMessage', { name: child.name }),
      deleteRecord: () => deleteRecord(child),
    })
    if (isDeleted) navigation.goBack()
  }

  return <Button label={t('children.deleteChild')} variant="plainDanger" onPress={deleteChild} />
}
