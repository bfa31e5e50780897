import Check from 'lucide-react-native/icons/check'
import { View } from 'react-native'

import { themedStyles, useColors } from '@/mobile/theme/scheme'
import { radius } from '@/mobile/theme/tokens'

/** The picture of a checkbox. The row around it is the control. */
export const TickBox = ({ checked }: { checked: boolean }) => {
  const styles = useStyles()
  const colors = useColors()
  return (
    <View style={[styles.box, checked && styles.checked]}>
      {checked && <Check aria-hidden size={16} strokeWidth={3} color={colors.onAccent} />}
    </View>
  )
}

const useStyles = themedStyles(colors => ({
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radius.button,
    borderColor: colors.controlBorder,
  },
  checked: { backgroundColor: colors.accentFill, borderColor: colors.accentLine },
}))
