import type { ScreenDefinition } from '@/navigation/screenDefinition'

export type BillingRoutes = {
  Paywall: undefined
}

export const billingScreens: ScreenDefinition[] = []
