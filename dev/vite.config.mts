import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vite';

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

// `.web.*` selects the libraries' own browser builds. The app has no such file.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: resolvePath('preview'),
  cacheDir: resolvePath('../node_modules/.vite'),
  clearScreen: false,
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: {
    extensions,
    alias: {
      'react-native': 'react-native-web',
      '@': resolvePath('../src'),
      '@dev': resolvePath('.'),
    },
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  server: { host: '127.0.0.1', port: 5173, strictPort: true },
  build: {
    outDir: resolvePath('../build/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { input: resolvePath('preview/app.html'), moduleTypes },
  },
}));
