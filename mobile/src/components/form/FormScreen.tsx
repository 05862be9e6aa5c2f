import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics'
import { useEffect, useEffectEvent, useState, type PropsWithChildren } from 'react'
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from '../Button'
import { useDialogs } from '../Dialog'
import { ErrorNotice } from '../Notice'
import { Screen } from '../Screen'
import { ScreenScrollView } from '../ScreenScrollView'
import { Text } from '../Text'
import { SubmitBlockContext } from './useSubmitBlock'
import { hasErrorCode } from '@/api/errors'
import { spacing } from '@/constants/layout'
import { useAction } from '@/hooks/useAction'

/** The title and both buttons share one row. */
const MAX_HEADER_FONT_SCALE = 1.3

interface FormScreenProps<Input extends FieldValues, Output> {
  title: string
  form: UseFormReturn<Input, unknown, Output>
  submitLabel?: string
  /** Replaces the offline banner's text, for a form whose write is not queued. */
  offlineMessage?: string
  /** If it throws, the form stays open and shows the error. If it returns false, the form stays open silently. */
  onSubmit(values: Output): Promise<unknown>
  /** Navigates after a successful submit. By default the form closes. */
  onDone?(): void
}

/** A modal form with Cancel and Save in its header. It asks before discarding input and submits once per save. */
export function FormScreen<Input extends FieldValues, Output>(
  props: PropsWithChildren<FormScreenProps<Input, Output>>
) {
  const { title, form, submitLabel, offlineMessage, onSubmit, onDone, children } = props
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { confirmAction } = useDialogs()
  const { isDirty } = useFormState({ control: form.control })
  const [isSubmitBlocked, setIsSubmitBlocked] = useState(false)
  const [isSaved, setIsSaved] = useState(false)

  const submission = useAction(() =>
    form.handleSubmit(async (values) => {
      if ((await onSubmit(values)) === false) return
      void notificationAsync(NotificationFeedbackType.Success)
      setIsSaved(true)
    })()
  )

  usePreventRemove(isDirty && !isSaved, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: t('forms.discardTitle'),
      message: t('forms.discardMessage'),
      confirmLabel: t('forms.discard'),
      cancelLabel: t('forms.keepEditing'),
      isDestructive: true,
    })
    if (isConfirmed) navigation.dispatch(data.action)
  })

  // Navigation waits for the render that lifts the removal guard.
  const leaveForm = useEffectEvent(() => (onDone ?? navigation.goBack)())
  useEffect(() => {
    if (isSaved) leaveForm()
  }, [isSaved])

  const header = (
    <View style={styles.header}>
      <View style={styles.headerRow}>
        <Button
          label={t('common.cancel')}
          variant="plain"
          isCompact
          onPress={navigation.goBack}
          maxFontScale={MAX_HEADER_FONT_SCALE}
          style={styles.cancel}
        />
        <Text
          variant="rowTitle"
          role="heading"
          isCentered
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        <Button
          label={submitLabel ?? t('common.save')}
          isCompact
          maxFontScale={MAX_HEADER_FONT_SCALE}
          isDisabled={isSubmitBlocked}
          isBusy={submission.isRunning || isSaved}
          onPress={submission.run}
        />
      </View>
      <ErrorNotice error={submission.error} />
    </View>
  )

  // The notice of a network error replaces the offline banner, which has the same meaning.
  const hasNetworkError = hasErrorCode(submission.error, 'network_error')

  return (
    <Screen header={header} offlineMessage={hasNetworkError ? null : offlineMessage}>
      <ScreenScrollView>
        <View style={styles.fields}>
          <SubmitBlockContext value={setIsSubmitBlocked}>{children}</SubmitBlockContext>
        </View>
      </ScreenScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, gap: spacing.sm },
  headerRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  cancel: { paddingLeft: spacing.xs },
  title: { flex: 1 },
  fields: { gap: spacing.lg },
})
