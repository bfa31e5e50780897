import { getLocales } from 'expo-localization'

/** Such as `en-GB`. */
export const deviceLocale = () => getLocales()[0].languageTag
