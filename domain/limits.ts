export type Range = { min: number; max: number }

export const RANGES = {
  durationSec: { min: 1, max: 7200 },
  repeats: { min: 1, max: 999 },
  loopCount: { min: 1, max: 99 },
  restSec: { min: 0, max: 600 },
  gapSec: { min: 0, max: 600 },
  voice: { min: 0.5, max: 2 },
} satisfies Record<string, Range>

/** In characters. */
export const MAX_LENGTH = { name: 60, title: 80, word: 200, notes: 1000 }

export const MAX_STEPS = 100
export const MAX_SESSION_ITEMS = 200
export const MAX_FOLDER_LEVELS = 8

export const DELETED_KEPT_DAYS = 30
export const DAY_MS = 86_400_000
