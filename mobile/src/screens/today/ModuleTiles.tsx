import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/EmptyState'
import { Section } from '@/components/Section'
import { Tile, TileGrid } from '@/components/Tile'
import { useFamily } from '@/hooks/useFamily'
import { useMembers } from '@/hooks/useMembers'
import { usePermissions } from '@/hooks/usePermissions'
import { AREAS, linksByArea } from '@/navigation/moduleLinks'
import { useOpenDestination } from '@/navigation/useOpenDestination'

export function ModuleTiles() {
  const { t } = useTranslation()
  const openDestination = useOpenDestination()
  const { ownerId } = useFamily()
  const { getMemberName } = useMembers()
  const { canView, isParent } = usePermissions()
  const visibleAreas = AREAS.filter(canView)

  if (visibleAreas.length === 0) {
    const message = t('today.nothingSharedMessage', { name: getMemberName(ownerId) })
    return <EmptyState icon="sun" title={t('today.nothingSharedTitle')} message={message} />
  }
  return (
    <Section title={t('today.shortcuts')}>
      <TileGrid>
        {visibleAreas.map((area) => (
          <Tile
            key={area}
            icon={linksByArea[area].icon}
            label={t(`modules.${area}`)}
            onPress={() => openDestination(linksByArea[area].destination)}
          />
        ))}
        {isParent && (
          <Tile
            icon="send"
            label={t('modules.requests')}
            onPress={() => openDestination({ name: 'Requests', params: undefined })}
          />
        )}
      </TileGrid>
    </Section>
  )
}
