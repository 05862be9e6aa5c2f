import { useRef, useState } from 'react'

export interface Action<Arguments extends unknown[]> {
  /** Never rejects. A call during a run is ignored, so a double tap acts once. */
  run(...parameters: Arguments): Promise<void>
  isRunning: boolean
  /** What the last run threw, for `ErrorNotice`. */
  error: unknown
}

/** The state of an asynchronous action that the user starts. */
export function useAction<Arguments extends unknown[]>(
  action: (...parameters: Arguments) => Promise<unknown>
): Action<Arguments> {
  const isRunningRef = useRef(false)
  const [state, setState] = useState<{ isRunning: boolean; error?: unknown }>({ isRunning: false })

  async function run(...parameters: Arguments): Promise<void> {
    if (isRunningRef.current) return
    isRunningRef.current = true
    setState({ isRunning: true })
    try {
      await action(...parameters)
      setState({ isRunning: false })
    } catch (error) {
      setState({ isRunning: false, error })
    } finally {
      isRunningRef.current = false
    }
  }

  return { run, isRunning: state.isRunning, error: state.error }
}
