import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { shortenHolidayName } from './shortenHolidayName'
import { Text } from '@/components/Text'
import { fonts } from '@/constants/typography'
import { useColors } from '@/hooks/useColors'

/** From this screen width, "Christmas" fits on one line of a day cell at the larger font size. */
const LARGER_FONT_MIN_WIDTH = 390

/** Fills the width of a day cell. The day's section below the grid has the full name, in text that scales. */
export function PublicHolidayChip({ name }: { name: string }) {
  const { neutralTint, surface } = useColors()
  const fontSize = useWindowDimensions().width < LARGER_FONT_MIN_WIDTH ? 10 : 11
  return (
    <View style={[styles.chip, { backgroundColor: neutralTint, outlineColor: surface }]}>
      <Text
        color="textPrimary"
        isCentered
        numberOfLines={3}
        allowFontScaling={false}
        style={[styles.name, { fontSize }]}
      >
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
    marginHorizontal: 0.25,
    paddingVertical: 2,
    borderRadius: 7,
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
  name: { fontFamily: fonts.bold, lineHeight: 12, letterSpacing: -0.4 },
})
