import bellEnd from '@/assets/sounds/bell-end.wav'
import bellRest from '@/assets/sounds/bell-rest.wav'
import bellStep from '@/assets/sounds/bell-step.wav'
import bowlEnd from '@/assets/sounds/bowl-end.wav'
import bowlRest from '@/assets/sounds/bowl-rest.wav'
import bowlStep from '@/assets/sounds/bowl-step.wav'
import marimbaEnd from '@/assets/sounds/marimba-end.wav'
import marimbaRest from '@/assets/sounds/marimba-rest.wav'
import marimbaStep from '@/assets/sounds/marimba-step.wav'
import nudge from '@/assets/sounds/nudge.wav'
import silence from '@/assets/sounds/silence.wav'
import tick from '@/assets/sounds/tick.wav'
import woodEnd from '@/assets/sounds/wood-end.wav'
import woodRest from '@/assets/sounds/wood-rest.wav'
import woodStep from '@/assets/sounds/wood-step.wav'
import type { Chime, Sound } from '@/domain/playback/sounds'

export const SILENCE_FILE = silence

export const SOUND_FILES: Record<Chime, Record<Sound, number>> = {
  bowl: { step: bowlStep, rest: bowlRest, end: bowlEnd, tick, nudge },
  bell: { step: bellStep, rest: bellRest, end: bellEnd, tick, nudge },
  marimba: { step: marimbaStep, rest: marimbaRest, end: marimbaEnd, tick, nudge },
  wood: { step: woodStep, rest: woodRest, end: woodEnd, tick, nudge },
}
