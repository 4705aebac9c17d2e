import type { LaunchOptions } from '@playwright/test';

import { findChromium } from './findChromium';

/** Launches the system's Chromium, which can then reach only 127.0.0.1. */
export function createLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
  };
}
