import { dueCue, type Cue } from '@/domain/playback/cues'
import type { Run } from '@/domain/playback/run'
import type { VoiceNotice } from '@/domain/playback/voice-notice'
import type { Settings } from '@/domain/settings'
import type { RunAudio } from '@/mobile/device/run-audio'
import { speak, stopSpeaking } from '@/mobile/device/speech'
import { knownVoices, listVoices } from '@/mobile/device/voices'

/** A chime must not mask the word that starts with it. */
const VOLUME = { underWord: 0.4, alone: 0.7, tick: 0.3 }

/** Gives one run's cues, with the best voice that works and with chimes where none does. */
export const createNarrator = (settings: Settings, onNotice: (notice: VoiceNotice) => void) => {
  void listVoices()
  let chosenVoiceFailed = false
  let defaultVoiceFails = false

  const usableVoiceId = () =>
    settings.voiceId !== null && !chosenVoiceFailed && knownVoices().some(({ id }) => id === settings.voiceId)
      ? settings.voiceId
      : null

  const say = (text: string, instead: () => void) => {
    const voiceId = usableVoiceId()
    if (voiceId !== settings.voiceId) onNotice('replaced')
    speak(
      text,
      { ...settings, voiceId },
      {
        onStart: () => (defaultVoiceFails = false),
        onError: () => {
          if (voiceId !== null) {
            chosenVoiceFailed = true
            return say(text, instead)
          }
          defaultVoiceFails = true
          onNotice('silent')
          instead()
        },
      }
    )
  }

  const deliver = ({ opens, phrases, sound }: Cue, audio: RunAudio) => {
    if (opens) stopSpeaking()
    phrases.forEach((text, index) =>
      say(text, () => {
        if (index === 0 && !sound && audio.isLive()) audio.ring(opens ? 'step' : 'nudge', VOLUME.alone)
      })
    )
    const isUnderWord = phrases.length > 0 && !defaultVoiceFails
    if (sound) audio.ring(sound, sound === 'tick' ? VOLUME.tick : isUnderWord ? VOLUME.underWord : VOLUME.alone)
  }

  return {
    giveDueCue: (run: Run, audio: RunAudio) => {
      // Android hoards words until its engine has listed its voices, and then says them all at once.
      const hasVoice = knownVoices().length > 0
      const cue = dueCue(run, { rate: settings.rate, hasVoice })
      if (!cue) return
      deliver(cue, audio)
      if (!hasVoice && cue.sound === 'step') onNotice('silent')
    },
    ringEnd: (audio: RunAudio) => audio.ring('end', VOLUME.alone),
  }
}
