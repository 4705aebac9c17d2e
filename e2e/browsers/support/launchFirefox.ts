import { launch } from 'puppeteer-core';

import { findExecutable } from '../../../config/findExecutable';

/** Drives the system's Firefox. Headless, it would drop custom clipboard types. */
export async function launchFirefox({ baseUrl, homeDirectory }) {
  const { hostname, port } = new URL(baseUrl);
  const browser = await launch({
    browser: 'firefox',
    executablePath: findExecutable('FIREFOX_PATH', ['firefox-esr', 'firefox']),
    headless: false,
    defaultViewport: { width: 1200, height: 760 },
    env: { ...process.env, HOME: homeDirectory },
    extraPrefsFirefox: {
      'app.normandy.enabled': false,
      'browser.download.alwaysOpenPanel': false,
      'browser.download.dir': homeDirectory,
      'browser.download.folderList': 2,
      'dom.push.connection.enabled': false,
      'network.captive-portal-service.enabled': false,
      'network.connectivity-service.enabled': false,
      'network.dns.disabled': true,
      // The test server takes every request, and forwards none.
      'network.proxy.type': 1,
      'network.proxy.failover_direct': false,
      'network.proxy.http': hostname,
      'network.proxy.http_port': Number(port),
      'network.proxy.ssl': hostname,
      'network.proxy.ssl_port': Number(port),
    },
  });
  const pages = await browser.pages();
  let [page] = pages;
  const errorMessages = [];
  const listenForErrors = () =>
    page
      .on('pageerror', error => errorMessages.push(String(error)))
      .on('console', message => {
        if (message.type() === 'error') {
          errorMessages.push(message.text());
        }
      });
  listenForErrors();

  return {
    openUrl: url => page.goto(url),
    runScript: (script, ...args) => page.evaluate(script, ...args),
    async dragMouse([start, ...points]) {
      await page.mouse.move(start.x, start.y);
      await page.mouse.down();
      for (const { x, y } of points) {
        await page.mouse.move(x, y);
      }
      await page.mouse.up();
    },
    /** Presses `keys` together. */
    async pressKeys(...keys) {
      for (const key of keys) {
        await page.keyboard.down(key);
      }
      for (const key of keys.toReversed()) {
        await page.keyboard.up(key);
      }
    },
    uploadFile: async filePath =>
      (await page.$('input[type=file]')).uploadFile(filePath),
    async openTab(url) {
      page = await browser.newPage();
      pages.push(page);
      listenForErrors();
      await page.goto(url);
    },
    selectTab: index => (page = pages[index]).bringToFront(),
    takeErrors: async () => errorMessages.splice(0),
    takeScreenshot: async () => Buffer.from(await page.screenshot()),
    closeBrowser: () => browser.close(),
  };
}
