import { StyleSheet, View } from 'react-native'

import { DAYS_PER_WEEK } from './homeSequence'
import { gridStyles } from './NightCell'
import { Card } from '@/components/Card'
import { ChipRow } from '@/components/ChipRow'
import { SkeletonBlock, SkeletonView } from '@/components/Skeleton'
import { MIN_TOUCH_SIZE, radii } from '@/constants/layout'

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

/** The shape of the children's chips above a month of nights. */
export function SwapFormSkeleton() {
  return (
    <>
      <SkeletonBlock width="20%" height={14} />
      <ChipRow>
        <SkeletonBlock width={82} height={MIN_TOUCH_SIZE} radius={radii.pill} />
        <SkeletonBlock width={82} height={MIN_TOUCH_SIZE} radius={radii.pill} />
      </ChipRow>
      <Card>
        <View style={styles.monthTitle}>
          <SkeletonBlock width="40%" height={18} />
        </View>
        <NightRowsSkeleton rowCount={5} />
      </Card>
    </>
  )
}

const styles = StyleSheet.create({
  monthTitle: { height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
})
