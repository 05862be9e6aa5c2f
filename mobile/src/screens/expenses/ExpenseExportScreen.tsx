import { useTranslation } from 'react-i18next'

import { exportFormSchema } from './exportForm'
import { DateField } from '@/components/form/DateField'
import { FormScreen } from '@/components/form/FormScreen'
import { useZodForm } from '@/components/form/useZodForm'
import { Text } from '@/components/Text'
import { useToday } from '@/hooks/useToday'
import { useServices } from '@/services/context'
import { useMembership } from '@/sync/contexts'
import { getAreaKeyPrefix } from '@/sync/localData'
import type { DateString } from '@/utils/dates'
import { getMonthIndex, getMonthStart } from '@/utils/months'

const DEFAULT_MONTH_COUNT = 12
const BYTE_ORDER_MARK = '\uFEFF'

export function ExpenseExportScreen() {
  const { t } = useTranslation()
  const today = useToday()
  const { account, membershipId } = useMembership()
  const { fileStore, sharing } = useServices()
  const startDate = getMonthStart(getMonthIndex(today) + 1 - DEFAULT_MONTH_COUNT)
  const form = useZodForm(exportFormSchema, { startDate, endDate: today })

  async function shareExport(dates: { startDate: DateString; endDate: DateString }): Promise<void> {
    const { data: csv } = await account.api.get<string>('/expenses/export', { params: dates })
    const directory = getAreaKeyPrefix(account.userId, membershipId, 'expenses')
    const path = `${directory}expenses-${dates.startDate}-to-${dates.endDate}.csv`
    // Some HTTP stacks drop the byte order mark while decoding, and Excel needs it to read UTF-8.
    await fileStore.writeText(path, BYTE_ORDER_MARK + csv.trimStart())
    await sharing.shareFile((await fileStore.findUri(path))!, 'text/csv')
  }

  return (
    <FormScreen
      title={t('expenses.export.title')}
      submitLabel={t('expenses.export.submit')}
      offlineMessage={t('expenses.export.offline')}
      form={form}
      onSubmit={shareExport}
    >
      <Text>{t('expenses.export.message')}</Text>
      <DateField control={form.control} name="startDate" label={t('fields.startDate')} dateStyle="full" />
      <DateField control={form.control} name="endDate" label={t('fields.endDate')} dateStyle="full" />
    </FormScreen>
  )
}
