import { View, type ViewProps } from 'react-native'

import { themedStyles } from '@/mobile/theme/scheme'
import { radius, space } from '@/mobile/theme/tokens'

export const Card = ({ style, ...props }: ViewProps) => <View {...props} style={[useStyles().card, style]} />

export const Divider = () => <View style={useStyles().divider} />

const useStyles = themedStyles(colors => ({
  card: { gap: space[12], padding: space[16], borderRadius: radius.card, backgroundColor: colors.card },
  divider: { height: 1, backgroundColor: colors.divider },
}))
