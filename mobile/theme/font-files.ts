import { SairaCondensed_700Bold } from '@expo-google-fonts/saira-condensed/700Bold'
import { Saira_400Regular } from '@expo-google-fonts/saira/400Regular'
import { Saira_600SemiBold } from '@expo-google-fonts/saira/600SemiBold'
import { Saira_700Bold } from '@expo-google-fonts/saira/700Bold'

import { FONTS } from './tokens'

export const FONT_FILES = {
  [FONTS.regular]: Saira_400Regular,
  [FONTS.semiBold]: Saira_600SemiBold,
  [FONTS.bold]: Saira_700Bold,
  [FONTS.condensed]: SairaCondensed_700Bold,
}
