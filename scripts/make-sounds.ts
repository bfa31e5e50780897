// Writes assets/sounds/*.wav. Each sound is a struck object: a few sine partials, the higher ones dying first.
import { writeFileSync } from 'node:fs'

import { LONGEST_SOUND_MS, type Chime } from '@/domain/playback/sounds'

type Overtone = [ratio: number, gain: number]
type Instrument = { hz: number; ringSec: number; attackSec: number; overtones: Overtone[] }
type Strike = { atSec: number; semitones: number }

// Every overtone lies below half of this rate.
const SAMPLE_RATE = 11_025
const PEAK = 0.8

// Two overtones close together beat slowly, as real metal does.
// prettier-ignore
const INSTRUMENTS: Record<Chime, Instrument> = {
  bowl: { hz: 392, ringSec: 2.6, attackSec: 0.018, overtones: [[1, 1], [1.005, 0.45], [2.71, 0.3], [2.72, 0.12], [5.15, 0.07]] },
  bell: { hz: 784, ringSec: 1.8, attackSec: 0.004, overtones: [[1, 1], [1.002, 0.3], [2, 0.28], [2.4, 0.1], [3, 0.08]] },
  marimba: { hz: 523.25, ringSec: 0.8, attackSec: 0.004, overtones: [[1, 1], [3.93, 0.2], [6.2, 0.03]] },
  wood: { hz: 740, ringSec: 0.22, attackSec: 0.0015, overtones: [[1, 1], [1.58, 0.4], [2.42, 0.25], [3.3, 0.1]] },
}
const TICK: Instrument = {
  hz: 1175,
  ringSec: 0.09,
  attackSec: 0.002,
  overtones: INSTRUMENTS.marimba.overtones.slice(0, 2),
}

const strikes = (spacingSec: number, ...notes: number[]) =>
  notes.map((semitones, index): Strike => ({ atSec: index * spacingSec, semitones }))

const ring = ({ hz, ringSec, attackSec, overtones }: Instrument, semitones: number, sec: number) => {
  if (sec < 0 || sec >= ringSec) return 0
  const pitch = hz * 2 ** (semitones / 12)
  // Both ends reach zero smoothly, so that nothing clicks.
  const attack = Math.sin((Math.PI / 2) * Math.min(1, sec / attackSec)) ** 2
  const release = Math.min(1, (4 * (ringSec - sec)) / ringSec) ** 2
  const wave = overtones
    .filter(([ratio]) => pitch * ratio < SAMPLE_RATE / 2)
    .map(
      ([ratio, gain]) =>
        gain * Math.exp((-4.5 * ratio ** 0.7 * sec) / ringSec) * Math.sin(2 * Math.PI * pitch * ratio * sec)
    )
    .reduce((sum, value) => sum + value)
  return attack * release * wave
}

const writeWav = (name: string, sampleRate: number, bytesPerSample: number, samples: Buffer) => {
  const header = Buffer.alloc(44)
  header.write('RIFF')
  header.writeUInt32LE(36 + samples.length, 4)
  header.write('WAVEfmt ', 8)
  header.writeUInt32LE(16, 16)
  header.writeUInt16LE(1, 20) // PCM
  header.writeUInt16LE(1, 22) // mono
  header.writeUInt32LE(sampleRate, 24)
  header.writeUInt32LE(sampleRate * bytesPerSample, 28)
  header.writeUInt16LE(bytesPerSample, 32)
  header.writeUInt16LE(8 * bytesPerSample, 34)
  header.write('data', 36)
  header.writeUInt32LE(samples.length, 40)
  writeFileSync(new URL(`../assets/sounds/${name}.wav`, import.meta.url), Buffer.concat([header, samples]))
}

const writeSound = (name: string, instrument: Instrument, played: Strike[]) => {
  const lengthSec = Math.max(...played.map(strike => strike.atSec)) + instrument.ringSec
  if (lengthSec * 1000 > LONGEST_SOUND_MS) throw new Error(`${name} would be cut off when a run ends`)
  const wave = Array.from({ length: Math.ceil(lengthSec * SAMPLE_RATE) }, (_, index) =>
    played.reduce((sum, { atSec, semitones }) => sum + ring(instrument, semitones, index / SAMPLE_RATE - atSec), 0)
  )
  const scale = (PEAK * 0x7fff) / Math.max(...wave.map(Math.abs))
  writeWav(name, SAMPLE_RATE, 2, Buffer.from(Int16Array.from(wave, value => Math.round(value * scale)).buffer))
}

for (const [name, instrument] of Object.entries(INSTRUMENTS)) {
  writeSound(`${name}-step`, instrument, strikes(0, 0))
  writeSound(`${name}-rest`, instrument, strikes(0, -7))
  writeSound(`${name}-end`, instrument, strikes(Math.min(0.4, 0.12 + instrument.ringSec / 8), -5, 0, 4))
}
writeSound('tick', TICK, strikes(0, 0))
writeSound('nudge', { ...INSTRUMENTS.marimba, ringSec: 0.35 }, strikes(0.14, 7, 7))

// One minute, in the plainest format that every player reads. 128 is zero in 8-bit PCM.
writeWav('silence', 8000, 1, Buffer.alloc(60 * 8000, 128))
