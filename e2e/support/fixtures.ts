import { test as baseTest, type BrowserContext, type BrowserContextOptions, type Page } from '@playwright/test'

import type { TestUser } from '../../mobile/test/testApi'

export { expect } from '@playwright/test'

interface Fixtures {
  /** Opens the app in a new browser context, which stands for one phone. */
  openApp(signedInAs?: TestUser, options?: BrowserContextOptions): Promise<Page>
}

export const test = baseTest.extend<Fixtures>({
  openApp: async ({ browser, baseURL }, provideFixture) => {
    const contexts: BrowserContext[] = []
    const pageErrors: Error[] = []

    await provideFixture(async (signedInAs, options) => {
      const localStorage = [{ name: 'apiBaseUrl', value: process.env.TEST_API_URL! }]
      if (signedInAs) {
        const { token, userId } = signedInAs
        localStorage.push({ name: 'session', value: JSON.stringify({ token, userId }) })
      }
      const storageState = { cookies: [], origins: [{ origin: baseURL!, localStorage }] }
      const context = await browser.newContext({ ...options, storageState })
      contexts.push(context)
      const page = await context.newPage()
      page.on('pageerror', (error) => pageErrors.push(error))
      await page.goto('/')
      return page
    })

    await Promise.all(contexts.map((context) => context.close()))
    baseTest.expect(pageErrors).toEqual([])
  },
})
