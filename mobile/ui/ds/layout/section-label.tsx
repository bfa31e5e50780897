import type { ReactNode } from 'react'
import { View } from 'react-native'

import { themedStyles } from '@/mobile/theme/scheme'
import { space } from '@/mobile/theme/tokens'

import { Label } from '../typography/text'

/** A label that trails a hairline, with room for an action at its end. */
export const SectionLabel = ({ label, children }: { label: string; children?: ReactNode }) => {
  const styles = useStyles()
  return (
    <View style={[styles.row, !children && styles.spaced]}>
      <Label role="heading" style={styles.label}>
        {label}
      </Label>
      <View style={styles.line} />
      {children}
    </View>
  )
}

const useStyles = themedStyles(colors => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space[12] },
  spaced: { marginTop: space[8] },
  label: { flexShrink: 1 },
  line: { flex: 1, height: 1, backgroundColor: colors.divider },
}))
