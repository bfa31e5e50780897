export const SessionEditorScreen = () => null
