import { spawn } from 'node:child_process';

import { expect } from '@playwright/test';

import { findExecutable } from '../../../config/findExecutable';
import { startErrorLog, takeErrorLog } from './pageErrorLog';

const DRIVER_PORT = 4182;
const KEY_CODES = {
  Control: '\uE009',
  Enter: '\uE006',
  Escape: '\uE00C',
  Tab: '\uE004',
};

async function sendRequest(path, body?, method = body ? 'POST' : 'GET') {
  const response = await fetch(`http://127.0.0.1:${DRIVER_PORT}${path}`, {
    method,
    body: body && JSON.stringify(body),
  });
  const { value } = await response.json();
  if (!response.ok) {
    throw new Error(`WebDriver path ${path}: ${value.error} ${value.message}`);
  }
  return value;
}

/** Drives WebKitGTK's MiniBrowser, which has no `navigator.storage`, by WebDriver. */
export async function launchWebKit({ baseUrl, homeDirectory }) {
  const driverProcess = spawn(
    findExecutable('WEBKIT_DRIVER_PATH', ['WebKitWebDriver']),
    ['--host=127.0.0.1', `--port=${DRIVER_PORT}`],
    { env: { ...process.env, HOME: homeDirectory }, stdio: 'ignore' },
  );
  process.once('exit', () => driverProcess.kill());
  await expect(() => sendRequest('/status')).toPass();

  const { host, hostname } = new URL(baseUrl);
  const { sessionId } = await sendRequest('/session', {
    capabilities: {
      alwaysMatch: {
        // The test server takes every request, and forwards none.
        proxy: {
          proxyType: 'manual',
          httpProxy: host,
          sslProxy: host,
          noProxy: [hostname],
        },
        'webkitgtk:browserOptions': {
          args: [
            '--automation',
            '--geometry=1200x860',
            '--javascript-can-open-windows-automatically=true',
          ],
        },
      },
    },
  });
  const sendCommand = (path, ...args) =>
    sendRequest(`/session/${sessionId}${path}`, ...args);
  const performActions = (type, actions) =>
    sendCommand('/actions', { actions: [{ type, id: type, actions }] });
  const runScript = (script, ...args) =>
    sendCommand('/execute/sync', {
      script: `return (${script})(...arguments)`,
      args,
    });
  const handles = [await sendCommand('/window')];
  const selectTab = index => sendCommand('/window', { handle: handles[index] });

  return {
    async openUrl(url) {
      await sendCommand('/url', { url });
      await runScript(startErrorLog);
    },
    runScript,
    dragMouse(points) {
      const moves = points.map(point => ({ type: 'pointerMove', ...point }));
      return performActions('pointer', [
        ...moves.toSpliced(1, 0, { type: 'pointerDown', button: 0 }),
        { type: 'pointerUp', button: 0 },
      ]);
    },
    pressKeys(...keys) {
      const values = keys.map(key => KEY_CODES[key] ?? key);
      return performActions('key', [
        ...values.map(value => ({ type: 'keyDown', value })),
        ...values.toReversed().map(value => ({ type: 'keyUp', value })),
      ]);
    },
    async uploadFile(text) {
      const selector = { using: 'css selector', value: 'input[type=file]' };
      const [id] = Object.values(await sendCommand('/element', selector));
      await sendCommand(`/element/${id}/value`, { text });
    },
    async openTab(url) {
      await runScript(tabUrl => void open(tabUrl, '_blank'), url);
      await expect(async () => {
        const allHandles = await sendCommand('/window/handles');
        expect(allHandles).toHaveLength(handles.length + 1);
        handles.push(allHandles.find(handle => !handles.includes(handle)));
      }).toPass();
      await selectTab(handles.length - 1);
      await expect(() => runScript(startErrorLog)).toPass();
    },
    selectTab,
    takeErrors: () => runScript(takeErrorLog),
    takeScreenshot: async () =>
      Buffer.from(await sendCommand('/screenshot'), 'base64'),
    closeBrowser: () =>
      sendCommand('', undefined, 'DELETE').finally(() => driverProcess.kill()),
  };
}
