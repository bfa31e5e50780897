import { StyleSheet, View } from 'react-native'

import { orderInWords, type Outline } from '@/domain/playback/play-order'
import { space } from '@/mobile/theme/tokens'

import { Body } from '../ds/typography/text'

export const OrderInWords = ({ outline }: { outline: Outline }) => (
  <View testID="play-order" style={styles.lines}>
    {orderInWords(outline).map((sentence, index) => (
      <Body key={index}>{sentence}</Body>
    ))}
  </View>
)

const styles = StyleSheet.create({ lines: { gap: space[4] } })
