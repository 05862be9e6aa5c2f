import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View } from 'react-native'

import { Icon, type IconName } from '../Icon'
import { IconButton } from '../IconButton'
import { Text } from '../Text'
import { Touchable } from '../Touchable'
import { useInputBoxStyle } from './Field'
import { spacing } from '@/constants/layout'

interface PickerButtonProps {
  label: string
  icon: IconName
  valueText: string | null
  placeholder?: string
  hasError?: boolean
  hasChevron?: boolean
  onPress(): void
  /** Shows a clear button while there is a value. */
  onClear?(): void
}

/** Looks like a text input and opens a picker. */
export function PickerButton(props: PickerButtonProps) {
  const { label, icon, valueText, placeholder, hasError, hasChevron, onPress, onClear } = props
  const { t } = useTranslation()
  const text = valueText ?? placeholder ?? t('common.notSet')

  function openPicker(): void {
    Keyboard.dismiss()
    onPress()
  }

  return (
    <View style={useInputBoxStyle({ hasError })}>
      <Touchable aria-label={`${label}, ${text}`} onPress={openPicker} style={styles.button}>
        <Icon name={icon} color="textTertiary" />
        <Text color={valueText ? 'textPrimary' : 'textTertiary'} style={styles.text}>
          {text}
        </Text>
        {hasChevron && <Icon name="chevron-down" color="textTertiary" />}
      </Touchable>
      {onClear && valueText ? (
        <View style={styles.clear}>
          <IconButton icon="x" variant="plain" label={t('common.clearField', { label })} onPress={onClear} />
        </View>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: spacing.md },
  text: { flex: 1 },
  clear: { marginRight: -spacing.md },
})
