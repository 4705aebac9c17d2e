import { test as base, expect } from '@playwright/test';
import createCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';

import { createAppDriver } from './createAppDriver';
import { createDevice } from './createDevice';

/** Fails a test in which the app logs an error or mounts two modals. */
export const test = base.extend({
  platform: ['ios', { option: true, scope: 'worker' }],
  engines: [
    async ({ platform: _platform }, runTests) => {
      const { loadYoga } = await import('yoga-layout/load');
      await runTests({
        canvasKit: await createCanvasKit(),
        yoga: await loadYoga(),
      });
    },
    { scope: 'worker' },
  ],
  async device({ platform, engines }, runTest) {
    const device = createDevice(platform, engines);
    await runTest(device);
    device.appProcess?.terminateProcess();
    expect(device.errors).toEqual([]);
  },
  app: ({ device }, runTest) => runTest(createAppDriver(device)),
});

export { expect };
