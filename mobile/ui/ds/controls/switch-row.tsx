import { View } from 'react-native'

import { themedStyles } from '@/mobile/theme/scheme'
import { space } from '@/mobile/theme/tokens'

import { Touchable } from '../buttons/touchable'
import { Caption, Strong } from '../typography/text'

type SwitchRowProps = { label: string; hint?: string; value: boolean; onChange: (value: boolean) => void }

/** The whole row is the switch. */
export const SwitchRow = ({ label, hint, value, onChange }: SwitchRowProps) => {
  const styles = useStyles()
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.words}>
        <Strong>{label}</Strong>
        {hint && <Caption>{hint}</Caption>}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.knob, value && styles.knobOn]} />
      </View>
    </Touchable>
  )
}

const useStyles = themedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space[12] },
  words: { flex: 1 },
  track: { width: 46, padding: 3, borderRadius: 14, borderWidth: 1, borderColor: colors.controlBorder },
  trackOn: { backgroundColor: colors.accentFill, borderColor: colors.accentLine, alignItems: 'flex-end' },
  knob: { width: 18, height: 18, borderRadius: 9, backgroundColor: colors.controlBorder },
  knobOn: { backgroundColor: colors.onAccent },
}))
