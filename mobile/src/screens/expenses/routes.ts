import { ExpenseDetailScreen } from './ExpenseDetailScreen'
import { ExpenseExportScreen } from './ExpenseExportScreen'
import { ExpenseFormScreen } from './ExpenseFormScreen'
import { QuestionFormScreen } from './QuestionFormScreen'
import { RepeatsScreen } from './RepeatsScreen'
import { SettledExpensesScreen } from './SettledExpensesScreen'
import { SettlementsScreen } from './SettlementsScreen'
import { SpendingSummaryScreen } from './SpendingSummaryScreen'
import type { WishlistItem } from '@/api/wishlist'
import type { ScreenDefinition } from '@/navigation/screenDefinition'

export type ExpenseRoutes = {
  ExpenseDetail: { expenseId: string }
  /** With `wishlistItem`, the new expense is prefilled from it and linked to it. */
  ExpenseForm: { expenseId: string } | { wishlistItem?: WishlistItem; isMonthly?: boolean } | undefined
  ExpenseQuestionForm: { expenseId: string; action: 'ask' | 'answer' }
  ExpenseRepeats: undefined
  ExpenseExport: undefined
  Settlements: undefined
  SettledExpenses: { settlementId: string }
  SpendingSummary: undefined
}

export const expenseScreens: ScreenDefinition[] = [
  { name: 'ExpenseDetail', component: ExpenseDetailScreen, area: 'expenses' },
  { name: 'ExpenseForm', component: ExpenseFormScreen, area: 'expenses', requires: 'edit', isModal: true },
  { name: 'ExpenseQuestionForm', component: QuestionFormScreen, area: 'expenses', requires: 'edit', isModal: true },
  { name: 'ExpenseRepeats', component: RepeatsScreen, area: 'expenses' },
  { name: 'ExpenseExport', component: ExpenseExportScreen, area: 'expenses', isModal: true },
  { name: 'Settlements', component: SettlementsScreen, area: 'expenses' },
  { name: 'SettledExpenses', component: SettledExpensesScreen, area: 'expenses' },
  { name: 'SpendingSummary', component: SpendingSummaryScreen, area: 'expenses' },
]
