export const PaywallScreen = () => null
