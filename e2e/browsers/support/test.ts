import fs from 'node:fs/promises';

import { test as base, expect } from '@playwright/test';

import { isExpectedError } from '../../support/test';
import { createPageQueries } from './createPageQueries';
import { launchFirefox } from './launchFirefox';
import { launchWebKit } from './launchWebKit';

const LAUNCHERS = { firefox: launchFirefox, webkit: launchWebKit };

/**
 * Adds `tab`, in the project's browser. Downloads go to `tab.homeDirectory`.
 * An exception or a console error fails the test.
 */
export const test = base.extend({
  async tab({ baseURL }, runTest, testInfo) {
    const homeDirectory = testInfo.outputPath('home');
    await fs.mkdir(homeDirectory, { recursive: true });
    const driver = await LAUNCHERS[testInfo.project.name]({
      baseUrl: baseURL,
      homeDirectory,
    });
    try {
      await runTest({ ...createPageQueries(driver), homeDirectory });
      if (testInfo.status !== 'passed') {
        const path = testInfo.outputPath('failure.png');
        await fs.writeFile(path, await driver.takeScreenshot());
      }
      const errorMessages = await driver.takeErrors();
      expect(errorMessages.filter(text => !isExpectedError(text))).toEqual([]);
    } finally {
      await driver.closeBrowser();
    }
  },
});

export { expect };
