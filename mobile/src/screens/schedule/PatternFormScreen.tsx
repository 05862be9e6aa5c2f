import { useQuery } from '@tanstack/react-query'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { HandoverOverridesField } from './HandoverOverridesField'
import {
  DAYS_PER_WEEK,
  formatRecurrence,
  getFirstCycleDate,
  getMonday,
  listHandoverIndexes,
  listHomes,
} from './homeSequence'
import {
  buildPatternRequest,
  createPatternDraft,
  getPatternFormDefaults,
  patternFormSchema,
  type PatternDraft,
} from './patternFormValues'
import { SequenceEditor } from './SequenceEditor'
import { activePatternsQuery } from '@/api/schedule'
import { ChildrenField } from '@/components/form/ChildrenField'
import { DateField } from '@/components/form/DateField'
import { TextField } from '@/components/form/TextField'
import { TimeField } from '@/components/form/TimeField'
import { useZodForm } from '@/components/form/useZodForm'
import { useHomes } from '@/hooks/useHomes'
import type { ScreenProps } from '@/navigation/routes'
import { ChildGuard } from '@/screens/requests/ChildGuard'
import { RequestFormScreen } from '@/screens/requests/RequestFormScreen'
import { useDefaultChildIds } from '@/screens/requests/useDefaultChildIds'
import { addDaysToDate, getToday } from '@/utils/dates'
import { formatDate } from '@/utils/formatDates'

export function PatternFormScreen({ route }: ScreenProps<'PatternForm'>) {
  const { t } = useTranslation()
  const { draft, childIds: requestedChildIds } = route.params ?? {}
  const childIds = useDefaultChildIds(draft?.childIds ?? requestedChildIds)
  const activePatterns = useQuery(activePatternsQuery).data?.items ?? []
  const replacesPattern = activePatterns.some((item) => item.childIds.some((childId) => childIds.includes(childId)))
  // A first schedule covers the current week, so Today has nights to show. A replacement leaves that week alone.
  const startDate = addDaysToDate(getMonday(getToday()), replacesPattern ? DAYS_PER_WEEK : 0)

  return (
    <ChildGuard title={t('schedule.title')}>
      <PatternForm draft={draft ? { ...draft, childIds } : createPatternDraft(childIds, startDate)} />
    </ChildGuard>
  )
}

function PatternForm({ draft }: { draft: PatternDraft }) {
  const { t } = useTranslation()
  const homes = useHomes()
  const form = useZodForm(patternFormSchema, getPatternFormDefaults(draft))
  const { control, getValues, setValue } = form
  const [sequence, startDate, time] = useWatch({ control, name: ['homeSequence', 'startDate', 'handoverTime'] })
  const firstWeek = t('schedule.pattern.firstWeek', { date: formatDate(getMonday(startDate), 'medium') })

  const handoverIndexes = listHandoverIndexes(sequence)
  const handoverOptions = handoverIndexes.map((dayIndex) => ({
    day: String(dayIndex),
    time,
    location: '',
    label: t('schedule.handovers.option', {
      day: formatDate(getFirstCycleDate(sequence, startDate, dayIndex), 'weekdayShort'),
      home: homes[listHomes(sequence)[dayIndex]!].label,
    }),
  }))

  function changeSequence(newSequence: string): void {
    const overrides = getValues('handoverOverrides').filter(({ day }) => Number(day) < newSequence.length)
    setValue('handoverOverrides', overrides)
    setValue('homeSequence', newSequence, { shouldDirty: true })
  }

  return (
    <RequestFormScreen title={t('schedule.title')} form={form} buildRequest={buildPatternRequest}>
      <SequenceEditor sequence={sequence} onChange={changeSequence} />
      <DateField
        control={control}
        name="startDate"
        label={t('schedule.pattern.starts')}
        dateStyle="weekdayLong"
        hint={`${firstWeek} ${t('schedule.pattern.earlierNights')}`}
      />
      <ChildrenField control={control} name="childIds" label={t('fields.childIds')} />
      <TimeField control={control} name="handoverTime" label={t('schedule.pattern.handoverTime')} />
      <HandoverOverridesField
        control={control}
        options={handoverOptions}
        addLabel={t('schedule.pattern.addHandover')}
        formatDay={(day) => formatRecurrence(sequence, startDate, Number(day))}
        isUnused={(day) => !handoverIndexes.includes(Number(day))}
      />
      <TextField control={control} name="note" label={t('requests.optionalNote')} multiline />
    </RequestFormScreen>
  )
}
