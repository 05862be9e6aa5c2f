import { View } from 'react-native'

import { DAYS_PER_WEEK } from './homeSequence'
import { gridStyles } from './NightCell'
import { Card } from '@/components/Card'
import { SkeletonBlock, SkeletonView } from '@/components/Skeleton'
import { MIN_TOUCH_SIZE } from '@/constants/layout'

export function NightRowsSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <SkeletonView style={gridStyles.grid}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={gridStyles.row}>
          {Array.from({ length: DAYS_PER_WEEK }, (_, columnIndex) => (
            <View key={columnIndex} style={gridStyles.column}>
              <SkeletonBlock height={MIN_TOUCH_SIZE} />
            </View>
          ))}
        </View>
      ))}
    </SkeletonView>
  )
}

/** The shape of a card that has a heading and details above rows of nights. */
export function NightsCardSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <Card>
      <SkeletonBlock width="30%" height={12} />
      <SkeletonBlock width="70%" height={22} />
      <SkeletonBlock width="55%" height={12} />
      <SkeletonBlock width="45%" height={12} />
      <NightRowsSkeleton rowCount={rowCount} />
    </Card>
  )
}
