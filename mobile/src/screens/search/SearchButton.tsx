import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useSearchedAreas } from './useSearchedAreas'
import { IconButton } from '@/components/IconButton'

export function SearchButton() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  if (useSearchedAreas().length === 0) return null
  return <IconButton icon="search" label={t('search.title')} onPress={() => navigation.navigate('Search')} />
}
