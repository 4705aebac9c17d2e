import { createInterface } from 'node:readline';

import {
  isFirebaseCliInstalled,
  MISSING_CLI_MESSAGE,
  startFirebaseCli,
} from './startFirebaseCli';
import { isStopping, startProcess, stopProcesses } from './startProcess';

const EMULATOR_DATA_DIRECTORY = '.firebase/emulator-data';
const READY_MESSAGE = 'All emulators ready';

function reportSyncUnavailable(cause: string): void {
  console.warn(`${cause}: drawing works, sync and sign-in do not.`);
}

/** Resolves to `false` if the CLI exits before the emulators are ready. */
async function startEmulators(): Promise<boolean> {
  const { stdout, exitCode } = await startFirebaseCli(
    [
      'emulators:start',
      `--import=${EMULATOR_DATA_DIRECTORY}`,
      '--export-on-exit',
    ],
    ['ignore', 'pipe', 'inherit'],
  );
  const readiness = new Promise<boolean>(resolve => {
    if (stdout) {
      createInterface(stdout).on('line', line => {
        console.log(line);
        if (line.includes(READY_MESSAGE)) {
          resolve(true);
        }
      });
    }
  });
  return Promise.race([readiness, exitCode.then(() => false)]);
}

async function startDevelopment(): Promise<void> {
  if (!isFirebaseCliInstalled()) {
    reportSyncUnavailable(MISSING_CLI_MESSAGE);
  } else if (!(await startEmulators()) && !isStopping()) {
    reportSyncUnavailable('The emulators did not start');
  }
  if (isStopping()) {
    return;
  }
  const vite = startProcess('vite', ['serve', 'dev']);
  const exitCode = await vite.exitCode;
  process.exitCode = isStopping() ? 0 : exitCode;
}

void startDevelopment().finally(stopProcesses);
