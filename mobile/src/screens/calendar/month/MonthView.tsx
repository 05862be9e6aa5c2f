import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { DaySection } from '../entries/DaySection'
import { useCalendarDays } from '../entries/useCalendarDays'
import type { CalendarViewProps } from '../viewProps'
import { MonthGrid } from './MonthGrid'
import { getDefaultDate } from './monthLayout'
import { MonthPager } from './MonthPager'
import { Card } from '@/components/Card'
import { QueryContent } from '@/components/QueryContent'
import { ScreenScrollView } from '@/components/ScreenScrollView'
import { SkeletonRows } from '@/components/Skeleton'
import { usePermissions } from '@/hooks/usePermissions'
import { useToday } from '@/hooks/useToday'
import { useWeekGridStyles } from '@/screens/schedule/useWeekGridStyles'
import { getMonthIndex } from '@/utils/months'

export function MonthView({ selectedDate, childId, onSelectDate }: CalendarViewProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const today = useToday()
  const { isParent } = usePermissions()
  const weekGridStyles = useWeekGridStyles()
  const query = useCalendarDays(selectedDate, selectedDate, childId)
  const selectedMonth = getMonthIndex(selectedDate)
  const canSwap = isParent && selectedDate >= today && Boolean(query.data?.[0]?.nights.length)
  const swapAction = {
    label: t('calendar.askToSwap'),
    onPress: () => navigation.navigate('SwapForm', { date: selectedDate }),
  }

  return (
    <ScreenScrollView onRefresh={query.refetch} hasFloatingButton>
      <Card style={[styles.card, weekGridStyles.card]}>
        <MonthPager
          month={selectedMonth}
          onChangeMonth={(month) => onSelectDate(getDefaultDate(month, today))}
          renderMonth={(month) => (
            <MonthGrid
              month={month}
              childId={childId}
              {...(month === selectedMonth && { selectedDate, onSelectDate })}
            />
          )}
        />
      </Card>
      <QueryContent query={query} skeleton={<SkeletonRows rowCount={2} />}>
        {([day]) => <DaySection day={day!} action={canSwap ? swapAction : undefined} />}
      </QueryContent>
    </ScreenScrollView>
  )
}

const styles = StyleSheet.create({
  card: { padding: 0 },
})
