import { createContext, use, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller'
import { useAnimatedRef, type AnimatedRef } from 'react-native-reanimated'

import { GUTTER, space } from '@/mobile/theme/tokens'

import { FooterHeight } from './screens'

/** The scroll view around a component, for dragging past its edge or scrolling to an error. */
export const EnclosingScroll = createContext<AnimatedRef<KeyboardAwareScrollViewRef> | null>(null)

/** A screen's scrolling body, with gutters. It keeps the focused field above the keyboard and the footer. */
export const ScrollBody = ({ children }: { children: ReactNode }) => {
  const scroll = useAnimatedRef<KeyboardAwareScrollViewRef>()
  const footerHeight = use(FooterHeight)
  return (
    <KeyboardAwareScrollView
      ref={scroll}
      // Keys can then scroll a body that holds no control.
      tabIndex={0}
      bottomOffset={footerHeight + space[32]}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <EnclosingScroll value={scroll}>{children}</EnclosingScroll>
    </KeyboardAwareScrollView>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space[12], paddingHorizontal: GUTTER, paddingTop: space[8], paddingBottom: space[24] },
})
