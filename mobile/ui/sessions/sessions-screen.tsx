export const SessionsScreen = () => null
