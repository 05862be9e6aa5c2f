import AxeBuilder from '@axe-core/playwright'
import { expect, type Locator, type Page } from '@playwright/test'

import { scaleText } from './largeText'

const SETTLE_TIME_MS = 400
const SMALL_VIEWPORT = { width: 320, height: 568 }
const MIN_TOUCH_SIZE = 44
// A link is inline text, and a switch is toggled by its whole row.
const CONTROL_SELECTOR = '[role=button], [role=radio], [role=checkbox], [role=tab]'

// On a phone the system scrolls these views without a keyboard, and the app has no web document to title.
const INAPPLICABLE_RULES = ['scrollable-region-focusable', 'document-title']

interface CaptureOptions {
  isMainScreen?: boolean
  /** Scrolled into view at each size. */
  subject?: Locator
}

async function saveScreenshot(page: Page, fileName: string, subject?: Locator) {
  await subject?.evaluate((element) => element.scrollIntoView({ block: 'center' }))
  await page.waitForTimeout(SETTLE_TIME_MS)
  await page.screenshot({ path: `screenshots/${fileName}.png` })
}

async function checkAccessibility(axe: AxeBuilder, name: string) {
  const { violations } = await axe.analyze()
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`))
  expect.soft(seriousViolations, `axe on ${name}`).toEqual([])
}

async function checkTouchTargets(page: Page, name: string) {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map(({ ariaLabel, innerText, offsetWidth, offsetHeight }) => ({
        label: ariaLabel ?? innerText,
        width: offsetWidth,
        height: offsetHeight,
      }))
    )
  const smallControls = controls.filter(({ width, height }) => Math.min(width, height) < MIN_TOUCH_SIZE)
  expect.soft(smallControls, `touch targets on ${name}`).toEqual([])
}

/**
 * Saves the screen in both themes, and checks it with axe and for small touch targets. A main screen is also saved on
 * a small phone and at 200% text.
 */
export async function captureScreen(page: Page, name: string, { isMainScreen, subject }: CaptureOptions = {}) {
  // The theme changes only once the screen has settled: Chromium drops the event if a render reads the theme first.
  await saveScreenshot(page, `${name}.light`, subject)
  await checkAccessibility(new AxeBuilder({ page }).disableRules(INAPPLICABLE_RULES), `${name}.light`)
  await checkTouchTargets(page, name)
  await page.emulateMedia({ colorScheme: 'dark' })
  await saveScreenshot(page, `${name}.dark`)
  await checkAccessibility(new AxeBuilder({ page }).withRules('color-contrast'), `${name}.dark`)
  await page.emulateMedia({ colorScheme: 'light' })

  if (isMainScreen) {
    const viewport = page.viewportSize()!
    await page.setViewportSize(SMALL_VIEWPORT)
    await saveScreenshot(page, `${name}.small`, subject)
    await page.setViewportSize(viewport)
    await page.waitForTimeout(SETTLE_TIME_MS)
    const restoreText = await scaleText(page, 2)
    await saveScreenshot(page, `${name}.large-text`, subject)
    await restoreText()
  }
}
