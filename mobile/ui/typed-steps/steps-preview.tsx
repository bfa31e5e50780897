import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { formatDuration } from '@/domain/duration'
import type { Reading } from '@/domain/typed-steps/read-typed-steps'
import { space } from '@/mobile/theme/tokens'

import { SectionLabel } from '../ds/layout/section-label'
import { Card, Divider } from '../ds/surfaces/card'
import { Body, Caption, Strong, Title } from '../ds/typography/text'

export const StepsPreview = memo(function StepsPreview({ reading }: { reading: Reading }) {
  const { title, steps, repeats, notes, problems } = reading
  return (
    <>
      <SectionLabel label={problems.length > 0 ? 'Read so far' : 'Preview'} />
      {notes.map((note, at) => (
        <Caption key={at} tone="accentText">
          {note}
        </Caption>
      ))}
      <Card>
        {title !== null && <Title>{title}</Title>}
        <View role="list" aria-label="Steps read" style={styles.list}>
          {steps.map((step, at) => (
            <View key={at} role="listitem" style={styles.row}>
              <Caption style={styles.place}>{at + 1}</Caption>
              <Strong tone={step.word ? 'text' : 'quiet'} style={styles.word}>
                {step.word || 'Silence'}
              </Strong>
              {step.repeats > 1 && <Body tone="accentText">×{step.repeats}</Body>}
              <Body>{formatDuration(step.durationSec)}</Body>
            </View>
          ))}
        </View>
        {repeats > 1 && (
          <>
            <Divider />
            <Body tone="accentText">All of this, {repeats} times</Body>
          </>
        )}
      </Card>
    </>
  )
})

const styles = StyleSheet.create({
  list: { gap: space[8] },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: space[8] },
  place: { minWidth: space[20] },
  word: { flex: 1 },
})
