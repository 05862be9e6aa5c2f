import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { shortenHolidayName } from './shortenHolidayName'
import { Text } from '@/components/Text'
import { fonts } from '@/constants/typography'
import { useColors } from '@/hooks/useColors'

/** Below this screen width, "Christmas" needs the full width of a day cell. */
const MIN_INSET_WIDTH = 390

/** Fills the width of a day cell. The day's section below the grid has the full name, in text that scales. */
export function PublicHolidayChip({ name }: { name: string }) {
  const { neutralTint, surface } = useColors()
  const marginHorizontal = useWindowDimensions().width < MIN_INSET_WIDTH ? 0.25 : 2.5
  return (
    <View style={[styles.chip, { marginHorizontal, backgroundColor: neutralTint, outlineColor: surface }]}>
      <Text color="textPrimary" isCentered numberOfLines={3} allowFontScaling={false} style={styles.name}>
        {shortenHolidayName(name)}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  // An outline separates the chip from the night's tint without taking width from the name.
  chip: {
    alignSelf: 'stretch',
    marginTop: 'auto',
    paddingVertical: 2,
    borderRadius: 7,
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
  name: { fontFamily: fonts.bold, fontSize: 10, lineHeight: 12, letterSpacing: -0.4 },
})
