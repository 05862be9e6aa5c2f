import { useEffect, useMemo, useState } from 'react'

import type { TextStorage } from '@/services/types'
import { useMembership } from '@/sync/contexts'
import { getAreaKeyPrefix } from '@/sync/localData'

const SAVE_DELAY_MS = 400

/** Stores the text once typing pauses. An empty text is removed at once, so a sent message never returns as a draft. */
function createDraftWriter(
  storage: TextStorage,
  key: string
): { scheduleSave(text: string): void; flushDraft(): void } {
  let unsavedText: string | undefined
  let timer: ReturnType<typeof setTimeout> | undefined

  function flushDraft(): void {
    clearTimeout(timer)
    if (unsavedText === undefined) return
    ;(unsavedText ? storage.setItem(key, unsavedText) : storage.removeItem(key)).catch(console.warn)
    unsavedText = undefined
  }

  function scheduleSave(text: string): void {
    clearTimeout(timer)
    unsavedText = text
    if (text) timer = setTimeout(flushDraft, SAVE_DELAY_MS)
    else flushDraft()
  }

  return { scheduleSave, flushDraft }
}

/** The thread's unsent text, which survives leaving the chat and restarting the app. */
export function useDraft(threadId: string): [text: string, setText: (text: string) => void] {
  const { account, membershipId } = useMembership()
  const storage = account.services.keyValueStorage
  const key = `${getAreaKeyPrefix(account.userId, membershipId, 'messages')}drafts/${threadId}`
  const writer = useMemo(() => createDraftWriter(storage, key), [storage, key])
  const [text, setText] = useState<string>()

  useEffect(() => {
    storage.getItem(key).then((storedText) => setText((typedText) => typedText ?? storedText ?? ''), console.warn)
    return writer.flushDraft
  }, [storage, key, writer])

  function changeText(newText: string): void {
    setText(newText)
    writer.scheduleSave(newText)
  }

  return [text ?? '', changeText]
}
