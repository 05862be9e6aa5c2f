import { useState } from 'react'
import { useWatch, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { AddressBookImport } from './AddressBookImport'
import { contactFormSchema, findDuplicate, getContactFormDefaults, type ContactFormValues } from './contactForm'
import { useContacts, useContactWriter } from '@/api/contacts'
import type { ContactRead } from '@/api/schema'
import { ChildrenField } from '@/components/form/ChildrenField'
import { FormScreen } from '@/components/form/FormScreen'
import { RecordLoader } from '@/components/form/RecordLoader'
import { TextField } from '@/components/form/TextField'
import { useZodForm } from '@/components/form/useZodForm'
import { Notice } from '@/components/Notice'
import type { ScreenProps } from '@/navigation/routes'
import { selectRecord } from '@/sync/useOverlaidList'

export function ContactFormScreen({ route }: ScreenProps<'ContactForm'>) {
  const { t } = useTranslation()
  const { contactId, childId } = route.params
  const query = selectRecord(useContacts(), contactId)
  if (!contactId) return <ContactForm childIds={childId ? [childId] : []} />
  return (
    <RecordLoader title={t('contacts.edit')} query={query}>
      {(contact) => <ContactForm contact={contact} />}
    </RecordLoader>
  )
}

function ContactForm({ contact, childIds }: { contact?: ContactRead; childIds?: string[] }) {
  const { t } = useTranslation()
  const { createRecord, updateRecord } = useContactWriter()
  const form = useZodForm(contactFormSchema, getContactFormDefaults(contact ?? { childIds }))
  const { control, setFocus } = form

  return (
    <FormScreen
      title={contact ? t('contacts.edit') : t('contacts.add')}
      form={form}
      onSubmit={(values) => (contact ? updateRecord(contact, values) : createRecord(values))}
    >
      {!contact && <AddressBookImport form={form} />}
      {!contact && <DuplicateNotice control={control} />}
      <TextField
        control={control}
        name="name"
        label={t('fields.name')}
        autoCapitalize="words"
        autoCorrect={false}
        onNext={() => setFocus('role')}
      />
      <TextField
        control={control}
        name="role"
        label={t('fields.role')}
        placeholder={t('contacts.rolePlaceholder')}
        onNext={() => setFocus('phone')}
      />
      <TextField
        control={control}
        name="phone"
        label={t('fields.phone')}
        inputMode="tel"
        autoComplete="off"
        onNext={() => setFocus('email')}
      />
      <TextField
        control={control}
        name="email"
        label={t('fields.email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <ChildrenField control={control} name="childIds" label={t('fields.childIds')} hint={t('contacts.childrenHint')} />
      <TextField
        control={control}
        name="notes"
        label={t('fields.notes')}
        placeholder={t('contacts.notesPlaceholder')}
        multiline
      />
    </FormScreen>
  )
}

function DuplicateNotice({ control }: { control: Control<ContactFormValues, unknown, unknown> }) {
  const { t } = useTranslation()
  // Only contacts from before the form opened, so that saving does not report the new one as its own duplicate.
  const [contacts] = useState(useContacts().data ?? [])
  const [name, phone, email] = useWatch({ control, name: ['name', 'phone', 'email'] })
  const duplicate = findDuplicate(contacts, { name, phone, email })
  return duplicate ? <Notice message={t('contacts.duplicate', { name: duplicate.name })} /> : null
}
