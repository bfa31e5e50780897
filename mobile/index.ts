import 'react-native-get-random-values'

import { registerRootComponent } from 'expo'
import { preventAutoHideAsync } from 'expo-splash-screen'

import { App } from './ui/root/app'

void preventAutoHideAsync()
registerRootComponent(App)
