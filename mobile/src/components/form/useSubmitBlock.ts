import { createContext, use, useEffect } from 'react'

export const SubmitBlockContext = createContext<(isBlocked: boolean) => void>(() => {})

/** Disables the enclosing FormScreen's submit button while a field is still preparing its value. */
export function useSubmitBlock(isBlocked: boolean): void {
  const setIsBlocked = use(SubmitBlockContext)
  useEffect(() => {
    setIsBlocked(isBlocked)
    return () => setIsBlocked(false)
  }, [isBlocked, setIsBlocked])
}
