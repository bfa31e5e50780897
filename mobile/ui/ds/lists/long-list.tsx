import { FlashList, type FlashListProps } from '@shopify/flash-list'
import { StyleSheet, View } from 'react-native'

import { GUTTER, space } from '@/mobile/theme/tokens'

const Gap = () => <View style={styles.gap} />

/** A screen's body for any number of rows: only those in view are drawn. */
export const LongList = <T,>(props: FlashListProps<T>) => (
  <FlashList
    ItemSeparatorComponent={Gap}
    contentContainerStyle={styles.content}
    keyboardShouldPersistTaps="handled"
    // A row that arrives at the top should show, not push itself out of view.
    maintainVisibleContentPosition={{ disabled: true }}
    {...props}
  />
)

const styles = StyleSheet.create({
  gap: { height: space[8] },
  content: { paddingHorizontal: GUTTER, paddingVertical: space[12] },
})
