import { StyleSheet, View } from 'react-native'

import { formatDuration } from '@/domain/duration'
import { DAY_MS } from '@/domain/limits'
import { space } from '@/mobile/theme/tokens'

import { Card, Divider } from '../ds/surfaces/card'
import { Caption, Figure, Label, Title } from '../ds/typography/text'
import { quoted } from '../library/captions'
import { sessionCaption, type OpenSession } from './captions'
import { GapRow } from './gap-row'

const lengthNote = ({ items, totalSec }: OpenSession) => {
  const endless = items.find(({ task }) => task.totalSec === Infinity)
  if (endless) {
    const wayOn = items.at(-1) === endless ? 'Tap Stop to finish.' : 'Tap Next task in the Player to move on.'
    return `${quoted(endless.task.title)} loops until stopped, so this session has no set end. ${wayOn}`
  }
  return totalSec * 1000 > DAY_MS ? 'This session runs for more than 24 hours.' : null
}

export const SessionCard = ({ session }: { session: OpenSession }) => {
  const note = lengthNote(session)
  return (
    <Card>
      <View>
        <Label tone="accentText">{sessionCaption({ taskCount: session.items.length, gapSec: 0 })}</Label>
        <View style={styles.headline}>
          <Title role="heading" style={styles.name}>
            {session.name}
          </Title>
          <Figure>{formatDuration(session.totalSec)}</Figure>
        </View>
        {note && <Caption tone="accentText">{note}</Caption>}
      </View>
      <Divider />
      <GapRow session={session} />
    </Card>
  )
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space[12] },
  name: { flexGrow: 1, flexShrink: 1 },
})
