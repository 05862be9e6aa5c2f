import { useEffect, useState } from 'react'

/**
 * Runs `load` and then `start` for `resource`, and stops it on unmount. Returns whether it has started.
 * A failed `load` is thrown to the error boundary.
 */
export function useStartup<Resource>(
  resource: Resource,
  load: (resource: Resource) => Promise<void>,
  start: (resource: Resource) => () => void
): boolean {
  const [state, setState] = useState<{ startedResource?: Resource; error?: unknown }>({})

  useEffect(() => {
    let isMounted = true
    let stop: (() => void) | undefined
    load(resource).then(
      () => {
        if (!isMounted) return
        stop = start(resource)
        setState({ startedResource: resource })
      },
      (error: unknown) => setState({ error })
    )
    return () => {
      isMounted = false
      stop?.()
    }
  }, [resource, load, start])

  if (state.error) throw state.error
  return state.startedResource === resource
}
