export const VoicesScreen = () => null
