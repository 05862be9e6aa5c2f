import type { Page, Route } from '@playwright/test'

import { findButton } from './actions'
import { captureScreen } from './screenshots'

const SERVER_ERROR = {
  status: 500,
  headers: { 'Access-Control-Allow-Origin': '*' },
  json: { code: 'unexpected', detail: '' },
}

interface QueryStateOptions {
  /** Matches the URLs of the screen's own requests. */
  url: RegExp
  /** Navigates from the first screen after launch. */
  openScreen(): Promise<void>
}

function removeQueryCache() {
  for (const key of Object.keys(localStorage)) {
    if (key.startsWith('queries-')) localStorage.removeItem(key)
  }
}

/** Launches the app again without its cache, and captures a screen while its requests are open and after they fail. */
export async function captureLoadingAndError(page: Page, name: string, { url, openScreen }: QueryStateOptions) {
  let failRequests!: () => void
  const failure = new Promise<void>((resolve) => (failRequests = resolve))
  const handleRoute = (route: Route) => failure.then(() => route.fulfill(SERVER_ERROR))

  await page.addInitScript(removeQueryCache)
  await page.route(url, handleRoute)
  await page.reload()
  await openScreen()
  await captureScreen(page, `${name}-loading`)
  failRequests()
  await findButton(page, 'Try again').waitFor()
  await captureScreen(page, `${name}-error`)
  await page.unroute(url, handleRoute)
}
