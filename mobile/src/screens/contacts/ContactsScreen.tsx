import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ContactRow } from './ContactRow'
import { useContacts } from '@/api/contacts'
import { RowCardSegment } from '@/components/Card'
import { EmptyState } from '@/components/EmptyState'
import { FloatingButton } from '@/components/FloatingButton'
import { ListControls } from '@/components/ListControls'
import { QueryContent } from '@/components/QueryContent'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScreenList } from '@/components/ScreenList'
import { SearchInput } from '@/components/SearchInput'
import { useChildNames } from '@/hooks/useChildNames'
import { usePermissions } from '@/hooks/usePermissions'
import type { ScreenProps } from '@/navigation/routes'
import { toDialableNumber } from '@/utils/phone'
import { matchesSearch } from '@/utils/records'
import { joinDetails } from '@/utils/text'

export function ContactsScreen({ navigation }: ScreenProps<'Contacts'>) {
  const { t } = useTranslation()
  const { formatChildNames } = useChildNames()
  const [searchText, setSearchText] = useState('')
  const query = useContacts()
  const canAdd = usePermissions().canEdit('contacts')
  const openForm = () => navigation.navigate('ContactForm', {})

  const hasContacts = Boolean(query.data?.length)
  const contacts = (query.data ?? []).filter(({ name, role, phone, email, notes, childIds }) =>
    matchesSearch(searchText, [name, role, phone && toDialableNumber(phone), email, notes, formatChildNames(childIds)])
  )

  const emptyState = hasContacts ? (
    <EmptyState icon="search" title={t('contacts.noMatchTitle')} message={t('contacts.noMatchMessage')} />
  ) : (
    <EmptyState
      icon="phone"
      title={t('contacts.emptyTitle')}
      message={canAdd ? t('contacts.emptyMessage') : t('contacts.emptyViewOnlyMessage')}
      action={canAdd ? { label: t('contacts.addFirst'), icon: 'plus', onPress: openForm } : undefined}
    />
  )

  return (
    <Screen header={<ScreenHeader title={t('modules.contacts')} />}>
      {hasContacts && (
        <ListControls>
          <SearchInput label={t('contacts.search')} value={searchText} onChange={setSearchText} />
        </ListControls>
      )}
      <ScreenList
        data={contacts}
        keyExtractor={(contact) => contact.id}
        renderItem={({ item, index }) => (
          <RowCardSegment isFirst={index === 0} isLast={index === contacts.length - 1}>
            <ContactRow contact={item} subtitle={joinDetails(item.role, formatChildNames(item.childIds))} />
          </RowCardSegment>
        )}
        onRefresh={query.refetch}
        hasFloatingButton={canAdd}
        ListEmptyComponent={<QueryContent query={query}>{() => emptyState}</QueryContent>}
      />
      {canAdd && <FloatingButton label={t('contacts.add')} onPress={openForm} />}
    </Screen>
  )
}
