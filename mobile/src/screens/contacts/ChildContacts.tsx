import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { ContactRow } from './ContactRow'
import { useContacts } from '@/api/contacts'
import { RowCard } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Section } from '@/components/Section'
import { usePermissions } from '@/hooks/usePermissions'

export function ChildContacts({ childId }: { childId: string }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const canAdd = usePermissions().canEdit('contacts')
  const contacts = useContacts().data?.filter((contact) => contact.childIds.includes(childId))
  if (!contacts || (contacts.length === 0 && !canAdd)) return null

  const openForm = () => navigation.navigate('ContactForm', { childId })
  const action = canAdd && contacts.length > 0 ? { label: t('contacts.add'), onPress: openForm } : undefined

  return (
    <Section title={t('modules.contacts')} action={action}>
      <RowCard>
        {contacts.map((contact) => (
          <ContactRow key={contact.id} contact={contact} subtitle={contact.role} />
        ))}
        {contacts.length === 0 && (
          <ListRow icon="phone" title={t('contacts.add')} subtitle={t('contacts.rolePlaceholder')} onPress={openForm} />
        )}
      </RowCard>
    </Section>
  )
}
