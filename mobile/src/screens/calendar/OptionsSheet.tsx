import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ChildFilterChips } from '@/components/ChildFilterChips'
import { ChoiceGroup } from '@/components/form/ChoiceField'
import { Field } from '@/components/form/Field'
import { ListRow } from '@/components/ListRow'
import { Sheet } from '@/components/Sheet'
import { useChildNames } from '@/hooks/useChildNames'

interface OptionsSheetProps {
  isVisible: boolean
  childId: string | undefined
  onSelectChild(childId: string | undefined): void
  onClose(): void
}

export function OptionsSheet({ isVisible, childId, onSelectChild, onClose }: OptionsSheetProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { children } = useChildNames()

  function selectChild(selectedId: string | undefined): void {
    onClose()
    onSelectChild(selectedId)
  }

  function openScreen(name: 'Schedule' | 'ReminderSettings' | 'CalendarFeed'): void {
    onClose()
    navigation.navigate(name)
  }

  return (
    <Sheet isVisible={isVisible} title={t('calendar.options')} onClose={onClose}>
      {children.length > 1 && (
        <Field label={t('calendar.showFor')}>
          <ChoiceGroup role="radiogroup" label={t('calendar.showFor')}>
            <ChildFilterChips childId={childId} onChange={selectChild} />
          </ChoiceGroup>
        </Field>
      )}
      <View>
        <ListRow icon="home" title={t('calendar.homeSchedule')} onPress={() => openScreen('Schedule')} />
        <ListRow icon="bell" title={t('reminders.title')} onPress={() => openScreen('ReminderSettings')} />
        <ListRow icon="link" title={t('calendarFeed.title')} onPress={() => openScreen('CalendarFeed')} />
      </View>
    </Sheet>
  )
}
