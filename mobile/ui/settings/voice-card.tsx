import { useNavigation } from '@react-navigation/native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Volume2 from 'lucide-react-native/icons/volume-2'
import { StyleSheet, View } from 'react-native'

import type { Voice } from '@/mobile/device/voices'
import { useColors } from '@/mobile/theme/scheme'
import { space } from '@/mobile/theme/tokens'

import { useSettings } from '../api'
import { BareButton } from '../ds/buttons/buttons'
import { Touchable } from '../ds/buttons/touchable'
import { Card, Divider } from '../ds/surfaces/card'
import { Caption, Strong } from '../ds/typography/text'
import { SliderRow } from './slider-row'
import { useChangeSettings } from './use-change-settings'
import { useSamples } from './use-samples'
import { useVoices } from './use-voices'

const describeVoice = (voices: Voice[] | null, voiceId: string | null) => {
  if (voices?.length === 0) return 'None installed, so only chimes play'
  if (voiceId === null) return 'System default'
  if (!voices) return 'Looking for voices…'
  return voices.find(({ id }) => id === voiceId)?.name ?? 'System default, as your voice is no longer installed'
}

const VoiceSlider = ({ label, setting }: { label: string; setting: 'rate' | 'pitch' }) => {
  const settings = useSettings()
  const change = useChangeSettings()
  return (
    <SliderRow
      label={label}
      value={settings[setting]}
      onRelease={(value, onSettled) => change({ [setting]: value }, { onSettled })}
    />
  )
}

export const VoiceCard = () => {
  const navigation = useNavigation()
  const settings = useSettings()
  const voices = useVoices()
  const samples = useSamples()
  const voice = describeVoice(voices, settings.voiceId)
  return (
    <Card style={styles.card}>
      <Touchable aria-label={`Voice, ${voice}`} onPress={() => navigation.navigate('Voices')} style={styles.row}>
        <View style={styles.words}>
          <Strong>Voice</Strong>
          <Caption>{voice}</Caption>
        </View>
        <ChevronRight aria-hidden size={22} color={useColors().accentLine} />
      </Touchable>
      <Divider />
      <View>
        <VoiceSlider label="Rate" setting="rate" />
        <VoiceSlider label="Pitch" setting="pitch" />
        <BareButton
          label="Hear a sample"
          icon={Volume2}
          disabled={voices?.length === 0}
          onPress={() => samples.speak(settings)}
        />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingBottom: space[8] },
  row: { flexDirection: 'row', alignItems: 'center', gap: space[12] },
  words: { flex: 1 },
})
