import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { eventFormSchema, getEventFormDefaults, getNewEventDefaults } from './eventForm'
import { TimingFields } from './TimingFields'
import { useSaveEvent } from './useSaveEvent'
import { useOccurrence, type OccurrenceLocator } from '@/api/events'
import { ChildrenField } from '@/components/form/ChildrenField'
import { ChoiceField } from '@/components/form/ChoiceField'
import { DateField } from '@/components/form/DateField'
import { FormScreen } from '@/components/form/FormScreen'
import { RecordLoader } from '@/components/form/RecordLoader'
import { SwitchField } from '@/components/form/SwitchField'
import { TextField } from '@/components/form/TextField'
import { useZodForm } from '@/components/form/useZodForm'
import { Notice } from '@/components/Notice'
import { useChildNames } from '@/hooks/useChildNames'
import { useHomes } from '@/hooks/useHomes'
import type { ScreenProps } from '@/navigation/routes'
import type { Occurrence } from '@/sync/occurrenceOverlay'
import { getToday, type DateString } from '@/utils/dates'

export function EventFormScreen({ route: { params } }: ScreenProps<'EventForm'>) {
  return params && 'eventId' in params ? <EventLoader locator={params} /> : <EventForm date={params?.date} />
}

function EventLoader({ locator }: { locator: OccurrenceLocator }) {
  const { t } = useTranslation()
  return (
    <RecordLoader title={t('events.editTitle')} query={useOccurrence(locator)}>
      {(occurrence) => <EventForm occurrence={occurrence} />}
    </RecordLoader>
  )
}

function EventForm({ occurrence, date = getToday() }: { occurrence?: Occurrence; date?: DateString }) {
  const { t } = useTranslation()
  const homes = useHomes()
  const childIds = useChildNames().children.map((child) => child.id)
  const saveEvent = useSaveEvent(occurrence)
  const form = useZodForm(
    eventFormSchema,
    occurrence ? getEventFormDefaults(occurrence) : getNewEventDefaults(date, childIds.length === 1 ? childIds : [])
  )
  const { control } = form
  const isWeekly = useWatch({ control, name: 'isWeekly' })
  const isHoliday = Boolean(occurrence?.sourceRequestId)
  // Turning the repeat off keeps only the first week, so a later week offers the end date instead.
  const canChangeRepeat = !isHoliday && !occurrence?.weekIndex

  return (
    <FormScreen title={occurrence ? t('events.editTitle') : t('events.add')} form={form} onSubmit={saveEvent}>
      <TextField
        control={control}
        name="title"
        label={t('fields.title')}
        placeholder={t('events.titlePlaceholder')}
        autoFocus={!occurrence}
        returnKeyType="done"
      />
      {isHoliday ? (
        <Notice tone="primary" message={t('events.holidayNotice')} />
      ) : (
        <>
          <TimingFields form={form} />
          <ChildrenField control={control} name="childIds" label={t('fields.childIds')} />
        </>
      )}
      <ChoiceField
        control={control}
        name="home"
        label={t('fields.home')}
        options={[
          { value: 'A', label: homes.A.label },
          { value: 'B', label: homes.B.label },
          { value: 'none', label: t('events.noHome') },
        ]}
      />
      {canChangeRepeat && <SwitchField control={control} name="isWeekly" label={t('events.repeatWeekly')} />}
      {isWeekly && (
        <DateField
          control={control}
          name="repeatUntil"
          label={t('fields.repeatUntil')}
          placeholder={t('events.noEndDate')}
          isOptional
        />
      )}
      <TextField
        control={control}
        name="notes"
        label={t('fields.notes')}
        placeholder={t('events.notesPlaceholder')}
        multiline
      />
    </FormScreen>
  )
}
