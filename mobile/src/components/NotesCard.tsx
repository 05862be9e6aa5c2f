import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Card } from './Card'
import { Text } from './Text'
import { spacing } from '@/constants/layout'

/** Without notes it renders nothing. */
export function NotesCard({ notes }: { notes: string | null }) {
  const { t } = useTranslation()
  if (!notes) return null
  return (
    <Card style={styles.card}>
      <Text variant="caption">{t('fields.notes')}</Text>
      <Text selectable>{notes}</Text>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
})
