import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs'
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { AgendaView } from './AgendaView'
import { MonthView } from './month/MonthView'
import { MonthSheet } from './MonthSheet'
import { OptionsSheet } from './OptionsSheet'
import { RequestsButton } from './RequestsButton'
import { Button } from '@/components/Button'
import { FloatingButton } from '@/components/FloatingButton'
import { IconButton } from '@/components/IconButton'
import { Screen } from '@/components/Screen'
import { TabHeader } from '@/components/ScreenHeader'
import { SegmentedControl } from '@/components/SegmentedControl'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'
import { useChildNames } from '@/hooks/useChildNames'
import { useFontScale } from '@/hooks/useFontScale'
import { usePermissions } from '@/hooks/usePermissions'
import { useToday } from '@/hooks/useToday'
import type { TabParamList } from '@/navigation/routes'
import type { DateString } from '@/utils/dates'
import { formatDate } from '@/utils/formatDates'

const NARROW_SCREEN_WIDTH = 360
const VIEW_COMPONENTS = { month: MonthView, agenda: AgendaView }
const VIEW_NAMES = ['month', 'agenda'] as const

/** The selected date is the route's `date`, so other screens can open the calendar on a day. */
export function CalendarScreen({ route, navigation }: BottomTabScreenProps<TabParamList, 'Calendar'>) {
  const { t } = useTranslation()
  const rootNavigation = useNavigation()
  const today = useToday()
  const { isParent, canEdit } = usePermissions()
  const [viewName, setViewName] = useState<(typeof VIEW_NAMES)[number]>('month')
  const [openSheet, setOpenSheet] = useState<'month' | 'options'>()
  const [childId, setChildId] = useState<string>()
  const child = useChildNames().findChild(childId)

  const selectedDate = route.params?.date ?? today
  const selectDate = (date: DateString) => navigation.setParams({ date })
  const closeSheet = () => setOpenSheet(undefined)
  const addEvent = canEdit('calendar') ? () => rootNavigation.navigate('EventForm', { date: selectedDate }) : undefined
  const CalendarView = VIEW_COMPONENTS[viewName]

  const header = (
    <TabHeader
      title={<MonthTitle date={selectedDate} />}
      actions={
        <>
          <IconButton icon="calendar" label={t('calendar.goToMonth')} onPress={() => setOpenSheet('month')} />
          <IconButton icon="sliders" label={t('calendar.options')} onPress={() => setOpenSheet('options')} />
        </>
      }
    />
  )

  return (
    <Screen header={header}>
      <View style={styles.toolbar}>
        <SegmentedControl
          label={t('calendar.view')}
          options={VIEW_NAMES.map((value) => ({ value, label: t(`calendar.views.${value}`) }))}
          value={viewName}
          onChange={setViewName}
          style={styles.viewControl}
        />
        {isParent && <RequestsButton />}
        {child && (
          <Button
            label={child.name}
            accessibilityLabel={t('calendar.showingChild', { name: child.name })}
            icon="x"
            isCompact
            onPress={() => setChildId(undefined)}
            style={styles.filter}
          />
        )}
      </View>
      <CalendarView selectedDate={selectedDate} childId={child?.id} onSelectDate={selectDate} onAddEvent={addEvent} />
      {addEvent && <FloatingButton label={t('events.add')} onPress={addEvent} />}
      <MonthSheet
        isVisible={openSheet === 'month'}
        selectedDate={selectedDate}
        onSelectDate={selectDate}
        onClose={closeSheet}
      />
      <OptionsSheet
        isVisible={openSheet === 'options'}
        childId={child?.id}
        onSelectChild={setChildId}
        onClose={closeSheet}
      />
    </Screen>
  )
}

function MonthTitle({ date }: { date: DateString }) {
  // The smaller size keeps "September" and the year on one line beside the buttons.
  const { width } = useWindowDimensions()
  const { isLargeText } = useFontScale()
  const variant = isLargeText || width < NARROW_SCREEN_WIDTH ? 'heading' : 'title'
  return (
    <Text variant={variant} maxFontSizeMultiplier={1.3}>
      {formatDate(date, 'month')}{' '}
      <Text variant={variant} color="textTertiary" maxFontSizeMultiplier={1.3}>
        {date.slice(0, 4)}
      </Text>
    </Text>
  )
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  viewControl: { flexGrow: 1 },
  filter: { maxWidth: '100%' },
})
