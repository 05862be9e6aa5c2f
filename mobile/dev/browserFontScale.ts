import { Dimensions } from 'react-native'

/**
 * react-native-web always reports a font scale of 1. This reports the root element's `data-font-scale`, which the
 * screenshots set. Call it before the first render, so that its listener runs before the components' listeners.
 */
export function reportBrowserFontScale(): void {
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = Number(document.documentElement.dataset.fontScale ?? 1)
  })
}
