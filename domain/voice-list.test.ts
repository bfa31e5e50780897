import { expect, test } from 'vitest'

import { voiceFinder } from './voice-list'

const find = voiceFinder(
  [
    { name: 'Anna', language: 'de-DE' },
    { name: 'Thomas', language: 'fr-FR' },
    { name: 'Sjoerd', language: 'fry-NL' },
    { name: 'Chantal', language: 'fr_CA' },
    { name: 'Amélie', language: 'fr-CA' },
  ],
  'fr-FR'
)

test.each([
  ['', ['Thomas', 'Amélie', 'Chantal', 'Anna', 'Sjoerd']],
  [' AMELIE ', ['Amélie']],
  ['fr-ca', ['Amélie', 'Chantal']],
  ['de thomas', []],
])('on a French device, “%s” finds %j', (query, names) => {
  expect(find(query).map(voice => voice.name)).toEqual(names)
})
