import { View } from 'react-native'

import { themedStyles } from '@/mobile/theme/scheme'
import { radius, space } from '@/mobile/theme/tokens'

import { Touchable } from '../buttons/touchable'
import { ActionLabel } from '../typography/text'

type ChoiceBarProps<T> = {
  label: string
  options: readonly { value: T; label: string }[]
  value: T
  onChange: (value: T) => void
}

/** A row of radios. */
export const ChoiceBar = <T extends string>({ label, options, value, onChange }: ChoiceBarProps<T>) => {
  const styles = useStyles()
  return (
    <View role="radiogroup" aria-label={label} style={styles.bar}>
      {options.map(option => {
        const chosen = option.value === value
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.option, chosen && styles.chosen]}
          >
            <ActionLabel tone={chosen ? 'onAccent' : 'text'}>{option.label}</ActionLabel>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderWidth: 1,
    borderColor: colors.accentLine,
    borderRadius: radius.button,
  },
  option: { flexGrow: 1, alignItems: 'center', paddingHorizontal: space[8], borderRadius: radius.button - 1 },
  chosen: { backgroundColor: colors.accentFill },
}))
