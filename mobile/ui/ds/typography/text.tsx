import { Text, type TextProps } from 'react-native'

import { useColors } from '@/mobile/theme/scheme'
import { type, type Colors } from '@/mobile/theme/tokens'

export type Tone = keyof Pick<Colors, 'text' | 'secondary' | 'quiet' | 'accentText' | 'onAccent' | 'done' | 'error'>

const textIn = (variant: keyof typeof type, usualTone: Tone) =>
  function StyledText({ tone = usualTone, style, ...props }: TextProps & { tone?: Tone }) {
    // Right-to-left text keeps its own order but lines up with the rest of the screen.
    const look = { color: useColors()[tone], textAlign: 'left' } as const
    return <Text maxFontSizeMultiplier={2} {...props} style={[type[variant], look, style]} />
  }

// The app's own words, in capitals.
export const Heading = textIn('heading', 'text')
export const Label = textIn('label', 'quiet')
export const ActionLabel = textIn('action', 'accentText')

// Anyone's words, as typed.
export const Title = textIn('title', 'text')
export const Strong = textIn('strong', 'text')
export const Body = textIn('body', 'secondary')
export const Caption = textIn('caption', 'quiet')

export const Numeral = textIn('numeral', 'text')
export const Figure = textIn('figure', 'text')

/** Shows and announces a problem. Renders nothing without one. */
export const ErrorText = ({ message }: { message: string | undefined }) =>
  message ? (
    <Caption role="alert" aria-live="polite" tone="error">
      {message}
    </Caption>
  ) : null
