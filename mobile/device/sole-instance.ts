/** Resolves once this is the only running copy of the app, which on a phone it always is. */
export const becomeSoleInstance: (onWaiting: () => void) => Promise<void> = () => Promise.resolve()
