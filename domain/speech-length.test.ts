import fc from 'fast-check'
import { expect, test } from 'vitest'

import { speechSec } from './speech-length'

// Seconds taken by `espeak-ng -s 165` in the phrase's language, with the closing silence trimmed.
test.each([
  ['In', 0.3],
  ['Breathe out', 0.58],
  ['Step your right foot back', 1.47],
  ['Sit tall, and let your shoulders drop.', 2.44],
  ['Lie on your back with your knees bent and your feet flat on the floor', 3.59],
  ['Rest. Next, mountain climbers.', 2.42],
  ['Notice five things that you can see. Name each one slowly, then tap the screen.', 5.07],
  ['Round 12 of 20', 1.45],
  ['ॐ नमः शिवाय', 1.01],
])('"%s" is close to its measured %f seconds, erring long', (phrase, measuredSec) => {
  expect(speechSec(phrase, 1)).toBeGreaterThan(measuredSec * 0.95)
  expect(speechSec(phrase, 1)).toBeLessThan(measuredSec * 1.2 + 0.7)
})

test('plain English comes to between 150 and 180 words a minute', () => {
  const phrase = 'Lie on your back with your arms beside you and allow your shoulders to settle slowly toward the floor'
  const wordsPerMinute = (phrase.split(' ').length / speechSec(phrase, 1)) * 60
  expect(wordsPerMinute).toBeGreaterThan(150)
  expect(wordsPerMinute).toBeLessThan(180)
})

test('a silent e adds no time', () => {
  expect(speechSec('Inhale', 1)).toBe(speechSec('Gentle', 1))
  expect(speechSec('Close', 1)).toBe(speechSec('In', 1))
})

test.each(['', '  ', '...'])('"%s" takes no time', phrase => expect(speechSec(phrase, 1)).toBe(0))

test('more words, or a slower voice, never take less time', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), fc.double({ min: 0.5, max: 2, noNaN: true }), (phrase, rate) => {
      expect(speechSec(`${phrase} again`, rate)).toBeGreaterThan(speechSec(phrase, rate))
      expect(speechSec(phrase, rate)).toBeGreaterThanOrEqual(speechSec(phrase, 2))
    })
  )
})
