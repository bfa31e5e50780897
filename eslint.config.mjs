import js from '@eslint/js'
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript'
import { importX } from 'eslint-plugin-import-x'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig } from 'eslint/config'
import tseslint from 'typescript-eslint'

const TESTS = ['**/*.test.{ts,tsx}']

/** What each folder may import besides itself. */
const LAYERS = {
  domain: [],
  server: ['domain'],
  'mobile/db': ['domain', 'drizzle'],
  'mobile/device': ['domain', 'assets'],
  'mobile/theme': ['domain', 'mobile/device'],
  'mobile/player': ['domain', 'mobile/device'],
  'mobile/sync': ['domain', 'mobile/db'],
  'mobile/api': ['domain', 'assets', 'mobile/db', 'mobile/sync'],
  'mobile/ui': ['domain', 'assets', 'mobile/api', 'mobile/player', 'mobile/device', 'mobile/theme'],
}

const BARRELS = [
  { name: 'lucide-react-native', allowTypeImports: true, message: 'Import lucide-react-native/icons/<name>.' },
  { name: 'date-fns', message: 'Import date-fns/<function>.' },
]
const forbid = (message, ...group) => ({
  'no-restricted-imports': ['error', { paths: BARRELS, patterns: [{ group, message }] }],
})
const REACT = ['react', 'react/*', 'react-*', '@react-*/*', '@tanstack/*']
const EXPO = ['expo', 'expo-*', '@expo/*']

export default defineConfig(
  { ignores: ['dist', 'dist-*', '.expo', '**/drizzle', 'ios', 'android', 'test-results'] },
  js.configs.recommended,
  {
    files: ['**/*.cjs'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.strictTypeChecked, importX.flatConfigs.typescript],
    languageOptions: { parserOptions: { projectService: true } },
    settings: { 'import-x/resolver-next': [createTypeScriptImportResolver()], 'import-x/ignore': ['node_modules'] },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-imports': ['error', { paths: BARRELS }],
      'no-restricted-syntax': ['error', { selector: 'ExportAllDeclaration', message: 'Name what you export.' }],
    },
  },
  { files: ['mobile/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['{domain,mobile,server}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: Object.entries(LAYERS).map(([layer, allowed]) => ({
            target: layer,
            from: '.',
            except: [layer, ...allowed, 'node_modules'],
            message: `${layer} may import only: ${allowed.join(', ') || 'itself'}.`,
          })),
        },
      ],
    },
  },
  {
    files: ['domain/**/*.ts'],
    ignores: TESTS,
    rules: forbid('The domain runs anywhere.', ...REACT, ...EXPO, 'node:*'),
  },
  {
    files: ['{server,mobile/db,mobile/sync,mobile/api,mobile/player}/**/*.ts'],
    ignores: TESTS,
    rules: forbid('This layer runs without React or Expo.', ...REACT, ...EXPO, '!drizzle-orm/*'),
  }
)
