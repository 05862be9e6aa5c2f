import { useTranslation } from 'react-i18next'

import { CallButton } from '@/components/CallButton'
import { RowCard } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { MemberAvatar } from '@/components/MemberAvatar'
import { Section } from '@/components/Section'
import { useMembers } from '@/hooks/useMembers'

export function EmergencyNumbers() {
  const { t } = useTranslation()
  const { activeMembers, getMemberName } = useMembers()
  const parents = activeMembers.flatMap(({ userId, role, phone }) =>
    role !== 'guardian' && phone ? [{ userId, phone, name: getMemberName(userId) }] : []
  )
  if (parents.length === 0) return null

  return (
    <Section title={t('children.emergency')}>
      <RowCard>
        {parents.map(({ userId, name, phone }) => (
          <ListRow
            key={userId}
            leading={<MemberAvatar userId={userId} />}
            title={name}
            subtitle={phone}
            control={<CallButton name={name} phone={phone} />}
          />
        ))}
      </RowCard>
    </Section>
  )
}
