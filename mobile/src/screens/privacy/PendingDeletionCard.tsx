import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { IconBadge } from '@/components/IconBadge'
import { ErrorNotice } from '@/components/Notice'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'
import type { Action } from '@/hooks/useAction'
import { useFontScale } from '@/hooks/useFontScale'

interface PendingDeletionCardProps {
  title: string
  message: string
  cancellation?: { label: string; action: Action<[]> }
}

export function PendingDeletionCard({ title, message, cancellation }: PendingDeletionCardProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { isLargeText } = useFontScale()
  return (
    <Card>
      <View style={styles.heading}>
        {!isLargeText && <IconBadge icon="clock" tone="warning" />}
        <Text variant="rowTitle" role="heading" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text>{message}</Text>
      <Button
        label={t('dataExport.title')}
        icon="download"
        isCompact
        onPress={() => navigation.navigate('ExportData')}
      />
      <ErrorNotice error={cancellation?.action.error} />
      {cancellation && (
        <Button
          label={cancellation.label}
          variant="secondary"
          isCompact
          isBusy={cancellation.action.isRunning}
          onPress={cancellation.action.run}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
})
