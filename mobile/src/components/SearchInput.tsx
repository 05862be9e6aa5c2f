import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { TextInput } from './form/TextInput'
import { IconButton } from './IconButton'
import { spacing } from '@/constants/layout'

interface SearchInputProps {
  label: string
  value: string
  onChange(text: string): void
  maxLength?: number
  autoFocus?: boolean
}

export function SearchInput({ label, value, onChange, ...inputProps }: SearchInputProps) {
  const { t } = useTranslation()
  const clearButton = (
    <View style={styles.clear}>
      <IconButton icon="x" variant="plain" label={t('common.clearField', { label })} onPress={() => onChange('')} />
    </View>
  )
  return (
    <TextInput
      label={label}
      placeholder={label}
      icon="search"
      value={value}
      onChangeText={onChange}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      trailing={value ? clearButton : undefined}
      {...inputProps}
    />
  )
}

const styles = StyleSheet.create({
  clear: { marginRight: -spacing.md },
})
