import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { ListRow } from '@/components/ListRow'
import { MemberAvatar } from '@/components/MemberAvatar'
import { Sheet } from '@/components/Sheet'
import { useMembers } from '@/hooks/useMembers'

/** Opens a sheet that lists `readerIds`, because the header truncates a long list. */
export function ReadersButton({ readerIds }: { readerIds: string[] }) {
  const { t } = useTranslation()
  const { getNameOrYou } = useMembers()
  const [isVisible, setIsVisible] = useState(false)
  const title = t('messages.readers.title')
  const closeSheet = () => setIsVisible(false)

  return (
    <>
      <IconButton icon="info" label={title} onPress={() => setIsVisible(true)} />
      <Sheet isVisible={isVisible} title={title} onClose={closeSheet}>
        <View>
          {readerIds.map((userId) => (
            <ListRow key={userId} leading={<MemberAvatar userId={userId} />} title={getNameOrYou(userId)} />
          ))}
        </View>
        <Button label={t('common.close')} variant="plain" isCompact onPress={closeSheet} />
      </Sheet>
    </>
  )
}
