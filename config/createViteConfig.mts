import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import react from '@vitejs/plugin-react';
import type { ConfigEnv, UserConfig } from 'vite';

import { createWorkletsPlugin } from './workletsPlugin.mjs';

const rootDirectory = path.dirname(import.meta.dirname);
const canvasKitPath = createRequire(import.meta.url).resolve(
  'canvaskit-wasm/bin/canvaskit.wasm',
);
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
// react-native-toast-message ships JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;
const rolldownOptions = {
  moduleTypes,
  // The web uses Skia's drawing API alone, without its React renderer.
  treeshake: {
    moduleSideEffects: [
      { test: /@shopify\/react-native-skia/, sideEffects: false },
    ],
  },
};

/** The configuration that the production and the development entry share. */
export function createViteConfig({ mode }: ConfigEnv): UserConfig {
  return {
    base: './',
    envDir: rootDirectory,
    envPrefix: 'INKSPRIG_',
    publicDir: path.join(rootDirectory, 'public'),
    plugins: [createWorkletsPlugin(), react()],
    define: {
      CANVASKIT_BYTE_COUNT: fs.statSync(canvasKitPath).size,
      global: 'globalThis',
      'process.env': JSON.stringify({ NODE_ENV: mode }),
      __DEV__: JSON.stringify(mode !== 'production'),
    },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions,
      tsconfigPaths: true,
    },
    optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
    server: { host: '127.0.0.1' },
    build: {
      emptyOutDir: true,
      reportCompressedSize: false,
      rolldownOptions,
    },
    worker: { format: 'es', rolldownOptions },
  };
}
