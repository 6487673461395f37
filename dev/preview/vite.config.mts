import { transformAsync } from '@babel/core'
import react from '@vitejs/plugin-react'
import { defineConfig, type Plugin } from 'vite'

const EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx', '.json']

/** Libraries ship their browser code as `.web.*` files. The app has none. */
const extensions = [...EXTENSIONS.map((extension) => `.web${extension}`), ...EXTENSIONS]

const WORKLET_SOURCES =
  /(apps\/mobile\/src|react-native-(reanimated|worklets|gesture-handler|keyboard-controller))\/.*\.[jt]sx?$/

const workletsPlugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: WORKLET_SOURCES },
    async handler(source: string, filename: string) {
      const result = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        retainLines: true,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: ['react-native-worklets/plugin'],
      })
      return { code: result?.code ?? source, map: null }
    },
  },
} satisfies Plugin

export default defineConfig(({ mode }) => ({
  plugins: [workletsPlugin, react()],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { plugins: [workletsPlugin], resolve: { extensions } } },
  build: { chunkSizeWarningLimit: 4_000, rolldownOptions: { input: ['index.html', 'phone.html'] } },
}))
