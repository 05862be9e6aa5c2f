import { useTranslation } from 'react-i18next'

import type { InviteRead } from '@/api/schema'
import { RowCard } from '@/components/Card'
import { Chip } from '@/components/Chip'
import { ListRow } from '@/components/ListRow'
import { useMembers } from '@/hooks/useMembers'
import { formatInviteCode } from '@/utils/inviteCodes'
import { joinDetails } from '@/utils/text'

const MAX_ROW_COUNT = 3

/** The latest invites that are used, expired or revoked. */
export function EarlierInvites({ invites }: { invites: InviteRead[] }) {
  const { t } = useTranslation()
  const { getMemberName } = useMembers()
  return (
    <RowCard>
      {invites.slice(0, MAX_ROW_COUNT).map(({ id, code, role, status, usedBy }) => (
        <ListRow
          key={id}
          icon="key"
          tone="neutral"
          title={formatInviteCode(code)}
          subtitle={joinDetails(t(`familySettings.roles.${role}`), usedBy && getMemberName(usedBy))}
          trailing={
            <Chip
              tone={status === 'used' ? 'success' : 'neutral'}
              label={t(`familySettings.invites.statuses.${status}`)}
            />
          }
        />
      ))}
    </RowCard>
  )
}
