import { withAsciiDigits } from './text'

// Accents only: an Indic or Thai vowel sign is a mark too, but it spells a different word.
const ACCENTS = /(?=\p{M})\p{Diacritic}/gu
const INVISIBLE = /[\u00ad\u0640\u200b-\u200f\u202a-\u202e\u2060-\u2069]|[\u0653-\u0655]|\ufe0f/g

// Letters and signs that people swap freely but that Unicode does not decompose.
const PLAIN_FORMS: Record<string, string> = {
  ...{ ς: 'σ', ø: 'o', ł: 'l', đ: 'd', ħ: 'h', æ: 'ae', œ: 'oe' },
  ...{ '‘': "'", '’': "'", ʼ: "'", '“': '"', '”': '"', '‐': '-', '–': '-', '—': '-' },
}
const VARIANT_FORMS = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g')

/** The form in which search compares text: no case, no accents. */
export const foldForSearch = (text: string) =>
  withAsciiDigits(text.normalize('NFKD').toLowerCase().toUpperCase().toLowerCase())
    .replace(ACCENTS, '')
    .replace(INVISIBLE, '')
    .replace(VARIANT_FORMS, letter => PLAIN_FORMS[letter] as string)

/** A hit holds every term, in any order. */
export const searchTerms = (query: string) => [...new Set(foldForSearch(query).split(/\s+/).filter(Boolean))]

export const holdsAll = (foldedText: string, terms: string[]) => terms.every(term => foldedText.includes(term))
