import { defineConfig, mergeConfig } from 'vite';

import { createViteConfig } from './config/createViteConfig.mjs';
import { createPwaPlugin } from './config/pwaPlugin.mjs';

export default defineConfig(environment =>
  mergeConfig(createViteConfig(environment), {
    plugins: [createPwaPlugin()],
    build: { outDir: 'dist/web' },
  }),
);
