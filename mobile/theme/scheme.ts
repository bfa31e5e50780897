import { createContext, use } from 'react'
import { StyleSheet } from 'react-native'

import { PALETTES, type Colors, type Scheme } from './tokens'

/** `<SchemeScope value="dark">` sets the scheme of everything inside it. */
export const SchemeScope = createContext<Scheme>('dark')

export const useScheme = () => use(SchemeScope)

export const useColors = () => PALETTES[useScheme()]

type Sheet = Parameters<typeof StyleSheet.create>[0]

/** Builds a style sheet once for each scheme, and returns the hook that picks the current one. */
export const themedStyles = <T extends Sheet>(build: (colors: Colors) => T) => {
  const sheets = { dark: StyleSheet.create(build(PALETTES.dark)), light: StyleSheet.create(build(PALETTES.light)) }
  return function useStyles() {
    return sheets[useScheme()]
  }
}
