import { Fragment } from 'react'
import { StyleSheet, View } from 'react-native'

import { countersText, type Counter } from '@/domain/playback/readout'
import { space } from '@/mobile/theme/tokens'

import { Label } from '../ds/typography/text'

/** Wraps between counters, never inside one. */
export const CountersLine = ({ counters }: { counters: Counter[] }) => (
  <View style={styles.line}>
    {counters.map((counter, index) => (
      <Fragment key={counter.name}>
        {index > 0 && <Label aria-hidden>·</Label>}
        <Label>{countersText([counter])}</Label>
      </Fragment>
    ))}
  </View>
)

const styles = StyleSheet.create({
  line: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space[4] },
})
