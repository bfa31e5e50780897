import Slider from '@react-native-community/slider'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { RANGES } from '@/domain/limits'
import { adjustOnArrows } from '@/mobile/device/arrow-keys'
import { useColors } from '@/mobile/theme/scheme'
import { TOUCH_TARGET } from '@/mobile/theme/tokens'

import { Numeral, Strong } from '../ds/typography/text'

// In percent, because Android's screen reader takes only whole numbers.
const MIN = RANGES.voice.min * 100
const MAX = RANGES.voice.max * 100
const STEP = 5

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

type SliderRowProps = {
  label: string
  value: number
  /** Calls `onSettled` once `value` is what was stored. */
  onRelease: (value: number, onSettled: () => void) => void
}

/** The row is the control for keys and screen readers: the library's slider reports neither as a release. */
export const SliderRow = ({ label, value, onRelease }: SliderRowProps) => {
  const colors = useColors()
  const [dragged, setDragged] = useState<number | null>(null)
  const [released, setReleased] = useState<number | null>(null)
  const resting = released ?? Math.round(value * 100)
  const percent = dragged ?? resting
  const reading = `${(percent / 100).toFixed(2)}×`

  const release = (at: number) => {
    const chosen = Math.min(MAX, Math.max(MIN, Math.round(at)))
    setDragged(null)
    setReleased(chosen)
    onRelease(chosen / 100, () => setReleased(null))
  }
  const nudge = (steps: number) => release(percent + steps * STEP)

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={MIN}
      aria-valuemax={MAX}
      aria-valuenow={percent}
      aria-valuetext={reading}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => nudge(nativeEvent.actionName === 'increment' ? 1 : -1)}
      {...adjustOnArrows(nudge)}
    >
      <View style={styles.words}>
        <Strong>{label}</Strong>
        <Numeral>{reading}</Numeral>
      </View>
      <View aria-hidden>
        <Slider
          minimumValue={MIN}
          maximumValue={MAX}
          step={STEP}
          value={resting}
          tapToSeek
          onValueChange={setDragged}
          onSlidingComplete={release}
          minimumTrackTintColor={colors.accentLine}
          maximumTrackTintColor={colors.controlBorder}
          thumbTintColor={colors.accentLine}
          style={styles.slider}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  slider: { height: TOUCH_TARGET },
})
