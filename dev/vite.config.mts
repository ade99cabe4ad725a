import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// React Native libraries ship their browser code in `.web.*` files, and some
// ship JSX in `.js` files.
const extensions = ['.web', ''].flatMap(platform =>
  ['.mjs', '.js', '.ts', '.tsx', '.json'].map(suffix => platform + suffix),
);
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  // One cache for each mode, so that the tests can run beside `npm run dev`.
  cacheDir: `../node_modules/.vite/${mode}`,
  plugins: [react()],
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: {
    extensions,
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      {
        find: /^@(domain|data|ui)\//,
        replacement: `${import.meta.dirname}/../src/$1/`,
      },
    ],
  },
  optimizeDeps: {
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: { moduleTypes, resolve: { extensions } },
  },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 2000,
    rolldownOptions: { moduleTypes },
  },
}));
