import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { formatAge } from './formatAge'
import type { ChildRead } from '@/api/schema'
import { ChildAvatar } from '@/components/ChildAvatar'
import { Chip } from '@/components/Chip'
import { UploadBadge } from '@/components/files/UploadBadge'
import { SyncChip } from '@/components/SyncChip'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'
import { useHomes } from '@/hooks/useHomes'
import { useToday } from '@/hooks/useToday'
import type { Synced } from '@/sync/types'
import { formatDate } from '@/utils/formatDates'
import { joinDetails } from '@/utils/text'

export function ChildIdentity({ child }: { child: Synced<ChildRead> }) {
  const { t } = useTranslation()
  const today = useToday()
  const homes = useHomes()
  const home = child.primaryHome === 'both' ? undefined : homes[child.primaryHome]

  return (
    <View style={styles.identity}>
      <ChildAvatar childId={child.id} size={88} />
      <Text variant="title" role="heading" isCentered maxFontSizeMultiplier={1.3}>
        {child.name}
      </Text>
      {child.birthDate && (
        <Text variant="caption" isCentered>
          {joinDetails(formatAge(child.birthDate, today), formatDate(child.birthDate, 'full'))}
        </Text>
      )}
      <View style={styles.chips}>
        <Chip
          icon="home"
          tone={home?.tone ?? 'primary'}
          label={home ? t('children.livesAt', { home: home.label }) : t('children.livesInBoth')}
        />
        <SyncChip status={child.syncStatus} />
      </View>
      {child.photoUrl && <UploadBadge fileUrl={child.photoUrl} />}
    </View>
  )
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs },
  chips: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
})
