/** Returns the function that lets the user pick or create a session for a task. */
export const useAddToSession = (): ((taskId: string) => void) => () => undefined
