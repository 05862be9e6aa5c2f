import { useTranslation } from 'react-i18next'

import { NewPackingItem } from './NewPackingItem'
import { PackingItemRow } from './PackingItemRow'
import { PackingProgress } from './PackingProgress'
import { usePackingItems } from '@/api/packingItems'
import type { PackingItemRead } from '@/api/schema'
import { RowCard } from '@/components/Card'
import { EmptyState } from '@/components/EmptyState'
import { QueryContent } from '@/components/QueryContent'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScreenScrollView } from '@/components/ScreenScrollView'
import { Section } from '@/components/Section'
import { Text } from '@/components/Text'
import { usePermissions } from '@/hooks/usePermissions'
import type { Synced } from '@/sync/types'

export function PackingListScreen() {
  const { t } = useTranslation()
  const query = usePackingItems()
  const isEditable = usePermissions().canEdit('calendar')
  const emptyMessage = isEditable ? t('packing.emptyMessage') : t('packing.emptyViewerMessage')

  return (
    <Screen header={<ScreenHeader title={t('packing.title')} />}>
      <ScreenScrollView onRefresh={query.refetch}>
        <QueryContent query={query}>
          {(items) =>
            items.length > 0 ? (
              <PackingList items={items} />
            ) : (
              <EmptyState icon="briefcase" title={t('packing.emptyTitle')} message={emptyMessage} />
            )
          }
        </QueryContent>
        {isEditable && <NewPackingItem />}
        <Text variant="caption" isCentered>
          {t('packing.explanation')}
        </Text>
      </ScreenScrollView>
    </Screen>
  )
}

function PackingList({ items }: { items: Synced<PackingItemRead>[] }) {
  const { t } = useTranslation()
  const groups = [
    { title: t('packing.regular'), items: items.filter((item) => item.isRegular) },
    { title: t('packing.oneOff'), items: items.filter((item) => !item.isRegular) },
  ].filter((group) => group.items.length > 0)

  return (
    <>
      <PackingProgress items={items} />
      {groups.map((group) => (
        <Section key={group.title} title={group.title}>
          <RowCard>
            {group.items.map((item) => (
              <PackingItemRow key={item.id} item={item} />
            ))}
          </RowCard>
        </Section>
      ))}
    </>
  )
}
