import { defineConfig } from '@playwright/test';

import { createProductionConfig } from '../support/createProductionConfig';

// The compositor test compares the phone with the production web build.
export default defineConfig(createProductionConfig(), {
  testDir: '.',
  workers: '100%',
  // The main configuration runs these, since it has the emulators.
  testIgnore: '*.emulator.spec.ts',
  // A test runs on both platforms unless it is tagged @ios or @android.
  projects: [
    { name: 'ios', use: { platform: 'ios' }, grepInvert: /@android/ },
    { name: 'android', use: { platform: 'android' }, grepInvert: /@ios/ },
  ],
});
