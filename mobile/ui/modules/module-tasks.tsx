import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { formatDuration } from '@/domain/duration'
import { taskTotalSec } from '@/domain/playback/totals'
import type { Routine } from '@/domain/task'
import { GUTTER, space } from '@/mobile/theme/tokens'

import { Divider } from '../ds/surfaces/card'
import { RowCard } from '../ds/surfaces/row-card'
import { Body } from '../ds/typography/text'
import { taskCaption } from '../library/captions'
import { StepRail } from '../task/step-rail'

/** A module's tasks with their totals and notes. Tapping one shows its steps. */
export const ModuleTasks = ({ tasks }: { tasks: Routine[] }) =>
  tasks.map(task => <ModuleTask key={task.title} task={task} />)

const ModuleTask = ({ task }: { task: Routine }) => {
  const [open, setOpen] = useState(false)
  return (
    <View style={styles.task}>
      <RowCard
        title={task.title}
        caption={taskCaption({ ...task, stepCount: task.steps.length })}
        value={formatDuration(taskTotalSec(task))}
        icon={open ? ChevronDown : ChevronRight}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.row}
      />
      <View style={styles.details}>
        <Body>{task.notes}</Body>
        {open && <StepRail steps={task.steps} />}
        <Divider />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  task: { paddingHorizontal: GUTTER },
  row: { marginHorizontal: -space[16] },
  details: { gap: space[16] },
})
