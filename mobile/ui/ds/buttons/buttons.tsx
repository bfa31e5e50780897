import type { LucideIcon } from 'lucide-react-native'

import { themedStyles, useColors } from '@/mobile/theme/scheme'
import { radius, space, type Colors } from '@/mobile/theme/tokens'

import { ActionLabel, type Tone } from '../typography/text'
import { Touchable, type TouchableProps } from './touchable'

type ButtonProps = Omit<TouchableProps, 'children'> & { label: string; icon?: LucideIcon }

const buttonIn = (look: 'filled' | 'lined' | 'danger' | 'bare', tone: Tone) =>
  function Button({ label, icon: Icon, style, ...props }: ButtonProps) {
    const styles = useStyles()
    const colors = useColors()
    return (
      <Touchable aria-label={label} {...props} style={[styles.button, styles[look], style]}>
        {Icon && <Icon aria-hidden size={16} strokeWidth={2.5} color={colors[tone]} />}
        <ActionLabel tone={tone} style={styles.label}>
          {label}
        </ActionLabel>
      </Touchable>
    )
  }

export const FilledButton = buttonIn('filled', 'onAccent')
export const LinedButton = buttonIn('lined', 'accentText')
export const DangerButton = buttonIn('danger', 'error')
export const BareButton = buttonIn('bare', 'accentText')

type IconButtonProps = ButtonProps & { icon: LucideIcon; color?: keyof Colors }

export const IconButton = ({ label, icon: Icon, color = 'secondary', style, ...props }: IconButtonProps) => (
  <Touchable aria-label={label} {...props} style={[useStyles().icon, style]}>
    <Icon aria-hidden size={22} color={useColors()[color]} />
  </Touchable>
)

const useStyles = themedStyles(colors => {
  const boxed = { minHeight: 48, padding: space[12], borderRadius: radius.button, borderWidth: 1 }
  return {
    button: { flexDirection: 'row', alignItems: 'center', gap: space[8] },
    filled: { ...boxed, backgroundColor: colors.accentFill, borderColor: colors.accentFill },
    lined: { ...boxed, borderColor: colors.accentLine },
    danger: { ...boxed, borderColor: colors.error },
    bare: {},
    label: { flexShrink: 1, textAlign: 'center' },
    icon: { alignItems: 'center' },
  }
})
