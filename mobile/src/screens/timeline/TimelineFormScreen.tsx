import { useTranslation } from 'react-i18next'
import type { z } from 'zod/v3'

import { getCategoryOptions } from './categories'
import { getTimelineFormDefaults, MAX_PHOTO_COUNT, timelineFormSchema } from './timelineForm'
import type { TimelineEntryRead } from '@/api/schema'
import { useTimelineEntry, useTimelineWriter, type TimelineFilter } from '@/api/timeline'
import { ChoiceField } from '@/components/form/ChoiceField'
import { FormScreen } from '@/components/form/FormScreen'
import { PhotoField } from '@/components/form/PhotoField'
import { RecordLoader } from '@/components/form/RecordLoader'
import { TextField } from '@/components/form/TextField'
import { useZodForm } from '@/components/form/useZodForm'
import { useChildNames } from '@/hooks/useChildNames'
import type { ScreenProps } from '@/navigation/routes'
import { useMembership } from '@/sync/contexts'
import { queueUploads } from '@/sync/uploads'

export function TimelineFormScreen({ route }: ScreenProps<'TimelineForm'>) {
  const { entryId, defaults } = route.params
  return entryId ? <EditForm entryId={entryId} /> : <TimelineForm defaults={defaults} />
}

function EditForm({ entryId }: { entryId: string }) {
  const { t } = useTranslation()
  return (
    <RecordLoader title={t('timeline.edit')} query={useTimelineEntry(entryId)}>
      {(entry) => <TimelineForm entry={entry} />}
    </RecordLoader>
  )
}

function TimelineForm({ entry, defaults = {} }: { entry?: TimelineEntryRead; defaults?: TimelineFilter }) {
  const { t } = useTranslation()
  const membership = useMembership()
  const { children } = useChildNames()
  const { createRecord, updateRecord } = useTimelineWriter()
  const childIds = children.map((child) => child.id)
  const form = useZodForm(timelineFormSchema, getTimelineFormDefaults(entry ?? defaults, childIds))
  const { control } = form

  async function saveEntry(values: z.output<typeof timelineFormSchema>): Promise<void> {
    await queueUploads(membership, { area: 'timeline', fileUrls: values.photoUrls, label: t('timeline.uploadLabel') })
    await (entry ? updateRecord(entry, values) : createRecord(values))
  }

  return (
    <FormScreen title={entry ? t('timeline.edit') : t('timeline.add')} form={form} onSubmit={saveEntry}>
      <ChoiceField
        control={control}
        name="childId"
        label={t('fields.childId')}
        options={children.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <TextField
        control={control}
        name="body"
        label={t('fields.body')}
        placeholder={t('timeline.placeholder')}
        multiline
      />
      <PhotoField
        control={control}
        name="photoUrls"
        label={t('timeline.photos')}
        hint={t('timeline.photosHint', { count: MAX_PHOTO_COUNT })}
        area="timeline"
        maxCount={MAX_PHOTO_COUNT}
      />
      <ChoiceField control={control} name="category" label={t('fields.category')} options={getCategoryOptions()} />
    </FormScreen>
  )
}
