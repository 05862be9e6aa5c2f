import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { ChildGuard } from './ChildGuard'
import { findFirstOverlapDate, holidayFormSchema } from './requestForms'
import { RequestFormScreen } from './RequestFormScreen'
import { useDefaultChildIds } from './useDefaultChildIds'
import { useRequests } from '@/api/requests'
import { ChildrenField } from '@/components/form/ChildrenField'
import { DateField } from '@/components/form/DateField'
import { TextField } from '@/components/form/TextField'
import { useZodForm } from '@/components/form/useZodForm'
import { Notice } from '@/components/Notice'
import type { ScreenProps } from '@/navigation/routes'
import { addDaysToDate, countDaysBetween, getToday, type DateString } from '@/utils/dates'
import { formatDate } from '@/utils/formatDates'

export function HolidayRequestFormScreen({ route }: ScreenProps<'HolidayRequestForm'>) {
  const { t } = useTranslation()
  return (
    <ChildGuard title={t('requests.holiday.title')}>
      <HolidayRequestForm initialDate={route.params?.startDate ?? getToday()} />
    </ChildGuard>
  )
}

function HolidayRequestForm({ initialDate }: { initialDate: DateString }) {
  const { t } = useTranslation()
  const form = useZodForm(holidayFormSchema, {
    startDate: initialDate,
    endDate: initialDate,
    childIds: useDefaultChildIds(),
    destination: '',
    note: '',
  })
  const { control, setFocus, setValue } = form
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] })
  const nightCount = Math.max(countDaysBetween(startDate, endDate), 0)
  const overlapDate = findFirstOverlapDate(useRequests().data ?? [], startDate, endDate)

  function moveEndDate(newStartDate: DateString): void {
    if (newStartDate > endDate) setValue('endDate', addDaysToDate(newStartDate, nightCount), { shouldValidate: true })
  }

  return (
    <RequestFormScreen
      title={t('requests.holiday.title')}
      form={form}
      buildRequest={(values) => ({ ...values, kind: 'holiday' })}
    >
      <DateField control={control} name="startDate" label={t('fields.startDate')} onPick={moveEndDate} />
      <DateField
        control={control}
        name="endDate"
        label={t('fields.endDate')}
        hint={t('requests.holiday.nights', { count: nightCount })}
        minimumDate={startDate}
      />
      {overlapDate ? <Notice message={t('requests.overlapSend', { date: formatDate(overlapDate, 'short') })} /> : null}
      <ChildrenField control={control} name="childIds" label={t('fields.childIds')} />
      <TextField
        control={control}
        name="destination"
        label={t('requests.holiday.destination')}
        placeholder={t('requests.holiday.destinationPlaceholder')}
        autoCapitalize="words"
        onNext={() => setFocus('note')}
      />
      <TextField control={control} name="note" label={t('requests.optionalNote')} multiline />
    </RequestFormScreen>
  )
}
