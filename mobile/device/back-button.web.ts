/** A browser has no such button. */
export const useBackButton: (onBack: (() => void) | null) => void = () => undefined
