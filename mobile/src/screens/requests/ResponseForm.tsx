import { useNavigation } from '@react-navigation/native'
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { noteSchema } from './requestForms'
import { useRequestWriter, type ParentRequest } from '@/api/requests'
import { Button } from '@/components/Button'
import { useDialogs } from '@/components/Dialog'
import { TextInput } from '@/components/form/TextInput'
import { ErrorNotice } from '@/components/Notice'
import { showToast } from '@/components/Toast'
import { spacing } from '@/constants/layout'
import { useAction } from '@/hooks/useAction'
import { TEXT_LIMITS } from '@/utils/validation'

export function ResponseForm({ request }: { request: ParentRequest }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { confirmAction } = useDialogs()
  const { changeStatus } = useRequestWriter()
  const [note, setNote] = useState('')
  const suggestLabel = request.kind === 'pattern' ? t('requests.suggestChanges') : t('requests.suggestOtherDates')

  const response = useAction(async (action: 'approve' | 'decline', onStored?: () => void) => {
    await changeStatus(request, action, noteSchema.parse(note))
    void notificationAsync(NotificationFeedbackType.Success)
    showToast(t(`requests.results.${action}`))
    onStored?.()
  })

  function openCounterproposal(): void {
    if (request.kind === 'pattern') navigation.navigate('PatternForm', { draft: request })
    if (request.kind === 'swap') navigation.navigate('SwapForm', { draft: request })
  }

  async function suggestAlternative(): Promise<void> {
    const text = { title: suggestLabel, message: t('requests.suggestMessage') }
    if (await confirmAction({ ...text, confirmLabel: t('requests.declineAndSuggest') })) {
      await response.run('decline', openCounterproposal)
    }
  }

  return (
    <>
      <TextInput
        label={t('requests.responseNote')}
        placeholder={t('requests.optionalNote')}
        value={note}
        onChangeText={setNote}
        maxLength={TEXT_LIMITS.longText}
        returnKeyType="done"
      />
      <ErrorNotice error={response.error} />
      <View style={styles.buttons}>
        <Button
          label={t('requests.decline')}
          variant="secondary"
          onPress={() => response.run('decline')}
          style={styles.button}
        />
        <Button label={t('requests.approve')} onPress={() => response.run('approve')} style={styles.button} />
      </View>
      {/* A holiday gives its nights to whoever asks, so the other parent cannot propose dates for it. */}
      {request.kind !== 'holiday' && (
        <Button label={suggestLabel} variant="plain" isCompact onPress={suggestAlternative} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1 },
})
