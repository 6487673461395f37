import js from '@eslint/js'
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript'
import { importX } from 'eslint-plugin-import-x'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import tseslint from 'typescript-eslint'

const TEST_FILES = [
  '**/*.test.{ts,tsx}',
  '**/testing/**',
  'e2e/**',
  'system-tests/**',
  'playwright.config.ts',
]

// A layer may import only the layers after it.
const MOBILE_LAYERS = ['screens', 'components', 'hooks', 'stores', 'services', 'device'].map(
  (layer) => `apps/mobile/src/${layer}`,
)

const importZones = [
  { target: ['apps', 'packages'], from: 'dev' },
  { target: 'packages', from: 'apps' },
  { target: 'apps/mobile', from: 'apps/desktop' },
  { target: 'apps/desktop', from: 'apps/mobile' },
  { target: MOBILE_LAYERS.slice(0, -1), from: 'apps/mobile/src/device/adapters' },
  ...MOBILE_LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: MOBILE_LAYERS.slice(0, index + 1),
  })),
]

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/build',
    'apps/mobile/ios',
    'apps/mobile/android',
    'apps/mobile/vendor',
  ]),
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [
      tseslint.configs.recommended,
      importX.flatConfigs.typescript,
      reactHooks.configs.flat.recommended,
    ],
    settings: { 'import-x/resolver-next': [createTypeScriptImportResolver()] },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import-x/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['apps/mobile/src/**'],
    rules: { 'no-console': 'error' },
  },
  {
    files: ['apps/mobile/src/{services,stores}/**'],
    rules: { 'no-restricted-imports': ['error', 'react', 'react-native'] },
  },
)
