/** Returns a function that runs each operation after the previous one has settled. */
export function createMutex(): (operation: () => Promise<void>) => Promise<void> {
  let lastOperation: Promise<unknown> = Promise.resolve()
  return (operation) => {
    const result = lastOperation.then(operation)
    lastOperation = result.catch(() => {})
    return result
  }
}
