import path from 'node:path';

import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

import { createWorkletsPlugin } from './config/workletsPlugin.mjs';

const rootDirectory = import.meta.dirname;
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

export default defineConfig(({ mode }) => ({
  base: './',
  envDir: rootDirectory,
  envPrefix: 'INKSPRIG_',
  publicDir: path.join(rootDirectory, 'public'),
  plugins: [createWorkletsPlugin(), react()],
  define: {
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
    outDir: path.join(rootDirectory, 'dist/web'),
    emptyOutDir: true,
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes },
  },
}));
