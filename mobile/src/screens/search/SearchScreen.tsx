import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { SearchResults } from './SearchResults'
import { useSearchedAreas } from './useSearchedAreas'
import type { Area } from '@/api/areas'
import { ChoiceChip, ChoiceChipBar } from '@/components/ChoiceChip'
import { EmptyState } from '@/components/EmptyState'
import { ListControls } from '@/components/ListControls'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScreenScrollView } from '@/components/ScreenScrollView'
import { SearchInput } from '@/components/SearchInput'
import { useDebouncedValue } from '@/hooks/useDebouncedValue'
import { joinNames } from '@/utils/text'

const DEBOUNCE_MS = 250
const MIN_QUERY_LENGTH = 2
const MAX_QUERY_LENGTH = 100

export function SearchScreen() {
  const { t } = useTranslation()
  const areas = useSearchedAreas()
  const [text, setText] = useState('')
  const [chosenArea, setChosenArea] = useState<Area>()
  const selectedArea = areas.find((area) => area === chosenArea)
  const query = useDebouncedValue(text.trim(), DEBOUNCE_MS)
  const areaNames = joinNames(areas.map((area) => t(`modules.${area}`).toLowerCase()))

  return (
    <Screen header={<ScreenHeader title={t('search.title')} />} offlineMessage={t('search.offline')}>
      <ListControls>
        <SearchInput
          label={t('search.fieldLabel')}
          value={text}
          onChange={setText}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus
        />
        {areas.length > 1 && (
          <ChoiceChipBar>
            {[undefined, ...areas].map((area) => (
              <ChoiceChip
                key={area ?? 'all'}
                label={area ? t(`modules.${area}`) : t('search.allAreas')}
                isSelected={area === selectedArea}
                onPress={() => setChosenArea(area)}
              />
            ))}
          </ChoiceChipBar>
        )}
      </ListControls>
      {query.length >= MIN_QUERY_LENGTH ? (
        <SearchResults query={query} area={selectedArea} onClearArea={() => setChosenArea(undefined)} />
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon="search"
            title={t('search.promptTitle')}
            message={t('search.promptMessage', { areas: areaNames })}
          />
        </ScreenScrollView>
      )}
    </Screen>
  )
}
