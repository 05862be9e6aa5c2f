import { Button } from './Button'
import { useDialogs } from './Dialog'
import { ErrorNotice } from './Notice'
import { useAction } from '@/hooks/useAction'

interface ConfirmedActionButtonProps {
  label: string
  title: string
  message: string
  confirmLabel: string
  onConfirm(): Promise<unknown>
}

/** A destructive action that asks first, and shows its failure above the button. */
export function ConfirmedActionButton({ label, onConfirm, ...dialogText }: ConfirmedActionButtonProps) {
  const { confirmAction } = useDialogs()
  const action = useAction(onConfirm)

  async function confirmAndRun(): Promise<void> {
    if (await confirmAction({ ...dialogText, isDestructive: true })) await action.run()
  }

  return (
    <>
      <ErrorNotice error={action.error} />
      <Button label={label} variant="plainDanger" isCompact isBusy={action.isRunning} onPress={confirmAndRun} />
    </>
  )
}
