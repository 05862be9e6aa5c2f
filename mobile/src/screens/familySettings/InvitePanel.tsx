import { useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { EarlierInvites } from './EarlierInvites'
import { InviteOptions } from './InviteOptions'
import { OpenInviteCard } from './OpenInviteCard'
import { invitesQuery } from '@/api/invites'
import type { InviteRead } from '@/api/schema'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { QueryContent } from '@/components/QueryContent'
import { Section } from '@/components/Section'
import { SkeletonRows } from '@/components/Skeleton'
import { spacing } from '@/constants/layout'
import { useFamily } from '@/hooks/useFamily'

export function InvitePanel() {
  const { t } = useTranslation()
  const { unlocked } = useFamily()
  const query = useQuery({ ...invitesQuery, enabled: unlocked })

  return (
    <Section title={t('familySettings.invites.title')}>
      {unlocked ? (
        <QueryContent query={query} isSection skeleton={<SkeletonRows rowCount={2} />}>
          {(invites) => <Invites invites={invites} />}
        </QueryContent>
      ) : (
        <LockedCard />
      )}
    </Section>
  )
}

function LockedCard() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Card>
      <ListRow
        icon="lock"
        tone="warning"
        title={t('familySettings.invites.lockedTitle')}
        subtitle={t('familySettings.invites.lockedMessage')}
      />
      <Button label={t('familySettings.invites.unlock')} icon="unlock" onPress={() => navigation.navigate('Paywall')} />
    </Card>
  )
}

function Invites({ invites }: { invites: InviteRead[] }) {
  const openInvites = invites.filter((invite) => invite.status === 'open')
  return (
    <View style={styles.cards}>
      <InviteOptions openInvites={openInvites} />
      {openInvites.map((invite) => (
        <OpenInviteCard key={invite.id} invite={invite} />
      ))}
      <EarlierInvites invites={invites.filter((invite) => invite.status !== 'open')} />
    </View>
  )
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
})
