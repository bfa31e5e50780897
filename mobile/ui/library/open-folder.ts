import { StackActions } from '@react-navigation/native'

import type { Path } from './captions'

/** The action that shows the folder at the end of `path`, with its parents beneath it for Back. */
export const openFolder = (path: Path) => {
  const routes = [null, ...path.map(folder => folder.id)].map(id => ({ name: 'Folder', params: { id } }))
  return StackActions.popTo('Tabs', { screen: 'Library', params: { state: { routes } } })
}
