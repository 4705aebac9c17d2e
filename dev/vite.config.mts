import { defineConfig, mergeConfig } from 'vite';

import { createViteConfig } from '../config/createViteConfig.mjs';

export default defineConfig(environment =>
  mergeConfig(createViteConfig(environment), {
    build: { outDir: '../dist/dev' },
  }),
);
