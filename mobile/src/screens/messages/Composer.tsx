import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, TextInput, View } from 'react-native'

import { useDraft } from './useDraft'
import { useMessageWriter } from '@/api/messages'
import { RemovablePhoto } from '@/components/files/RemovablePhoto'
import { IconButton } from '@/components/IconButton'
import { ErrorNotice, Notice } from '@/components/Notice'
import { MAX_FONT_SCALE } from '@/components/Text'
import { MIN_TOUCH_SIZE, spacing } from '@/constants/layout'
import { typography } from '@/constants/typography'
import { useAction } from '@/hooks/useAction'
import { useBottomInset } from '@/hooks/useBottomInset'
import { useColors } from '@/hooks/useColors'
import { useFilePicker } from '@/hooks/useFilePicker'
import { TEXT_LIMITS } from '@/utils/validation'

/** It holds the typed text, so typing renders nothing outside it. */
export function Composer({ threadId }: { threadId: string }) {
  const { t } = useTranslation()
  const colors = useColors()
  const paddingBottom = useBottomInset() + spacing.sm
  const writeMessage = useMessageWriter(threadId)
  const { pickPhotos, isPicking } = useFilePicker()
  const [attachmentUrl, setAttachmentUrl] = useState<string | null>(null)
  const [draft, setDraft] = useDraft(threadId)
  const text = draft.replaceAll('\0', '').trim()
  const excessLength = text.length - TEXT_LIMITS.longText

  const sending = useAction(async () => {
    // Clearing first keeps what the user types while the message is being stored.
    setDraft('')
    try {
      await writeMessage({ text, attachmentUrl }, text || t('messages.photo'))
      setAttachmentUrl(null)
    } catch (error) {
      setDraft(draft)
      throw error
    }
  })

  async function attachPhoto(): Promise<void> {
    const [photoUrl] = await pickPhotos(1)
    if (photoUrl) setAttachmentUrl(photoUrl)
  }

  return (
    <View style={[styles.composer, { paddingBottom, backgroundColor: colors.surface, borderColor: colors.border }]}>
      <ErrorNotice error={sending.error} />
      {excessLength > 0 && <Notice message={t('messages.tooLong', { count: excessLength })} />}
      {attachmentUrl && (
        <RemovablePhoto
          area="messages"
          fileUrl={attachmentUrl}
          removeLabel={t('messages.removePhoto')}
          onRemove={() => setAttachmentUrl(null)}
        />
      )}
      <View style={styles.row}>
        <IconButton
          icon="image"
          variant="tinted"
          label={t('messages.addPhoto')}
          isDisabled={isPicking}
          onPress={attachPhoto}
        />
        <TextInput
          multiline
          aria-label={t('messages.input')}
          placeholder={t('messages.input')}
          placeholderTextColor={colors.textTertiary}
          selectionColor={colors.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={draft}
          onChangeText={setDraft}
          style={[
            styles.input,
            { color: colors.textPrimary, backgroundColor: colors.background, borderColor: colors.border },
          ]}
        />
        <IconButton
          icon="arrow-up"
          variant="primary"
          label={t('messages.send')}
          isDisabled={!(text || attachmentUrl) || excessLength > 0}
          onPress={sending.run}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  composer: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, gap: spacing.sm, borderTopWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 132,
    paddingHorizontal: 14,
    paddingTop: 10,
    paddingBottom: 10,
    borderWidth: 1,
    borderRadius: MIN_TOUCH_SIZE / 2,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
})
