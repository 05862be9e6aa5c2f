import { StyleSheet } from 'react-native'

import { Button } from '@/components/Button'
import { ErrorNotice } from '@/components/Notice'
import { spacing } from '@/constants/layout'
import type { Action } from '@/hooks/useAction'

/** The button that runs `action`, below the error of its last run. */
export function SubmitButton({ label, action }: { label: string; action: Action<[]> }) {
  return (
    <>
      <ErrorNotice error={action.error} />
      <Button label={label} isBusy={action.isRunning} onPress={action.run} style={styles.button} />
    </>
  )
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.xs },
})
