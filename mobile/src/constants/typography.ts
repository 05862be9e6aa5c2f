import Feather from '@expo/vector-icons/Feather'
import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular'
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold'
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold'
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold'
import { Nunito_900Black } from '@expo-google-fonts/nunito/900Black'
import type { TextStyle } from 'react-native'

export const fontAssets = {
  Nunito_400Regular,
  Nunito_600SemiBold,
  Nunito_700Bold,
  Nunito_800ExtraBold,
  Nunito_900Black,
  ...Feather.font,
}

export const fonts = {
  regular: 'Nunito_400Regular',
  semiBold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
  extraBold: 'Nunito_800ExtraBold',
  black: 'Nunito_900Black',
}

export const typography = {
  display: { fontFamily: fonts.black, fontSize: 38, lineHeight: 46 },
  title: { fontFamily: fonts.black, fontSize: 27, lineHeight: 34 },
  heading: { fontFamily: fonts.black, fontSize: 21, lineHeight: 27 },
  rowTitle: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 23 },
  button: { fontFamily: fonts.extraBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 24 },
  label: { fontFamily: fonts.extraBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
  chip: { fontFamily: fonts.extraBold, fontSize: 13, lineHeight: 18 },
  section: {
    fontFamily: fonts.extraBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>

export type TextVariant = keyof typeof typography
