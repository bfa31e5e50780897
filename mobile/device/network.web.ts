// In Chromium NetInfo listens only to `navigator.connection`, which does not announce every loss of the network.
export const watchNetwork = (onChange: (isOnline: boolean) => void) => {
  const report = () => onChange(navigator.onLine)
  window.addEventListener('online', report)
  window.addEventListener('offline', report)
  report()
}
