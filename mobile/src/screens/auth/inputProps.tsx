import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { TextInputProps } from '@/components/form/TextInput'
import { IconButton } from '@/components/IconButton'
import { spacing } from '@/constants/layout'
import { typography } from '@/constants/typography'

type InputProps = Omit<TextInputProps, 'label' | 'value' | 'hasError' | 'ref'>

const styles = StyleSheet.create({
  code: {
    fontFamily: typography.title.fontFamily,
    fontSize: typography.title.fontSize,
    letterSpacing: spacing.xs,
    textAlign: 'center',
  },
  toggle: { marginRight: -spacing.md },
})

export const codeInputStyle = styles.code

export const emailInputProps = {
  icon: 'mail',
  inputMode: 'email',
  autoComplete: 'email',
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies InputProps

export const codeInputProps = {
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
  textContentType: 'oneTimeCode',
  style: codeInputStyle,
} satisfies InputProps

/** The props of a password input with a show and hide button. */
export function usePasswordInputProps(autoComplete: 'current-password' | 'new-password'): InputProps {
  const { t } = useTranslation()
  const [isVisible, setIsVisible] = useState(false)
  return {
    icon: 'lock',
    autoComplete,
    autoCapitalize: 'none',
    autoCorrect: false,
    secureTextEntry: !isVisible,
    trailing: (
      <View style={styles.toggle}>
        <IconButton
          icon={isVisible ? 'eye-off' : 'eye'}
          variant="plain"
          label={isVisible ? t('auth.hidePassword') : t('auth.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      </View>
    ),
  }
}
