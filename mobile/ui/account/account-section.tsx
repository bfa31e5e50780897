export const AccountSection = () => null
