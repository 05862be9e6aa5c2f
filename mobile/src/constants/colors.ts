export const lightColors = {
  background: '#EFF6F7',
  surface: '#FFFFFF',
  border: '#DCE6E9',
  textPrimary: '#10242A',
  textSecondary: '#24343A',
  textTertiary: '#526B74',
  neutral: '#526B74',
  neutralTint: '#E6ECEE',
  primary: '#0A6871',
  primaryTint: '#D9F0F1',
  onPrimary: '#FFFFFF',
  homeA: '#4353BE',
  homeATint: '#E3E7FD',
  homeB: '#AD4520',
  homeBTint: '#FDE5D9',
  warning: '#7A4E00',
  warningTint: '#FFF0D1',
  success: '#1E6B3F',
  successTint: '#DDF3E4',
  danger: '#B3362B',
  dangerTint: '#FDE9E6',
}

export type Colors = typeof lightColors
export type ColorName = keyof Colors

export const darkColors: Colors = {
  background: '#0D1A1E',
  surface: '#17282D',
  border: '#2A3F45',
  textPrimary: '#F1F7F8',
  textSecondary: '#D8E4E7',
  textTertiary: '#9BB1B8',
  neutral: '#9BB1B8',
  neutralTint: '#26383E',
  primary: '#66CBD2',
  primaryTint: '#163C41',
  onPrimary: '#06282C',
  homeA: '#AAB5FF',
  homeATint: '#28305C',
  homeB: '#FFAE8C',
  homeBTint: '#4A2C20',
  warning: '#F6CD7E',
  warningTint: '#41330F',
  success: '#8AD9A6',
  successTint: '#193B28',
  danger: '#FF9D92',
  dangerTint: '#47211D',
}

/** A colour that has a matching background, `${tone}Tint`. */
export type Tone = 'neutral' | 'primary' | 'homeA' | 'homeB' | 'warning' | 'success' | 'danger'

/** The same in both themes. */
export const illustrationColors = {
  houseA: '#6B79D8',
  houseB: '#E58460',
  light: '#F5BD55',
  door: '#FFD27A',
  window: '#FFF0D1',
}
