import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'

import { pressOnSpace } from '@/mobile/device/space-key'
import { opacity, TOUCH_TARGET } from '@/mobile/theme/tokens'

export type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress: () => void
  style?: StyleProp<ViewStyle>
  disabledStyle?: StyleProp<ViewStyle>
}

/** The base of every control: thumb-sized, dimmed when pressed or disabled, and a button unless `role` says otherwise. */
export const Touchable = ({
  role = 'button',
  style,
  disabledStyle = styles.disabled,
  onPress,
  ...props
}: TouchableProps) => (
  <Pressable
    role={role}
    onPress={() => onPress()}
    {...(role === 'button' || props.disabled ? {} : pressOnSpace(onPress))}
    {...props}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed, props.disabled && disabledStyle]}
  />
)

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
})
