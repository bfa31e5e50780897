import type { TextStyle } from 'react-native'

const ROOT_SIZE = 16

// Only rem follows the browser's text size. React Native's types know no units.
const rem = (size: number) => `${size / ROOT_SIZE}rem` as unknown as number

export const scalableFont = (fontFamily: string, fontSize: number, lineHeight: number): TextStyle => ({
  fontFamily: `${fontFamily}, system-ui, sans-serif`,
  fontSize: rem(fontSize),
  lineHeight: rem(lineHeight),
})

const fontScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / ROOT_SIZE

export const useFontScale = () => fontScale
