import type { Folder } from './folder'
import { MAX_FOLDER_LEVELS } from './limits'
import { byOrder } from './order'

export type FolderOutline = Pick<Folder, 'id' | 'parentId' | 'name' | 'sortIndex'>

/** `parentId` is where the folder shows, which after a sync can differ from what is stored. */
export type FolderNode = FolderOutline & { level: number; children: FolderNode[] }

export type FolderTree = { roots: FolderNode[]; byId: ReadonlyMap<string, FolderNode> }

const cutCycles = (byId: Map<string, FolderNode>) => {
  const seen = new Set<FolderNode>()
  for (const start of byId.values()) {
    const trail: FolderNode[] = []
    let node: FolderNode | undefined = start
    for (; node && !seen.has(node); node = node.parentId === null ? undefined : byId.get(node.parentId)) {
      seen.add(node)
      trail.push(node)
    }
    if (node && trail.includes(node)) {
      trail.slice(trail.indexOf(node)).reduce((least, next) => (next.id < least.id ? next : least)).parentId = null
    }
  }
}

/**
 * Edits from two devices can leave an orphan, a cycle or a ninth level. The orphan, the cycle's smallest id and the
 * ninth-level folder show at the root, so every device shows the same tree without writing anything.
 */
export const buildFolderTree = (folders: FolderOutline[]): FolderTree => {
  const nodes = folders.map((folder): FolderNode => ({ ...folder, level: 1, children: [] })).sort(byOrder)
  const byId = new Map(nodes.map(node => [node.id, node]))
  cutCycles(byId)

  const roots: FolderNode[] = []
  for (const node of nodes) {
    const parent = node.parentId === null ? undefined : byId.get(node.parentId)
    if (parent) parent.children.push(node)
    else roots.push(node)
  }
  const descend = (node: FolderNode) => {
    if (node.level === MAX_FOLDER_LEVELS) roots.push(...node.children.splice(0))
    for (const child of node.children) {
      child.level = node.level + 1
      descend(child)
    }
  }
  for (const root of roots) {
    root.parentId = null
    descend(root)
  }
  return { roots: roots.sort(byOrder), byId }
}

export const childrenOf = (tree: FolderTree, folderId: string | null) =>
  folderId === null ? tree.roots : (tree.byId.get(folderId)?.children ?? [])

/** From the root down to the folder itself. Empty for the root and for a folder that is gone. */
export const pathTo = (tree: FolderTree, folderId: string | null): { id: string; name: string }[] => {
  const node = folderId === null ? undefined : tree.byId.get(folderId)
  return node ? [...pathTo(tree, node.parentId), { id: node.id, name: node.name }] : []
}

/** The folder and everything below it, parents first. */
export const subtreeOf = (node: FolderNode): FolderNode[] => [node, ...node.children.flatMap(subtreeOf)]

const heightOf = (node: FolderNode): number => 1 + Math.max(0, ...node.children.map(heightOf))

export const TOO_DEEP = `Folders nest at most ${MAX_FOLDER_LEVELS} levels deep`

/** Returns the function that says why `moving` cannot go into a folder (null for the root), or null where it can. */
export const moveObstacles = (tree: FolderTree, moving: FolderNode[]) => {
  const movingIds = new Set(moving.map(node => node.id))
  const height = Math.max(0, ...moving.map(heightOf))
  return (targetId: string | null) => {
    const path = pathTo(tree, targetId)
    if (path.some(({ id }) => movingIds.has(id))) return 'A folder cannot go inside itself'
    return path.length + height > MAX_FOLDER_LEVELS ? TOO_DEEP : null
  }
}
