import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useProfile } from '@/api/family'
import { RowCard } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { ErrorNotice } from '@/components/Notice'
import { Section } from '@/components/Section'
import { SwitchRow } from '@/components/SwitchRow'
import { useAction } from '@/hooks/useAction'
import { useAppLock } from '@/hooks/useAppLock'

export function SecuritySection() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const lacksPassword = useProfile().data?.hasPassword === false
  const appLock = useAppLock()
  const appLockChange = useAction(appLock.setEnabled)

  return (
    <Section title={t('account.security')}>
      <RowCard>
        <ListRow
          icon="key"
          title={lacksPassword ? t('account.setPassword') : t('account.changePassword')}
          subtitle={lacksPassword ? t('account.setPasswordDetail') : null}
          onPress={() => navigation.navigate('PasswordForm')}
        />
        <ListRow icon="smartphone" title={t('account.devices.title')} onPress={() => navigation.navigate('Devices')} />
        <SwitchRow
          icon="lock"
          title={t('account.appLock.title')}
          subtitle={t('account.appLock.detail')}
          value={appLock.isEnabled}
          onChange={appLockChange.run}
        />
      </RowCard>
      <ErrorNotice error={appLockChange.error} />
    </Section>
  )
}
