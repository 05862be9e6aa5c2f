import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { PermissionRow } from './PermissionRow'
import { useUpdateLevels } from './useUpdateLevels'
import type { MemberRead, PermissionsRead } from '@/api/schema'
import { Button } from '@/components/Button'
import { RowCard } from '@/components/Card'
import { ErrorNotice } from '@/components/Notice'
import { Section } from '@/components/Section'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'
import { useFamily } from '@/hooks/useFamily'
import { useMembers } from '@/hooks/useMembers'
import { usePermissions } from '@/hooks/usePermissions'
import { AREAS } from '@/navigation/moduleLinks'

export function PermissionsSection({ guardian, levels }: { guardian: MemberRead; levels: PermissionsRead }) {
  const { t } = useTranslation()
  const { ownerId } = useFamily()
  const { isOwner, isParent } = usePermissions()
  const { getMemberName } = useMembers()
  const review = useUpdateLevels(guardian.userId)
  const name = getMemberName(guardian.userId)

  return (
    <Section title={isParent ? t('familySettings.levelsTitle', { name }) : t('familySettings.ownLevelsTitle')}>
      <RowCard>
        {AREAS.map((area) => (
          <PermissionRow key={area} userId={guardian.userId} area={area} level={levels[area]} isEditable={isOwner} />
        ))}
      </RowCard>
      <Text variant="caption" style={styles.hint}>
        {isOwner
          ? t('familySettings.levelsHint', { name })
          : t('familySettings.levelsReadOnlyHint', { name: getMemberName(ownerId) })}
      </Text>
      {isOwner && guardian.needsPermissionReview && (
        <>
          <ErrorNotice error={review.error} />
          <Button label={t('familySettings.keepLevels')} isBusy={review.isRunning} onPress={() => review.run({})} />
        </>
      )}
    </Section>
  )
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.xs },
})
