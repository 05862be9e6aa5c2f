import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { emailFormSchema } from './authForms'
import { CodeRequestForm } from './CodeRequestForm'
import { Button } from '@/components/Button'
import { useZodForm } from '@/components/form/useZodForm'
import { Mark } from '@/components/Mark'
import { Notice } from '@/components/Notice'
import { Screen } from '@/components/Screen'
import { ScreenScrollView } from '@/components/ScreenScrollView'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'
import { usePendingDestination } from '@/navigation/PendingDestination'
import type { ScreenProps } from '@/navigation/routes'
import { useSession } from '@/stores/SessionProvider'

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation()
  const form = useZodForm(emailFormSchema, { email: '' })
  const isExpired = useSession((state) => state.isExpired)
  const [pendingDestination] = usePendingDestination()

  return (
    <Screen>
      <ScreenScrollView>
        <View style={styles.brand}>
          <Mark width={340} />
          <Text variant="display" color="primary" role="heading" isCentered maxFontSizeMultiplier={1.3}>
            {t('common.appName')}
          </Text>
          <Text isCentered>{t('auth.tagline')}</Text>
        </View>
        {isExpired && <Notice tone="primary" message={t('auth.sessionEnded')} />}
        {pendingDestination?.name === 'JoinFamily' && (
          <Notice tone="primary" icon="user-plus" message={t('auth.invitePending')} />
        )}
        <CodeRequestForm form={form} />
        <Button
          label={t('auth.usePassword')}
          variant="secondary"
          onPress={() => navigation.navigate('PasswordSignIn', form.getValues())}
        />
        <View style={styles.footer}>
          <Text>{t('auth.newHere')}</Text>
          <Button
            label={t('auth.createAccount')}
            variant="plain"
            isCompact
            onPress={() => navigation.navigate('CreateAccount', form.getValues())}
            style={styles.createAccount}
          />
        </View>
      </ScreenScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.xs, paddingVertical: spacing.lg },
  footer: {
    flexGrow: 2,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
  },
  createAccount: { paddingHorizontal: spacing.sm },
})
