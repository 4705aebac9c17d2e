import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { createLaunchOptions } from './config/createLaunchOptions';

const DEV_BUILD_PORT = 4180;
const PRODUCTION_BUILD_PORT = 4181;
/** URL of a running server. When set, Playwright starts no server. */
const externalUrl = process.env.E2E_BASE_URL;

const desktop = { viewport: { width: 1280, height: 800 } };
const phone = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
};
const productionTests = '**/production/*.spec.ts';
/** `native` and `browsers` have configurations of their own. */
const otherTests = [productionTests, /e2e.(native|browsers)./];

const getServerUrl = (port: number) =>
  externalUrl ?? `http://127.0.0.1:${port}`;
const createStaticServer = (directory: string, port: number) => ({
  command: `sirv ${directory} --host 127.0.0.1 --port ${port} --etag --quiet`,
  url: getServerUrl(port),
});

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  retries: 0,
  workers: Math.max(2, Math.floor(availableParallelism() * 0.75)),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: getServerUrl(DEV_BUILD_PORT),
    actionTimeout: 30_000,
    locale: 'en-US',
    screenshot: 'only-on-failure',
    launchOptions: createLaunchOptions(),
  },
  // A test runs at desktop size unless it is tagged @phone (phone only) or
  // @responsive (both sizes).
  projects: [
    {
      name: 'desktop',
      use: desktop,
      testIgnore: otherTests,
      grepInvert: /@phone/,
    },
    {
      name: 'phone',
      use: phone,
      testIgnore: otherTests,
      grep: /@phone|@responsive/,
    },
    {
      name: 'production',
      use: { ...desktop, baseURL: getServerUrl(PRODUCTION_BUILD_PORT) },
      testMatch: productionTests,
    },
    { name: 'native', testMatch: '**/e2e/native/*.emulator.spec.ts' },
  ],
  webServer: externalUrl
    ? []
    : [
        createStaticServer('dist/dev', DEV_BUILD_PORT),
        createStaticServer('dist/web', PRODUCTION_BUILD_PORT),
      ],
});
