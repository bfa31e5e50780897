export const TaskEditorScreen = () => null
