import { useMemo, useState } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { HandoverOverridesField } from './HandoverOverridesField'
import { NightPicker } from './NightPicker'
import { createHomeLookup, listHomesOnDate } from './nights'
import { NightRowsSkeleton } from './NightsSkeleton'
import {
  buildSwapRequest,
  describeHandover,
  getSwapFormDefaults,
  swapFormSchema,
  type SwapFormDraft,
} from './swapFormValues'
import { applySwap, cycleNight, findHandoverHome } from './swapNights'
import { SwapSummary } from './SwapSummary'
import { useOwnHome } from './useOwnHome'
import { useWeekGridStyles } from './useWeekGridStyles'
import { useCalendar } from '@/api/calendar'
import type { HandoverRead } from '@/api/schema'
import { Card } from '@/components/Card'
import { ChildrenField } from '@/components/form/ChildrenField'
import { TextField } from '@/components/form/TextField'
import { useZodForm } from '@/components/form/useZodForm'
import { Notice } from '@/components/Notice'
import { QueryContent } from '@/components/QueryContent'
import { Stepper } from '@/components/Stepper'
import { Text } from '@/components/Text'
import { useHomes } from '@/hooks/useHomes'
import { RequestFormScreen } from '@/screens/requests/RequestFormScreen'
import { useDefaultChildIds } from '@/screens/requests/useDefaultChildIds'
import { addDaysToDate, getToday, type DateString } from '@/utils/dates'
import { formatDate } from '@/utils/formatDates'
import { getMonthEnd, getMonthIndex, getMonthStart, listMonthWeeks } from '@/utils/months'

interface SwapFormProps {
  title: string
  explanation?: string
  draft: SwapFormDraft
  /** The month of this date is shown first. */
  initialDate: DateString
  /** They complete the handover changes of `draft`. */
  initialHandovers?: HandoverRead[]
  onDone?(): void
}

export function SwapForm({ title, explanation, draft, initialDate, initialHandovers = [], onDone }: SwapFormProps) {
  const { t } = useTranslation()
  const homes = useHomes()
  const weekGridStyles = useWeekGridStyles()
  const preferredHome = useOwnHome()
  const defaults = getSwapFormDefaults({ ...draft, childIds: useDefaultChildIds(draft.childIds) }, initialHandovers)
  const form = useZodForm(swapFormSchema, defaults)
  const { control } = form
  const childIds = useWatch({ control, name: 'childIds' })
  const { field: nightsField, fieldState } = useController({ control, name: 'nights' })
  const nights = nightsField.value

  const [month, setMonth] = useState(getMonthIndex(initialDate))
  const calendar = useCalendar(addDaysToDate(getMonthStart(month), -1), getMonthEnd(month))
  const getHome = useMemo(() => createHomeLookup(calendar.data?.nights ?? []), [calendar.data])
  const getSwappedHome = applySwap(getHome, nights)

  const handoverOptions = listMonthWeeks(month)
    .flat()
    .filter((date) => getMonthIndex(date) === month && date >= getToday())
    .flatMap((date) => {
      const home = findHandoverHome(getSwappedHome, childIds, date)
      if (!home) return []
      const label = t('schedule.handovers.option', { day: formatDate(date, 'weekdayShort'), home: homes[home].label })
      return { ...describeHandover(calendar.data?.handovers ?? [], childIds, date), label }
    })

  return (
    <RequestFormScreen title={title} form={form} buildRequest={buildSwapRequest} onDone={onDone}>
      {explanation ? <Notice tone="primary" message={explanation} /> : null}
      <ChildrenField control={control} name="childIds" label={t('fields.childIds')} />
      <Card style={weekGridStyles.card}>
        <Stepper
          valueText={formatDate(getMonthStart(month), 'monthYear')}
          previous={{ icon: 'chevron-left', label: t('schedule.swap.previousMonth') }}
          next={{ icon: 'chevron-right', label: t('schedule.swap.nextMonth') }}
          onStep={(direction) => setMonth(month + direction)}
        />
        <Text variant="caption" isCentered color={fieldState.error && 'warning'} role={fieldState.error && 'alert'}>
          {fieldState.error?.message ?? t('schedule.swap.gridHint')}
        </Text>
        <QueryContent query={calendar} skeleton={<NightRowsSkeleton rowCount={listMonthWeeks(month).length} />}>
          {() => (
            <NightPicker
              month={month}
              selectedDates={nights.map((night) => night.date)}
              listHomes={(date) => listHomesOnDate(childIds, date, getSwappedHome)}
              onPressNight={(date) =>
                nightsField.onChange(cycleNight(nights, { date, childIds, preferredHome, getHome }))
              }
            />
          )}
        </QueryContent>
        <SwapSummary swap={{ childIds, nights }} />
      </Card>
      <HandoverOverridesField
        control={control}
        options={handoverOptions}
        addLabel={t('schedule.swap.addHandover')}
        formatDay={(day) => t('schedule.handovers.changed', { day: formatDate(day, 'weekdayShort') })}
      />
      <TextField control={control} name="note" label={t('requests.optionalNote')} multiline />
    </RequestFormScreen>
  )
}
