import { useTranslation } from 'react-i18next'

import { useConfirmedDelete } from './useConfirmedDelete'
import { useDialogs } from '@/components/Dialog'
import type { Destination } from '@/navigation/routes'
import { useOpenDestination } from '@/navigation/useOpenDestination'

interface RecordMenu {
  recordId: string
  label: string
  editLabel: string
  deleteLabel: string
  form: Destination
  deleteRecord(): Promise<void>
  onDeleted?(): void
}

/** Returns the function that offers to edit or delete a record. */
export function useRecordMenu(menu: RecordMenu): () => Promise<void> {
  const { recordId, label, editLabel, deleteLabel, form, deleteRecord, onDeleted } = menu
  const { t } = useTranslation()
  const { chooseOption } = useDialogs()
  const openDestination = useOpenDestination()
  const confirmDelete = useConfirmedDelete()

  return async () => {
    const action = await chooseOption({
      title: label,
      options: [
        { value: 'edit', label: editLabel, icon: 'edit-2' },
        { value: 'delete', label: deleteLabel, icon: 'trash-2', isDestructive: true },
      ],
    })
    if (action === 'edit') openDestination(form)
    if (action !== 'delete') return
    if (await confirmDelete({ recordId, label, message: t('files.restorable'), deleteRecord })) onDeleted?.()
  }
}
