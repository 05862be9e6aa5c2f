import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { getDefaultDate } from './month/monthLayout'
import { Button } from '@/components/Button'
import { Sheet } from '@/components/Sheet'
import { Stepper } from '@/components/Stepper'
import { spacing } from '@/constants/layout'
import { useToday } from '@/hooks/useToday'
import type { DateString } from '@/utils/dates'
import { formatDate } from '@/utils/formatDates'
import { getMonthIndex, getMonthStart, getMonthYear } from '@/utils/months'

interface MonthSheetProps {
  isVisible: boolean
  selectedDate: DateString
  onSelectDate(date: DateString): void
  onClose(): void
}

export function MonthSheet({ isVisible, selectedDate, onSelectDate, onClose }: MonthSheetProps) {
  const { t } = useTranslation()
  const today = useToday()
  const [browsedYear, setBrowsedYear] = useState<number>()
  const selectedMonth = getMonthIndex(selectedDate)
  const year = browsedYear ?? getMonthYear(selectedMonth)

  function selectDate(date: DateString): void {
    onClose()
    onSelectDate(date)
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('calendar.goToMonth')}
      onClose={onClose}
      onHidden={() => setBrowsedYear(undefined)}
    >
      <Stepper
        valueText={String(year)}
        previous={{ icon: 'chevron-left', label: t('calendar.previousYear') }}
        next={{ icon: 'chevron-right', label: t('calendar.nextYear') }}
        onStep={(direction) => setBrowsedYear(year + direction)}
      />
      <View style={styles.months}>
        {Array.from({ length: 12 }, (_, index) => year * 12 + index).map((month) => (
          <Button
            key={month}
            label={formatDate(getMonthStart(month), 'monthShort')}
            accessibilityLabel={formatDate(getMonthStart(month), 'month')}
            variant={month === selectedMonth ? 'primary' : 'plain'}
            isCompact
            onPress={() => selectDate(getDefaultDate(month, today))}
            style={styles.month}
          />
        ))}
      </View>
      <Button label={t('calendar.goToToday')} variant="secondary" onPress={() => selectDate(today)} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  month: { width: '33.3%', paddingHorizontal: spacing.xs },
})
