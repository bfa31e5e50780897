import { useEffect, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, {
  Easing,
  useAnimatedProps,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import Svg, { Circle } from 'react-native-svg'

import { monotonicMs } from '@/mobile/device/clock'
import type { Moment } from '@/mobile/player/runner'
import { useColors } from '@/mobile/theme/scheme'

const Arc = Animated.createAnimatedComponent(Circle)

const STROKE = 3.4
const RADIUS = 50 - STROKE / 2
const LENGTH = 2 * Math.PI * RADIUS
const CIRCLE = { cx: 50, cy: 50, r: RADIUS, strokeWidth: STROKE, fill: 'none' }

type RingProps = { moment: Moment; durationSec: number; size: number; color: string; children: ReactNode }

/** Fills as the time passes, on the UI thread. Each new moment aims it afresh, so it cannot drift from the digits. */
export const CountdownRing = ({ moment: { run, atMs }, durationSec, size, color, children }: RingProps) => {
  const durationMs = durationSec * 1000
  const filled = useSharedValue(Math.min(1, run.elapsedMs / durationMs))
  const isPlaying = run.status === 'playing'
  const glides = !useReducedMotion() && isPlaying

  useEffect(() => {
    const elapsedMs = Math.min(durationMs, run.elapsedMs + (isPlaying ? monotonicMs() - atMs : 0))
    filled.set(elapsedMs / durationMs)
    if (glides) filled.set(withTiming(1, { duration: durationMs - elapsedMs, easing: Easing.linear }))
  }, [atMs, durationMs, filled, glides, isPlaying, run.elapsedMs])

  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: LENGTH * (1 - filled.get()) }))

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle {...CIRCLE} stroke={useColors().divider} />
          <Arc {...CIRCLE} stroke={color} strokeDasharray={[LENGTH, LENGTH]} animatedProps={arcProps} />
        </Svg>
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
})
