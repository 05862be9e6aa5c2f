import { useEffect, useMemo, useState } from 'react'

import type { TextStorage } from '@/services/types'
import { useMembership } from '@/sync/contexts'
import { getAreaKeyPrefix } from '@/sync/localData'

const SAVE_DELAY_MS = 400

/** Stores the text once typing pauses. An empty text is removed at once, so a sent message never returns as a draft. */
function createDraftWriter(storage: TextStorage, key: string): { schedule(text: string): void; flush(): void } {
  let unsavedText: string | undefined
  let timer: ReturnType<typeof setTimeout> | undefined

  function flush(): void {
    clearTimeout(timer)
    if (unsavedText === undefined) return
    ;(unsavedText ? storage.setItem(key, unsavedText) : storage.removeItem(key)).catch(console.warn)
    unsavedText = undefined
  }

  function schedule(text: string): void {
    clearTimeout(timer)
    unsavedText = text
    if (text) timer = setTimeout(flush, SAVE_DELAY_MS)
    else flush()
  }

  return { schedule, flush }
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
    return writer.flush
  }, [storage, key, writer])

  function changeText(newText: string): void {
    setText(newText)
    writer.schedule(newText)
  }

  return [text ?? '', changeText]
}
