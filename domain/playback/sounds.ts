import type { Settings } from '../settings'

/** `step`, `rest` and `end` are played on the chosen chime. `nudge` marks a moment inside a step. */
export type Sound = 'step' | 'rest' | 'end' | 'tick' | 'nudge'

export type Chime = Settings['chime']

/** No sound rings for longer. */
export const LONGEST_SOUND_MS = 3500
