import { darkColors, lightColors, type ColorName } from '../colors'

const TONES = ['neutral', 'primary', 'homeA', 'homeB', 'warning', 'success', 'danger']
const TEXT_COLORS = ['textPrimary', 'textSecondary', 'textTertiary', ...TONES]
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => [`${text} background`, `${text} surface`]),
  ...TONES.flatMap((tone) => [`${tone} ${tone}Tint`, `textPrimary ${tone}Tint`]),
  'onPrimary primary',
  'primaryTint textPrimary',
].map((pair) => pair.split(' ') as ColorName[])

function calculateLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4))
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function calculateContrast(hexColors: string[]) {
  const luminances = hexColors.map(calculateLuminance)
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

it.each([
  ['light', lightColors],
  ['dark', darkColors],
])('meets WCAG AA contrast in the %s theme', (_theme, colors) => {
  expect(COLOR_PAIRS.filter((pair) => calculateContrast(pair.map((name) => colors[name])) < 4.5)).toEqual([])
})
