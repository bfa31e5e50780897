export const TaskDetailScreen = () => null
