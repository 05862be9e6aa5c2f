import { useWatch, type UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { combineDateAndTime, splitDateAndTime, type EventFormInput, type EventFormValues } from './eventForm'
import { DateField } from '@/components/form/DateField'
import { SwitchField } from '@/components/form/SwitchField'
import { TimeField } from '@/components/form/TimeField'
import { spacing } from '@/constants/layout'
import { useFontScale } from '@/hooks/useFontScale'
import { addDaysToDate, countDaysBetween, type DateString, type TimeString } from '@/utils/dates'

/** The end follows a change of the start, so the event keeps its length. */
export function TimingFields({ form }: { form: UseFormReturn<EventFormInput, unknown, EventFormValues> }) {
  const { t } = useTranslation()
  const { control, getValues, setValue } = form
  const allDay = useWatch({ control, name: 'allDay' })
  const styles = useFontScale().isLargeText ? stackedStyles : rowStyles
  const options = { shouldDirty: true, shouldValidate: true }

  function moveEndDate(date: DateString, previousDate: DateString | null): void {
    setValue('endDate', addDaysToDate(getValues('endDate'), countDaysBetween(previousDate ?? date, date)), options)
  }

  function moveEndTime(time: TimeString, previousTime: TimeString): void {
    const { startDate, endDate, endTime } = getValues()
    const duration =
      combineDateAndTime(endDate, endTime).getTime() - combineDateAndTime(startDate, previousTime).getTime()
    const [newDate, newTime] = splitDateAndTime(new Date(combineDateAndTime(startDate, time).getTime() + duration))
    setValue('endDate', newDate, options)
    setValue('endTime', newTime, options)
  }

  return (
    <>
      <SwitchField control={control} name="allDay" label={t('fields.allDay')} />
      <View style={styles.row}>
        <View style={styles.date}>
          <DateField
            control={control}
            name="startDate"
            label={t(allDay ? 'fields.startDate' : 'fields.startAt')}
            onPick={moveEndDate}
          />
        </View>
        {!allDay && (
          <View style={styles.time}>
            <TimeField control={control} name="startTime" label={t('events.startTime')} onPick={moveEndTime} />
          </View>
        )}
      </View>
      <View style={styles.row}>
        <View style={styles.date}>
          <DateField
            control={control}
            name="endDate"
            label={t(allDay ? 'fields.endDate' : 'fields.endAt')}
            onPick={() => void form.trigger('endTime')}
          />
        </View>
        {!allDay && (
          <View style={styles.time}>
            <TimeField control={control} name="endTime" label={t('events.endTime')} />
          </View>
        )}
      </View>
    </>
  )
}

const rowStyles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  date: { flex: 8 },
  time: { flex: 7 },
})

const stackedStyles = StyleSheet.create({ row: { gap: spacing.lg }, date: {}, time: {} })
