export const ImportModulesScreen = () => null
