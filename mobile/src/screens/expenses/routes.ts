import type { ScreenDefinition } from '@/navigation/screenDefinition'

export type ExpenseRoutes = {
  ExpenseDetail: { expenseId: string }
}

export const expenseScreens: ScreenDefinition[] = []
