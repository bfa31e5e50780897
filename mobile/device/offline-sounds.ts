/** On a phone the sounds are part of the app. */
export const keepSoundsForOffline = () => undefined
