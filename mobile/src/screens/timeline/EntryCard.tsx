import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { CATEGORY_APPEARANCES } from './categories'
import { EntryMenuButton } from './EntryMenuButton'
import { PhotoGrid } from './PhotoGrid'
import { useByline } from './useByline'
import type { TimelineEntryRead } from '@/api/schema'
import { Card } from '@/components/Card'
import { ChildAvatar } from '@/components/ChildAvatar'
import { Chip } from '@/components/Chip'
import { SyncChip } from '@/components/SyncChip'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'
import { useChildNames } from '@/hooks/useChildNames'
import { usePermissions } from '@/hooks/usePermissions'
import { HistoryButton } from '@/screens/history/HistoryButton'
import { useAccount } from '@/sync/contexts'
import type { Synced } from '@/sync/types'

interface EntryCardProps {
  entry: Synced<TimelineEntryRead>
  onDeleted?(): void
}

export const EntryCard = memo(function EntryCard({ entry, onDeleted }: EntryCardProps) {
  const { t } = useTranslation()
  const { userId } = useAccount()
  const { formatChildNames } = useChildNames()
  const byline = useByline(entry)
  const isEditable = usePermissions().canEdit('timeline') && entry.authorId === userId

  return (
    <Card testID="timeline-entry">
      <View style={styles.header}>
        <ChildAvatar childId={entry.childId} />
        <View style={styles.summary}>
          <View style={styles.names}>
            <Text variant="rowTitle" maxFontSizeMultiplier={1.5}>
              {formatChildNames([entry.childId])}
            </Text>
            <Text variant="caption">{byline}</Text>
          </View>
          {entry.category !== 'general' && (
            <Chip label={t(`fieldValues.${entry.category}`)} {...CATEGORY_APPEARANCES[entry.category]} />
          )}
        </View>
        {entry.editedAt && (
          <View style={styles.menu}>
            <HistoryButton recordId={entry.id} />
          </View>
        )}
        {isEditable && (
          <View style={styles.menu}>
            <EntryMenuButton entry={entry} onDeleted={onDeleted} />
          </View>
        )}
      </View>
      {entry.body ? <Text selectable>{entry.body}</Text> : null}
      <PhotoGrid photoUrls={entry.photoUrls} />
      <SyncChip status={entry.syncStatus} />
    </Card>
  )
})

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  names: { flexGrow: 1, flexShrink: 1 },
  menu: { marginHorizontal: -10 },
})
