import { useNavigation } from '@react-navigation/native'
import { useWindowDimensions } from 'react-native'

import type { ContactRead } from '@/api/schema'
import { Avatar } from '@/components/Avatar'
import { CallButton } from '@/components/CallButton'
import { ListRow } from '@/components/ListRow'
import { SyncChip } from '@/components/SyncChip'
import type { Synced } from '@/sync/types'

/** At a font scale of 1. In a narrower window, a long surname needs the avatar's width. */
const MIN_WIDTH_WITH_AVATAR = 330

export function ContactRow({ contact, subtitle }: { contact: Synced<ContactRead>; subtitle: string }) {
  const navigation = useNavigation()
  const { width, fontScale } = useWindowDimensions()
  const { id, name, phone, syncStatus } = contact
  return (
    <ListRow
      leading={width / fontScale >= MIN_WIDTH_WITH_AVATAR && <Avatar name={name} tone="primary" />}
      title={name}
      subtitle={subtitle}
      footer={<SyncChip status={syncStatus} />}
      onPress={() => navigation.navigate('Contact', { contactId: id })}
      control={phone ? <CallButton name={name} phone={phone} /> : undefined}
    />
  )
}
