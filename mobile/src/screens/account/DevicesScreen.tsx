import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { devicesQuery } from '@/api/devices'
import type { AuthSessionRead } from '@/api/schema'
import { RowCard } from '@/components/Card'
import { Chip } from '@/components/Chip'
import { useDialogs } from '@/components/Dialog'
import { IconButton } from '@/components/IconButton'
import { ListRow } from '@/components/ListRow'
import { ErrorNotice } from '@/components/Notice'
import { QueryContent } from '@/components/QueryContent'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScreenScrollView } from '@/components/ScreenScrollView'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'
import { useAction } from '@/hooks/useAction'
import { useAccount } from '@/sync/contexts'
import { formatDateOfInstant } from '@/utils/formatDates'

export function DevicesScreen() {
  const { t } = useTranslation()
  const { api } = useAccount()
  const query = useQuery({ ...devicesQuery, staleTime: 0 })
  const signOut = useAction((device: AuthSessionRead) =>
    api.delete(`/me/sessions/${device.id}`).finally(() => query.refetch())
  )

  return (
    <Screen offlineMessage={t('sync.offlineWithoutQueue')} header={<ScreenHeader title={t('account.devices.title')} />}>
      <ScreenScrollView onRefresh={query.refetch}>
        <ErrorNotice error={signOut.error} />
        <QueryContent query={query}>
          {(devices) => (
            <>
              <RowCard>
                {devices.map((device) => (
                  <DeviceRow key={device.id} device={device} onSignOut={() => signOut.run(device)} />
                ))}
              </RowCard>
              <Text variant="caption" style={styles.hint}>
                {t('account.devices.hint')}
              </Text>
            </>
          )}
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  )
}

function DeviceRow({ device, onSignOut }: { device: AuthSessionRead; onSignOut(): void }) {
  const { t } = useTranslation()
  const { confirmAction } = useDialogs()
  const name = device.deviceName ?? t('account.devices.unnamed')

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('account.devices.signOutTitle', { name }),
      message: t('account.devices.signOutMessage'),
      confirmLabel: t('account.signOut'),
      isDestructive: true,
    })
    if (isConfirmed) onSignOut()
  }

  return (
    <ListRow
      icon="smartphone"
      tone={device.isCurrent ? 'primary' : 'neutral'}
      title={name}
      subtitle={t('account.devices.signedIn', { date: formatDateOfInstant(device.createdAt, 'short') })}
      footer={
        device.isCurrent ? (
          <Chip tone="primary" label={t('account.devices.current')} />
        ) : (
          <Text variant="caption">
            {t('account.devices.lastUsed', { date: formatDateOfInstant(device.lastUsedAt, 'short') })}
          </Text>
        )
      }
      control={
        !device.isCurrent && (
          <IconButton
            icon="log-out"
            variant="tinted"
            label={t('account.devices.signOutLabel', { name })}
            onPress={confirmSignOut}
          />
        )
      }
    />
  )
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.xs },
})
