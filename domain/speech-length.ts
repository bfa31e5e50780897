const LATIN_WORDS = /[a-z\u00c0-\u024f']+/g
const VOWEL_GROUPS = /[aeiouy\u00e0-\u00e6\u00e8-\u00ef\u00f2-\u00f6\u00f8-\u00fd]+/g
// "Close" and "inhale", but not "gentle".
const SILENT_E = /[aeiouy](?:l|[^aeiouy]*[^aeiouyl])e$/
const SYLLABIC_LETTERS = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/g
const OTHER_LETTERS = /[\u0370-\u1fff]/g
const DIGITS = /\d/g
const PAUSES = /[,.;:!?\u0964\u3001\u3002]\s*(?=\S)/g

// About 165 words a minute in plain English, the middle of what phone voices do.
const SYLLABLES_PER_SEC = 3.7
const PAUSE_SEC = 0.25
const START_SEC = 0.2

const occurrences = (text: string, pattern: RegExp) => text.match(pattern)?.length ?? 0

const latinSyllables = (word: string) => Math.max(1, occurrences(word, VOWEL_GROUPS) - Number(SILENT_E.test(word)))

/** A rough figure for how long a voice takes to say `phrase`. Engines give no way to ask. */
export const speechSec = (phrase: string, rate: number) => {
  const text = phrase.toLowerCase()
  const syllables =
    (text.match(LATIN_WORDS) ?? []).map(latinSyllables).reduce((sum, count) => sum + count, 0) +
    occurrences(text, SYLLABIC_LETTERS) +
    occurrences(text, OTHER_LETTERS) / 2.5 +
    occurrences(text, DIGITS) * 1.5
  return syllables === 0
    ? 0
    : START_SEC + (syllables / SYLLABLES_PER_SEC + occurrences(text, PAUSES) * PAUSE_SEC) / rate
}
