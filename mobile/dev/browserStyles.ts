import { lightColors } from '@/constants/colors'

const RULES = [
  // The phones' pickers inset their own text and arrow.
  'select { border-inline: 12px solid transparent !important }',
  // A view parked below the screen would make the document scrollable, which a phone's window never is.
  '#root { overflow: clip; position: relative }',
  // On a phone, a multiline input starts at one line and grows with its text.
  'textarea { field-sizing: content }',
  // react-native-web ignores `thumbColor` while a switch is on.
  `div:has(+ input[role="switch"]) { background-color: ${lightColors.background} !important }`,
]

export function applyBrowserStyles(): void {
  document.head.insertAdjacentHTML('beforeend', `<style>${RULES.join('\n')}</style>`)
}
