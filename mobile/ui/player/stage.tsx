import { useState } from 'react'
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'

import { formatDuration } from '@/domain/duration'
import { outOf, type Readout } from '@/domain/playback/readout'
import { characterCount } from '@/domain/text'
import { scalableFont, useFontScale } from '@/mobile/device/text-metrics'
import type { Moment } from '@/mobile/player/runner'
import { useColors } from '@/mobile/theme/scheme'
import { COLUMN_WIDTH, FONTS, GUTTER, space } from '@/mobile/theme/tokens'

import { Body, Figure, Label, Numeral } from '../ds/typography/text'
import { CountdownRing } from './countdown-ring'
import { CountersLine } from './counters-line'
import { RoundSquares } from './round-squares'

const WORD_SIZES = [60, 48, 40, 32, 26, 22, 18, 16]
const LINE_HEIGHT = 1.25
/** A Latin letter's width, in font sizes, with an allowance for wrapping. Most other scripts take twice that. */
const LETTER_WIDTH = 0.5
const DETAILS_HEIGHT = 96

const widthInLetters = (text: string) => characterCount(text) + (text.match(/[^ -\u024f]/gu)?.length ?? 0)

/** The largest size at which the phrase fits the box with no word broken. */
const fittingSize = (phrase: string, width: number, height: number) => {
  const longestWord = Math.min(20, Math.max(...phrase.split(/\s/).map(widthInLetters)))
  const fits = (size: number) => {
    const perLine = width / (size * LETTER_WIDTH)
    return longestWord <= perLine && Math.ceil(widthInLetters(phrase) / perLine) * size * LINE_HEIGHT <= height
  }
  return WORD_SIZES.find(fits) ?? Math.min(...WORD_SIZES)
}

const digitsOf = ({ secondsLeft, holding }: Readout) => {
  if (holding) return `+${formatDuration(Math.abs(secondsLeft))}`
  return secondsLeft < 60 ? String(secondsLeft) : formatDuration(secondsLeft)
}

const hintOf = ({ segment, holding }: Readout, isPaused: boolean, hasRoom: boolean) => {
  if (isPaused) return 'Paused'
  if (!segment.holds) return null
  if (!hasRoom) return 'Tap'
  return holding ? 'Tap to go on' : 'Tap when done'
}

/**
 * The word, the ring and the counters. Nothing here is a live region, so a screen reader does not talk over the cues,
 * and what a tap does here a button does too.
 */
export const Stage = ({ moment, readout, onTap }: { moment: Moment; readout: Readout; onTap: () => void }) => {
  const { segment, heading, stepRepeat, next, counters } = readout
  const colors = useColors()
  const fontScale = useFontScale()
  const window = useWindowDimensions()
  const [height, setHeight] = useState(window.height * 0.7)

  const width = Math.min(window.width, COLUMN_WIDTH) - 2 * GUTTER
  const room = height - DETAILS_HEIGHT * fontScale - 3 * space[16]
  const smallestRing = 60 + 60 * fontScale
  const ringSize = Math.max(smallestRing, Math.min(width * 0.8, room * (widthInLetters(heading) > 100 ? 0.45 : 0.62)))
  // The same box for every word, so that the ring stays still from step to step.
  const wordHeight = Math.max(0, Math.min(room - ringSize, 170))
  const wordSize = Math.max(
    fittingSize(heading, width, room - ringSize - (stepRepeat ? 30 * fontScale : 0)) / fontScale,
    Math.min(...WORD_SIZES)
  )
  const digits = digitsOf(readout)
  const digitSize = (ringSize * Math.min(0.36, 1.5 / digits.length)) / fontScale
  const isPaused = moment.run.status === 'paused'
  const hint = hintOf(readout, isPaused, ringSize >= 170 * fontScale)
  const tapTarget = { accessible: false, tabIndex: -1, onPress: onTap } as const

  return (
    <ScrollView
      tabIndex={0}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      contentContainerStyle={styles.fill}
    >
      {/* A step that waits can be ended without looking, by a tap anywhere. */}
      <Pressable {...tapTarget} onPress={segment.holds ? onTap : undefined} style={styles.stage}>
        <View style={[styles.words, { minHeight: wordHeight }]}>
          {segment.kind === 'gap' && <Label tone="accentText">Up next</Label>}
          <Figure
            role="heading"
            style={[scalableFont(FONTS.condensed, wordSize, wordSize * LINE_HEIGHT), styles.centred]}
          >
            {heading}
          </Figure>
          {stepRepeat && <Numeral tone="accentText">{outOf(stepRepeat)}</Numeral>}
        </View>
        <Pressable {...tapTarget}>
          <CountdownRing
            moment={moment}
            durationSec={segment.durationSec}
            size={ringSize}
            color={colors[isPaused ? 'controlBorder' : segment.kind === 'step' ? 'accentFill' : 'done']}
          >
            <Figure
              role="timer"
              tone={isPaused ? 'secondary' : 'text'}
              style={[scalableFont(FONTS.condensed, digitSize, digitSize * LINE_HEIGHT), styles.digits]}
            >
              {digits}
            </Figure>
            {hint && (
              <Label tone="accentText" maxFontSizeMultiplier={1.3} style={[styles.hint, { top: ringSize * 0.7 }]}>
                {hint}
              </Label>
            )}
          </CountdownRing>
        </Pressable>
        <View style={styles.details}>
          <Body numberOfLines={1} style={styles.centred}>
            {next === null ? 'Last step' : `Next: ${next}`}
          </Body>
          <RoundSquares task={segment.task} position={moment.run.position} />
          <CountersLine counters={counters} />
        </View>
      </Pressable>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space[16], paddingHorizontal: GUTTER },
  words: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'flex-end' },
  centred: { alignSelf: 'stretch', textAlign: 'center' },
  digits: { fontVariant: ['tabular-nums'] },
  hint: { position: 'absolute', textAlign: 'center' },
  details: { alignSelf: 'stretch', alignItems: 'center', gap: space[12], minHeight: DETAILS_HEIGHT },
})
