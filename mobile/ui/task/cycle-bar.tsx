import { View } from 'react-native'

import { cycleBlocks, type Outline } from '@/domain/playback/play-order'
import { themedStyles } from '@/mobile/theme/scheme'

const SHADES = [1, 0.4, 0.7]

/** A cycle to scale, each step in its own shade, so that a run of one step looks unlike steps that take turns. */
export const CycleBar = ({ outline }: { outline: Outline }) => {
  const styles = useStyles()
  const blocks = cycleBlocks(outline)
  const shades = outline.steps.length % 2 === 0 ? 2 : 3
  return (
    <View aria-hidden style={[styles.bar, { gap: blocks.length > 48 ? 0 : 2 }]}>
      {blocks.map(({ step, sec }, index) => (
        <View key={index} style={[styles.block, { flexGrow: sec, opacity: SHADES[step % shades] }]} />
      ))}
    </View>
  )
}

const useStyles = themedStyles(colors => ({
  bar: { flexDirection: 'row', height: 8 },
  block: { minWidth: 1, borderRadius: 2, backgroundColor: colors.accentLine },
}))
