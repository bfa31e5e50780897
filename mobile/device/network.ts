import NetInfo from '@react-native-community/netinfo'

export const watchNetwork = (onChange: (isOnline: boolean) => void) => {
  // By default NetInfo probes a Google address. The app contacts nothing but its own backend.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  // Null means not yet known.
  NetInfo.addEventListener(state => onChange(state.isConnected !== false))
}
