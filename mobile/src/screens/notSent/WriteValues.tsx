import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/Text'
import { radii, spacing } from '@/constants/layout'
import { useColors } from '@/hooks/useColors'
import { useFieldFormatter } from '@/hooks/useFieldFormatter'
import { useFontScale } from '@/hooks/useFontScale'
import type { QueuedWrite } from '@/sync/types'

/** What the user entered, selectable so that it can be copied. A conflicting field shows both versions. */
export function WriteValues({ write }: { write: QueuedWrite }) {
  const { t } = useTranslation()
  const { getFieldLabel, formatFieldValue } = useFieldFormatter()
  const currentValues = write.failure?.currentValues ?? {}
  const entries = Object.entries(write.body ?? {}).filter(
    ([field, value]) => getFieldLabel(field) && (write.action === 'update' || (value && String(value)))
  )

  return entries.map(([field, value]) => (
    <View key={field} style={styles.field}>
      <Text variant="label">{getFieldLabel(field)}</Text>
      {field in currentValues ? (
        <View style={styles.versions}>
          <Version caption={t('sync.currentVersion')} text={formatFieldValue(field, currentValues[field])} />
          <Version caption={t('sync.yourVersion')} text={formatFieldValue(field, value)} />
        </View>
      ) : (
        <Text selectable>{formatFieldValue(field, value)}</Text>
      )}
    </View>
  ))
}

function Version({ caption, text }: { caption: string; text: string }) {
  const flexBasis = useFontScale().isLargeText ? '100%' : 0
  return (
    <View style={[styles.version, { backgroundColor: useColors().background, flexBasis }]}>
      <Text variant="caption">{caption}</Text>
      <Text selectable>{text}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  versions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  version: { flexGrow: 1, padding: spacing.md, borderRadius: radii.input },
})
