import DateTimePicker from '@react-native-community/datetimepicker'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet } from 'react-native'

import type { DatePickerProps } from './types'
import { Button } from '@/components/Button'
import { Sheet } from '@/components/Sheet'
import { useColors } from '@/hooks/useColors'

export function DatePicker(props: DatePickerProps) {
  return Platform.OS === 'android' ? <AndroidDialog {...props} /> : <IosSheet {...props} />
}

function AndroidDialog(props: DatePickerProps) {
  // The library reopens its dialog at `value` whenever a prop changes identity, which would undo the selection.
  const [dialog] = useState(() => (
    <DateTimePicker
      mode={props.mode}
      value={props.value}
      minimumDate={props.minimumDate}
      maximumDate={props.maximumDate}
      onValueChange={(_event, date) => props.onConfirm(date)}
      onDismiss={props.onCancel}
    />
  ))
  return dialog
}

function IosSheet({ title, mode, value, minimumDate, maximumDate, onConfirm, onCancel }: DatePickerProps) {
  const { t } = useTranslation()
  const colors = useColors()
  const [draft, setDraft] = useState(value)

  return (
    <Sheet isVisible title={title} onClose={onCancel}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={draft}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        accentColor={colors.primary}
        onValueChange={(_event, date) => setDraft(date)}
        style={styles.picker}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(draft)} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
})
