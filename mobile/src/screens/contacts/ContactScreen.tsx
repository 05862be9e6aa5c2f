import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { ContactActions } from './ContactActions'
import { useContacts, useContactWriter } from '@/api/contacts'
import type { ContactRead } from '@/api/schema'
import { Avatar } from '@/components/Avatar'
import { RowCard } from '@/components/Card'
import { ChildAvatar } from '@/components/ChildAvatar'
import { DetailSkeleton } from '@/components/DetailSkeleton'
import { IconButton } from '@/components/IconButton'
import { ListRow } from '@/components/ListRow'
import { NotesCard } from '@/components/NotesCard'
import { QueryContent } from '@/components/QueryContent'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScreenScrollView } from '@/components/ScreenScrollView'
import { Section } from '@/components/Section'
import { SyncChip } from '@/components/SyncChip'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'
import { useChildNames } from '@/hooks/useChildNames'
import { usePermissions } from '@/hooks/usePermissions'
import { useRecordMenu } from '@/hooks/useRecordMenu'
import type { ScreenProps } from '@/navigation/routes'
import { HistorySection } from '@/screens/history/HistorySection'
import type { Synced } from '@/sync/types'
import { selectRecord } from '@/sync/useOverlaidList'
import { formatEmailAddress } from '@/utils/text'

export function ContactScreen({ route }: ScreenProps<'Contact'>) {
  const { canEditRecord } = usePermissions()
  const query = selectRecord(useContacts(), route.params.contactId)
  const menuButton = query.data && canEditRecord('contacts', query.data) && <ContactMenuButton contact={query.data} />

  return (
    <Screen header={<ScreenHeader actions={menuButton} />}>
      <ScreenScrollView onRefresh={query.refetch}>
        <QueryContent query={query} skeleton={<DetailSkeleton hasAvatar />}>
          {(contact) => <ContactDetails contact={contact} />}
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  )
}

function ContactDetails({ contact }: { contact: Synced<ContactRead> }) {
  const { t } = useTranslation()
  const { name, role, phone, email, notes } = contact
  return (
    <>
      <View style={styles.identity}>
        <Avatar name={name} tone="primary" size={88} />
        <Text variant="title" role="heading" isCentered maxFontSizeMultiplier={1.3}>
          {name}
        </Text>
        {role ? <Text isCentered>{role}</Text> : null}
        <SyncChip status={contact.syncStatus} />
      </View>
      <ContactActions contact={contact} />
      <RowCard>
        {phone ? <ListRow icon="phone" title={phone} subtitle={t('fields.phone')} /> : null}
        {email ? <ListRow icon="at-sign" title={formatEmailAddress(email)} subtitle={t('fields.email')} /> : null}
      </RowCard>
      <NotesCard notes={notes} />
      <LinkedChildren childIds={contact.childIds} />
      <HistorySection recordId={contact.id} />
    </>
  )
}

function LinkedChildren({ childIds }: { childIds: string[] }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const canOpenProfile = usePermissions().canView('children')
  const children = useChildNames().children.filter((child) => childIds.includes(child.id))
  if (children.length === 0) return null

  return (
    <Section title={t('contacts.linkedChildren')}>
      <RowCard>
        {children.map(({ id, name }) => (
          <ListRow
            key={id}
            leading={<ChildAvatar childId={id} />}
            title={name}
            onPress={canOpenProfile ? () => navigation.navigate('ChildProfile', { childId: id }) : undefined}
          />
        ))}
      </RowCard>
    </Section>
  )
}

function ContactMenuButton({ contact }: { contact: ContactRead }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { deleteRecord } = useContactWriter()
  const openMenu = useRecordMenu({
    recordId: contact.id,
    label: contact.name,
    editLabel: t('contacts.edit'),
    deleteLabel: t('contacts.delete'),
    form: { name: 'ContactForm', params: { contactId: contact.id } },
    deleteRecord: () => deleteRecord(contact),
    onDeleted: navigation.goBack,
  })
  return <IconButton icon="more-horizontal" label={t('contacts.options')} onPress={openMenu} />
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs },
})
