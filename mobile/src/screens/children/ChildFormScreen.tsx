import { useTranslation } from 'react-i18next'

import { childFormSchema, getChildFormDefaults } from './childForm'
import { useChildren, useChildWriter, type ChildValues } from '@/api/children'
import type { ChildRead } from '@/api/schema'
import { ChoiceField } from '@/components/form/ChoiceField'
import { DateField } from '@/components/form/DateField'
import { FormScreen } from '@/components/form/FormScreen'
import { PhotoField } from '@/components/form/PhotoField'
import { RecordLoader } from '@/components/form/RecordLoader'
import { TextField } from '@/components/form/TextField'
import { useZodForm } from '@/components/form/useZodForm'
import { useHomes } from '@/hooks/useHomes'
import type { ScreenProps } from '@/navigation/routes'
import { useMembership } from '@/sync/contexts'
import { queueUploads } from '@/sync/uploads'
import { selectRecord } from '@/sync/useOverlaidList'
import { getToday } from '@/utils/dates'

export function ChildFormScreen({ route }: ScreenProps<'ChildForm'>) {
  const { t } = useTranslation()
  const query = selectRecord(useChildren(), route.params?.childId)
  if (!route.params) return <ChildForm />
  return (
    <RecordLoader title={t('children.editTitle')} query={query}>
      {(child) => <ChildForm child={child} />}
    </RecordLoader>
  )
}

function ChildForm({ child }: { child?: ChildRead }) {
  const { t } = useTranslation()
  const membership = useMembership()
  const homes = useHomes()
  const { createRecord, updateRecord } = useChildWriter()
  const form = useZodForm(childFormSchema, getChildFormDefaults(child))
  const { control, setFocus } = form

  async function saveChild(values: ChildValues): Promise<void> {
    await queueUploads(membership, { area: 'children', fileUrls: [values.photoUrl], label: values.name })
    await (child ? updateRecord(child, values) : createRecord(values))
  }

  return (
    <FormScreen title={child ? t('children.editTitle') : t('children.add')} form={form} onSubmit={saveChild}>
      <TextField
        control={control}
        name="name"
        label={t('fields.name')}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={!child}
        returnKeyType="done"
      />
      <PhotoField control={control} name="photoUrl" label={t('files.photo')} area="children" />
      <DateField
        control={control}
        name="birthDate"
        label={t('fields.birthDate')}
        dateStyle="full"
        maximumDate={getToday()}
        isOptional
      />
      <ChoiceField
        control={control}
        name="primaryHome"
        label={t('fields.primaryHome')}
        options={[
          { value: 'both', label: t('fieldValues.both') },
          { value: 'A', label: homes.A.label },
          { value: 'B', label: homes.B.label },
        ]}
      />
      <TextField
        control={control}
        name="allergies"
        label={t('fields.allergies')}
        placeholder={t('children.placeholders.allergies')}
        multiline
      />
      <TextField
        control={control}
        name="medication"
        label={t('fields.medication')}
        placeholder={t('children.placeholders.medication')}
        multiline
      />
      <TextField
        control={control}
        name="school"
        label={t('fields.school')}
        autoCapitalize="words"
        onNext={() => setFocus('clothingSizes')}
      />
      <TextField
        control={control}
        name="clothingSizes"
        label={t('fields.clothingSizes')}
        placeholder={t('children.placeholders.clothingSizes')}
        onNext={() => setFocus('notes')}
      />
      <TextField
        control={control}
        name="notes"
        label={t('fields.notes')}
        placeholder={t('children.placeholders.notes')}
        multiline
      />
    </FormScreen>
  )
}
