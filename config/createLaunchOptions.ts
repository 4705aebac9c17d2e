import type { LaunchOptions } from '@playwright/test';

import { findExecutable } from './findExecutable';

/** Launches the system's Chromium, which can then reach only 127.0.0.1. */
export function createLaunchOptions(): LaunchOptions {
  return {
    executablePath: findExecutable('CHROMIUM_PATH', [
      'chromium',
      'chromium-browser',
      'google-chrome',
    ]),
    args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
  };
}
