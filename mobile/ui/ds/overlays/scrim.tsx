import { StyleSheet, View } from 'react-native'

import { useColors } from '@/mobile/theme/scheme'

/** Dims the app behind an overlay. It takes taps but no focus: keys and screen readers have their own way out. */
export const Scrim = ({ onPress }: { onPress?: () => void }) => (
  <View
    aria-hidden
    onStartShouldSetResponder={() => true}
    onResponderRelease={onPress}
    style={[StyleSheet.absoluteFill, { backgroundColor: useColors().scrim }]}
  />
)
