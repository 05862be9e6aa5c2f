import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Ellipse, Path } from 'react-native-svg'

import { Icon, type IconName } from './Icon'
import { illustrationColors } from '@/constants/colors'
import { useColors } from '@/hooks/useColors'

const SIZE = { width: 200, height: 132 }

/** A house in the style of the mark, with `icon` as its subject. */
export function Illustration({ icon }: { icon: IconName }) {
  const colors = useColors()
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg {...SIZE}>
        <Ellipse cx={100} cy={116} rx={96} ry={15} fill={colors.primaryTint} />
        <Circle cx={154} cy={26} r={22} fill={colors.warningTint} />
        <Circle cx={154} cy={26} r={12} fill={illustrationColors.light} />
        <Path
          d="M58 58l42-36 42 36v54H58z"
          fill={colors.primary}
          stroke={colors.primary}
          strokeWidth={10}
          strokeLinejoin="round"
        />
        <Circle cx={36} cy={105} r={12} fill={illustrationColors.houseA} />
        <Circle cx={164} cy={105} r={12} fill={illustrationColors.houseB} />
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} size={36} color="onPrimary" />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  illustration: { ...SIZE, alignSelf: 'center' },
  icon: { position: 'absolute', top: 60, left: 0, right: 0, alignItems: 'center' },
})
