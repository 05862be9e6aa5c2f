import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { Tile, TileGrid } from '@/components/Tile'
import { usePermissions } from '@/hooks/usePermissions'
import { linksByArea } from '@/navigation/moduleLinks'

const CHILD_MODULES = [
  { area: 'timeline', routeName: 'Timeline' },
  { area: 'documents', routeName: 'Documents' },
  { area: 'wishlist', routeName: 'Wishlist' },
] as const

export function ChildLinks({ childId }: { childId: string }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { canView } = usePermissions()

  return (
    <TileGrid>
      {CHILD_MODULES.filter(({ area }) => canView(area)).map(({ area, routeName }) => (
        <Tile
          key={area}
          icon={linksByArea[area].icon}
          label={t(`modules.${area}`)}
          onPress={() => navigation.navigate(routeName, { childId })}
        />
      ))}
    </TileGrid>
  )
}
