import type { Page } from '@playwright/test'

type Spoken = { kind: 'word'; text: string; voice: string | null; rate: number; pitch: number }
/** `name` is the file's, such as `bowl-step`. */
type Played = { kind: 'sound'; name: string; volume: number }

/** `at` is the page's `performance.now()`. */
export type Heard = (Spoken | Played) & { at: number }

type BrowserVoice = { voiceURI: string; name: string; lang: string }

const VOICES: BrowserVoice[] = [
  { voiceURI: 'ava', name: 'Ava', lang: 'en-US' },
  { voiceURI: 'daniel', name: 'Daniel', lang: 'en-GB' },
  { voiceURI: 'lekha', name: 'Lekha', lang: 'hi-IN' },
]

// Source text, since a compiler may add helpers to a function that the page does not have.
const recorder = (voices: BrowserVoice[]) => `{
  const heard = (window.heard = [])
  const voices = ${JSON.stringify(voices)}.map((voice, index) => ({ ...voice, localService: true, default: index === 0 }))
  Object.defineProperty(SpeechSynthesisUtterance.prototype, 'voice', { value: null, writable: true })
  speechSynthesis.getVoices = () => voices
  speechSynthesis.speak = utterance => {
    const { text, voice, rate, pitch } = utterance
    heard.push({ kind: 'word', text, voice: voice && voice.voiceURI, rate, pitch, at: performance.now() })
    queueMicrotask(() => ['start', 'end'].forEach(type => utterance.dispatchEvent(new Event(type))))
  }
  // Preloaded sounds play from blobs, so each blob's address is traced back to its file.
  const origins = new Map()
  const { blob } = Response.prototype
  Response.prototype.blob = function () {
    return blob.call(this).then(data => (origins.set(data, this.url), data))
  }
  const { createObjectURL } = URL
  URL.createObjectURL = data => {
    const url = createObjectURL(data)
    origins.set(url, origins.get(data))
    return url
  }
  const play = HTMLMediaElement.prototype.play
  HTMLMediaElement.prototype.play = function () {
    const name = (origins.get(this.src) ?? this.src).split('/').pop().split('.')[0]
    if (name !== 'silence') heard.push({ kind: 'sound', name, volume: this.volume, at: performance.now() })
    return play.call(this)
  }
}`

/**
 * Records the words and sounds that reach the browser, from the next page load on: call it before opening the app.
 * A headless browser has no voices, so it is given `voices`. Sounds really play.
 */
export const listen = async (page: Page, voices = VOICES) => {
  await page.addInitScript(recorder(voices))
  const all = () => page.evaluate<Heard[]>('window.heard')
  return {
    all,
    words: async () => (await all()).flatMap(heard => (heard.kind === 'word' ? heard.text : [])),
    sounds: async () => (await all()).flatMap(heard => (heard.kind === 'sound' ? heard.name : [])),
  }
}
