import { useNavigation } from '@react-navigation/native'

import type { ContactRead } from '@/api/schema'
import { Avatar } from '@/components/Avatar'
import { CallButton } from '@/components/CallButton'
import { ListRow } from '@/components/ListRow'
import { SyncChip } from '@/components/SyncChip'
import type { Synced } from '@/sync/types'

export function ContactRow({ contact, subtitle }: { contact: Synced<ContactRead>; subtitle: string }) {
  const navigation = useNavigation()
  const { id, name, phone, syncStatus } = contact
  return (
    <ListRow
      leading={<Avatar name={name} tone="primary" />}
      title={name}
      subtitle={subtitle}
      footer={<SyncChip status={syncStatus} />}
      onPress={() => navigation.navigate('Contact', { contactId: id })}
      control={phone ? <CallButton name={name} phone={phone} /> : undefined}
    />
  )
}
