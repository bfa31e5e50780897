import { StyleSheet, View } from 'react-native'

import { GUTTER, space } from '@/mobile/theme/tokens'

import { TextBox, type TextBoxProps } from './text-box'

/** The field above a list that it narrows. */
export const SearchBox = (props: TextBoxProps) => (
  <View style={styles.frame}>
    <TextBox placeholder={props.label} autoCapitalize="none" autoCorrect={false} enterKeyHint="search" {...props} />
  </View>
)

const styles = StyleSheet.create({ frame: { paddingHorizontal: GUTTER, paddingVertical: space[4] } })
