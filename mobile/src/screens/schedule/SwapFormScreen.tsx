import { useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { createHomeLookup } from './nights'
import { SwapFormSkeleton } from './NightsSkeleton'
import { SwapForm } from './SwapForm'
import type { SwapFormDraft } from './swapFormValues'
import { cycleNight } from './swapNights'
import { useOwnHome } from './useOwnHome'
import { useCalendar } from '@/api/calendar'
import { defineRestoringSwapsQuery } from '@/api/requests'
import type { SwapDraft } from '@/api/schema'
import { EmptyState } from '@/components/EmptyState'
import { RecordLoader } from '@/components/form/RecordLoader'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScreenScrollView } from '@/components/ScreenScrollView'
import type { ScreenProps } from '@/navigation/routes'
import { ChildGuard } from '@/screens/requests/ChildGuard'
import { useDefaultChildIds } from '@/screens/requests/useDefaultChildIds'
import { getToday, type DateString } from '@/utils/dates'

export function SwapFormScreen({ route }: ScreenProps<'SwapForm'>) {
  const { t } = useTranslation()
  const { restoredHolidayId, date, draft } = route.params ?? {}
  return (
    <ChildGuard title={t('schedule.swap.title')}>
      {restoredHolidayId ? <HolidayRestoration holidayId={restoredHolidayId} /> : <NewSwap date={date} draft={draft} />}
    </ChildGuard>
  )
}

/** Starts from `draft`, or with the night of `date` selected, or empty. */
function NewSwap({ date, draft }: { date?: DateString; draft?: SwapFormDraft }) {
  const { t } = useTranslation()
  const childIds = useDefaultChildIds()
  const preferredHome = useOwnHome()
  const draftDates = [...(draft?.nights ?? []), ...(draft?.handoverOverrides ?? [])].map((item) => item.date).sort()
  const initialDate = draftDates[0] ?? date ?? getToday()
  const calendar = useCalendar(initialDate, draftDates.at(-1) ?? initialDate)

  return (
    <RecordLoader title={t('schedule.swap.title')} query={calendar} skeleton={<SwapFormSkeleton />}>
      {({ nights, handovers }) => {
        const getHome = createHomeLookup(nights)
        const selectedNights = date ? cycleNight([], { date, childIds, preferredHome, getHome }) : []
        return (
          <SwapForm
            title={t('schedule.swap.title')}
            draft={draft ?? { childIds, nights: selectedNights }}
            initialDate={initialDate}
            initialHandovers={handovers}
          />
        )
      }}
    </RecordLoader>
  )
}

function HolidayRestoration({ holidayId }: { holidayId: string }) {
  const { t } = useTranslation()
  const query = useQuery({ ...defineRestoringSwapsQuery(holidayId), refetchOnMount: 'always' })
  // A response from an earlier visit can name nights that have been restored since.
  const data = query.isFetchedAfterMount ? query.data : undefined
  return (
    <RecordLoader title={t('schedule.swap.restoreTitle')} query={{ ...query, data }} skeleton={<SwapFormSkeleton />}>
      {({ items }) => <RestoringSwapForms drafts={items} />}
    </RecordLoader>
  )
}

/** Siblings with different schedules need one swap each, so their forms follow one another. */
function RestoringSwapForms({ drafts }: { drafts: SwapDraft[] }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [index, setIndex] = useState(0)
  const draft = drafts[index]

  if (!draft) {
    return (
      <Screen header={<ScreenHeader title={t('schedule.swap.restoreTitle')} />}>
        <ScreenScrollView>
          <EmptyState
            icon="check"
            title={t('schedule.swap.nothingToRestoreTitle')}
            message={t('schedule.swap.nothingToRestoreMessage')}
          />
        </ScreenScrollView>
      </Screen>
    )
  }
  return (
    <SwapForm
      key={index}
      title={t('schedule.swap.restoreTitle')}
      explanation={t('schedule.swap.restoreExplanation')}
      draft={draft}
      initialDate={draft.nights[0]!.date}
      onDone={index + 1 < drafts.length ? () => setIndex(index + 1) : navigation.goBack}
    />
  )
}
