import { defineConfig } from '@playwright/test';

import { createProductionConfig } from '../support/createProductionConfig';

export default defineConfig(createProductionConfig(), {
  testDir: '.',
  // The browsers share one display, with its focus and its clipboard.
  workers: 1,
  timeout: 240_000,
  projects: [{ name: 'firefox' }, { name: 'webkit' }],
});
