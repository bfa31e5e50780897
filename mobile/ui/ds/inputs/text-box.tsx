import { useState, type ComponentRef, type Ref } from 'react'
import { TextInput, View, type TextInputProps } from 'react-native'

import { themedStyles, useColors, useScheme } from '@/mobile/theme/scheme'
import { radius, space, TOUCH_TARGET, type } from '@/mobile/theme/tokens'

import { ErrorText, Label } from '../typography/text'

export type TextBoxRef = ComponentRef<typeof TextInput>

export type TextBoxProps = TextInputProps & { label: string; invalid?: boolean; ref?: Ref<TextBoxRef> }

/** A bare input, named by `label`. Give it no `maxLength`: that cuts pasted text without a word. */
export const TextBox = ({ label, invalid = false, style, onFocus, onBlur, ...props }: TextBoxProps) => {
  const styles = useStyles()
  const colors = useColors()
  const [focused, setFocused] = useState(false)
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      autoComplete="off"
      keyboardAppearance={useScheme()}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.quiet}
      cursorColor={colors.accentLine}
      {...props}
      onFocus={event => {
        setFocused(true)
        onFocus?.(event)
      }}
      onBlur={event => {
        setFocused(false)
        onBlur?.(event)
      }}
      style={[
        styles.box,
        props.multiline && styles.multiline,
        focused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
    />
  )
}

/** An input with its label above and its error below. */
export const TextField = ({ error, ...props }: Omit<TextBoxProps, 'invalid'> & { error?: string }) => (
  <View style={useStyles().field}>
    <Label aria-hidden>{props.label}</Label>
    <TextBox {...props} invalid={Boolean(error)} />
    <ErrorText message={error} />
  </View>
)

const useStyles = themedStyles(colors => ({
  field: { gap: space[4] },
  box: {
    fontFamily: type.strong.fontFamily,
    // No line height: iOS draws a one-line input off centre with one.
    fontSize: type.strong.fontSize,
    minHeight: TOUCH_TARGET,
    minWidth: 0,
    paddingHorizontal: space[12],
    paddingVertical: space[8],
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.controlBorder,
    backgroundColor: colors.page,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { ...type.body, textAlignVertical: 'top' },
  focused: { borderColor: colors.accentLine, outlineColor: colors.accentLine, outlineWidth: 1 },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
}))
