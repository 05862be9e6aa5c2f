import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { RowCard } from '@/components/Card'
import { Chip } from '@/components/Chip'
import { ListRow } from '@/components/ListRow'
import { useMembers } from '@/hooks/useMembers'
import { usePermissions } from '@/hooks/usePermissions'

/** Prompts the owner for each guardian whose levels they have not yet saved. */
export function GuardianReviewCard() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { activeMembers, getMemberName } = useMembers()
  if (!usePermissions().isOwner) return null

  return (
    <RowCard>
      {activeMembers
        .filter((member) => member.needsPermissionReview)
        .map(({ userId }) => (
          <ListRow
            key={userId}
            icon="shield"
            tone="warning"
            title={t('familySettings.reviewTitle', { name: getMemberName(userId) })}
            subtitle={t('familySettings.reviewDetail')}
            trailing={<Chip tone="warning" label={t('familySettings.review')} />}
            onPress={() => navigation.navigate('Member', { userId })}
          />
        ))}
    </RowCard>
  )
}
