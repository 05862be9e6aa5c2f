import type { ComponentProps } from 'react'
import { Text as NativeText } from 'react-native'

import { splitMatches } from './splitMatches'
import { Text } from '@/components/Text'
import { fonts } from '@/constants/typography'
import { useColors } from '@/hooks/useColors'

type HighlightedTextProps = ComponentProps<typeof Text> & { text: string; query: string }

/** A zero-width space after each slash lets a URL wrap between its path segments. */
function addLineBreakOpportunities(text: string): string {
  return text.replace(/\/+/g, '$&\u200B')
}

export function HighlightedText({ text, query, ...textProps }: HighlightedTextProps) {
  const { primary, primaryTint } = useColors()
  const matchStyle = { color: primary, backgroundColor: primaryTint, fontFamily: fonts.extraBold }
  return (
    <Text {...textProps}>
      {splitMatches(text, query).map((part, index) => (
        <NativeText key={index} style={part.isMatch && matchStyle}>
          {addLineBreakOpportunities(part.text)}
        </NativeText>
      ))}
    </Text>
  )
}
