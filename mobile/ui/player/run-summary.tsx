import Check from 'lucide-react-native/icons/check'
import Square from 'lucide-react-native/icons/square'
import { ScrollView, StyleSheet, View } from 'react-native'

import { formatDuration } from '@/domain/duration'
import { readoutOf } from '@/domain/playback/readout'
import type { Run } from '@/domain/playback/run'
import { useColors } from '@/mobile/theme/scheme'
import { GUTTER, space } from '@/mobile/theme/tokens'

import { FilledButton, LinedButton } from '../ds/buttons/buttons'
import { Card, Divider } from '../ds/surfaces/card'
import { Body, Figure, Label, Title } from '../ds/typography/text'
import { CountersLine } from './counters-line'

type SummaryProps = { run: Run; onContinue: () => void; onDone: () => void }

export const RunSummary = ({ run, onContinue, onDone }: SummaryProps) => {
  const { doneSec, totalSec, counters } = readoutOf(run)
  const isFinished = run.status === 'finished'
  const isEndless = totalSec === Infinity
  const color = useColors()[isFinished ? 'done' : 'accentLine']
  const Icon = isFinished ? Check : Square
  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <View style={[styles.badge, { borderColor: color }]}>
          <Icon aria-hidden size={36} color={color} />
        </View>
        <Title role="heading">{isFinished ? 'Finished' : 'Stopped'}</Title>
        <Body style={styles.centred}>{run.chain.title}</Body>
        <Card style={styles.card}>
          <View style={styles.figures}>
            <View style={styles.figure}>
              <Label>Time</Label>
              <Figure>{formatDuration(Math.floor(run.playedMs / 1000))}</Figure>
            </View>
            <View style={styles.figure}>
              <Label>{isEndless ? 'Cycles done' : 'Progress'}</Label>
              <Figure>{isEndless ? run.position.cycle : `${Math.floor((100 * doneSec) / totalSec)}%`}</Figure>
            </View>
          </View>
          {counters.length > 0 && (
            <>
              <Divider />
              <CountersLine counters={counters} />
            </>
          )}
        </Card>
      </ScrollView>
      {/* Continue lies where Stop was, so that a double tap on Stop loses nothing. */}
      <View style={styles.buttons}>
        <FilledButton label="Done" onPress={onDone} />
        {!isFinished && <LinedButton label="Continue" onPress={onContinue} />}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space[4], padding: GUTTER },
  badge: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space[16],
    borderRadius: 48,
    borderWidth: 3,
  },
  centred: { alignSelf: 'stretch', textAlign: 'center' },
  card: { alignSelf: 'stretch', marginTop: space[24] },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space[16] },
  figure: { flexGrow: 1, alignItems: 'center' },
  buttons: { gap: space[12], paddingHorizontal: GUTTER, paddingVertical: space[12] },
})
