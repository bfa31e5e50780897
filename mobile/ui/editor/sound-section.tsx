import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { useState } from 'react'
import { useController } from 'react-hook-form'
import { StyleSheet } from 'react-native'

import { useColors } from '@/mobile/theme/scheme'
import { space } from '@/mobile/theme/tokens'

import { Touchable } from '../ds/buttons/touchable'
import { SwitchRow } from '../ds/controls/switch-row'
import { SectionLabel } from '../ds/layout/section-label'
import { Card, Divider } from '../ds/surfaces/card'
import { Caption, Strong } from '../ds/typography/text'
import { CUE_OPTIONS } from '../task/cue-options'
import type { Editor } from './editor'

export const SoundSection = ({ editor: { form } }: { editor: Editor }) => {
  const { field: chime } = useController({ control: form.control, name: 'chimeOnStep' })
  const { field: cues } = useController({ control: form.control, name: 'cues' })
  const [open, setOpen] = useState(false)
  const colors = useColors()
  const onCount = Object.values(cues.value).filter(Boolean).length
  const Chevron = open ? ChevronUp : ChevronDown
  return (
    <>
      <SectionLabel label="Sound" />
      <Card style={styles.card}>
        <SwitchRow label="Chime on each step" value={chime.value} onChange={chime.onChange} />
        <Divider />
        <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.row}>
          <Strong style={styles.fill}>Cue options</Strong>
          <Caption>{onCount > 0 ? `${onCount} on` : 'All off'}</Caption>
          <Chevron aria-hidden size={20} color={colors.accentLine} />
        </Touchable>
        {open &&
          CUE_OPTIONS.map(({ key, ...wording }) => (
            <SwitchRow
              key={key}
              {...wording}
              value={cues.value[key]}
              onChange={on => cues.onChange({ ...cues.value, [key]: on })}
            />
          ))}
      </Card>
    </>
  )
}

const styles = StyleSheet.create({
  card: { gap: space[8], paddingVertical: space[8] },
  row: { flexDirection: 'row', alignItems: 'center', gap: space[8] },
  fill: { flex: 1 },
})
