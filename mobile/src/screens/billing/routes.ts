import { PaywallScreen } from './PaywallScreen'
import type { ScreenDefinition } from '@/navigation/screenDefinition'

export type BillingRoutes = {
  Paywall: undefined
}

export const billingScreens: ScreenDefinition[] = [
  { name: 'Paywall', component: PaywallScreen, requires: 'owner', isModal: true },
]
