export const PlayerScreen = () => null
