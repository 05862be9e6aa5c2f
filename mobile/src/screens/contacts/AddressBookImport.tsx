import { useState } from 'react'
import { useWatch, type UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { removeInvisibleCharacters, type ContactFormValues } from './contactForm'
import { Button } from '@/components/Button'
import { ChoiceChip } from '@/components/ChoiceChip'
import { ChoiceGroup } from '@/components/form/ChoiceField'
import { Field } from '@/components/form/Field'
import { useAction } from '@/hooks/useAction'
import { useDeviceErrorHandler } from '@/hooks/useDeviceErrorHandler'
import { useServices } from '@/services/context'
import type { AddressBookEntry } from '@/services/types'
import { toDialableNumber } from '@/utils/phone'
import { joinDetails } from '@/utils/text'

type Phones = AddressBookEntry['phones']

/** Linked accounts on a phone often repeat one number. */
function listDistinctPhones(phones: Phones): Phones {
  const cleanedPhones = phones.map((phone) => ({ ...phone, number: removeInvisibleCharacters(phone.number) }))
  return [...new Map(cleanedPhones.map((phone) => [toDialableNumber(phone.number), phone])).values()]
}

/** Fills the form from an entry that the user picks. Of several numbers, the user chooses one. */
export function AddressBookImport<Output>({ form }: { form: UseFormReturn<ContactFormValues, unknown, Output> }) {
  const { t } = useTranslation()
  const { addressBook } = useServices()
  const handleDeviceError = useDeviceErrorHandler()
  const [phones, setPhones] = useState<Phones>([])
  const selectedNumber = useWatch({ control: form.control, name: 'phone' })

  const fillField = (name: 'name' | 'phone' | 'email', value: string) =>
    form.setValue(name, value, { shouldDirty: true, shouldValidate: true })

  const importing = useAction(async () => {
    const entry = await addressBook.pickEntry().catch(handleDeviceError)
    if (!entry) return
    const distinctPhones = listDistinctPhones(entry.phones)
    setPhones(distinctPhones)
    fillField('name', entry.name)
    fillField('phone', distinctPhones[0]?.number ?? '')
    fillField('email', entry.email)
  })

  return (
    <>
      <Button label={t('contacts.import')} icon="book" variant="secondary" onPress={importing.run} />
      {phones.length > 1 && (
        <Field label={t('contacts.whichNumber')}>
          <ChoiceGroup role="radiogroup" label={t('contacts.whichNumber')}>
            {phones.map(({ label, number }) => (
              <ChoiceChip
                key={number}
                label={joinDetails(number, label)}
                isSelected={number === selectedNumber}
                onPress={() => fillField('phone', number)}
              />
            ))}
          </ChoiceGroup>
        </Field>
      )}
    </>
  )
}
