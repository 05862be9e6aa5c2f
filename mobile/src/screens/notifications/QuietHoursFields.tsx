import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { NotificationPreferences } from '@/api/notifications'
import { TimeField } from '@/components/form/TimeField'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'
import { useFamily } from '@/hooks/useFamily'
import { formatTimeZone } from '@/screens/familySettings/timeZones'

type QuietHours = Pick<NotificationPreferences, 'quietStart' | 'quietEnd'>

export function QuietHoursFields({
  quietStart,
  quietEnd,
  onChange,
}: QuietHours & { onChange(changes: Partial<QuietHours>): void }) {
  const { t } = useTranslation()
  const timeZone = formatTimeZone(useFamily().timeZone)
  const { control } = useForm<QuietHours>({ values: { quietStart, quietEnd } })

  return (
    <View style={styles.container}>
      <View style={styles.fields}>
        {(['quietStart', 'quietEnd'] as const).map((name) => (
          <View key={name} style={styles.field}>
            <TimeField
              control={control}
              name={name}
              label={t(`notifications.${name}`)}
              onPick={(time) => onChange({ [name]: time })}
            />
          </View>
        ))}
      </View>
      <Text variant="caption">{t('notifications.quietTimeZone', { timeZone })}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.md, gap: spacing.sm },
  fields: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
})
