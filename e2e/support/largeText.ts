import type { Page } from '@playwright/test'

/** Supplies the scale to `useWindowDimensions` through dev/browserFontScale.ts, and waits for the render. */
function reportFontScale(page: Page, fontScale: number) {
  return page.evaluate(async (fontScale) => {
    document.documentElement.dataset.fontScale = String(fontScale)
    window.visualViewport!.dispatchEvent(new Event('resize'))
    await new Promise(requestAnimationFrame)
  }, fontScale)
}

/**
 * Imitates the system's text size, which react-native-web ignores. It reads each text's own limit from its React
 * props. Returns the function that restores the sizes.
 */
export async function scaleText(page: Page, fontScale: number): Promise<() => Promise<void>> {
  await reportFontScale(page, fontScale)
  const restoreHandle = await page.evaluateHandle((fontScale) => {
    function findScale(element: Element) {
      let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'))?.[1]
      // Three context wrappers lie between the element and its Text component.
      for (let depth = 0; fiber && depth < 5; depth++, fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {}
        if (allowFontScaling === false) return 1
        if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier)
      }
      return fontScale
    }

    const changes = [...document.querySelectorAll<HTMLElement>('div[dir], h1, span, input, textarea')].map(
      (element) => {
        const { fontSize, lineHeight } = getComputedStyle(element)
        const scale = findScale(element)
        const scaledStyle = {
          fontSize: `${parseFloat(fontSize) * scale}px`,
          lineHeight: `${parseFloat(lineHeight) * scale}px`,
        }
        return { element, scaledStyle, originalStyle: element.style.cssText }
      }
    )
    changes.forEach(({ element, scaledStyle }) => Object.assign(element.style, scaledStyle))
    return () => changes.forEach(({ element, originalStyle }) => (element.style.cssText = originalStyle))
  }, fontScale)

  return async () => {
    await restoreHandle.evaluate((restore) => restore())
    await reportFontScale(page, 1)
  }
}
