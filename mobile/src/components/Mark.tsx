import { View } from 'react-native'
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg'

import { illustrationColors } from '@/constants/colors'
import { useColors } from '@/hooks/useColors'

const VIEW_BOX = { width: 320, height: 172 }

function House({ x, color }: { x: number; color: string }) {
  return (
    <G transform={`translate(${x} 44)`}>
      <Path d="M4 40 45 4l41 36v47H4z" fill={color} stroke={color} strokeWidth={8} strokeLinejoin="round" />
      <Circle cx={45} cy={33} r={6} fill={illustrationColors.window} />
      <Path d="M34 91V66a11 11 0 0 1 22 0v25z" fill={illustrationColors.door} />
    </G>
  )
}

/** Two houses under one light. */
export function Mark({ width }: { width: number }) {
  const colors = useColors()
  return (
    <View
      aria-hidden
      style={{ width, maxWidth: '100%', alignSelf: 'center', aspectRatio: VIEW_BOX.width / VIEW_BOX.height }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
        <Ellipse cx={160} cy={145} rx={158} ry={23} fill={colors.primaryTint} />
        <Circle cx={160} cy={34} r={31} fill={colors.warningTint} />
        <Circle cx={160} cy={34} r={18} fill={illustrationColors.light} />
        <House x={31} color={illustrationColors.houseA} />
        <House x={199} color={illustrationColors.houseB} />
        <Path
          d="M76 147q84 26 168 0"
          fill="none"
          stroke={colors.primary}
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeDasharray="2 9.4"
        />
      </Svg>
    </View>
  )
}
