import type { StdioOptions } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { bundleFunctions } from '../../config/bundleFunctions';
import { emulators } from '../../firebase.dev.json';
import { DEVELOPMENT_PROJECT_ID } from '../functions/src/constants';
import { startProcess } from './startProcess';

const CONFIG_DIRECTORY = path.resolve('.firebase/config');

export const MISSING_CLI_MESSAGE =
  'The Firebase CLI is not on PATH (npm install --global firebase-tools@14)';

export function isFirebaseCliInstalled(): boolean {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .some(directory => existsSync(path.join(directory, 'firebase')));
}

/** The CLI requests a message of the day unless it has a recent one. */
async function writeCliConfiguration(): Promise<void> {
  const storeDirectory = path.join(CONFIG_DIRECTORY, 'configstore');
  await mkdir(storeDirectory, { recursive: true });
  await writeFile(
    path.join(storeDirectory, 'firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
}

/** Builds the dev functions and runs an `emulators:*` command on them. */
export async function startFirebaseCli(
  commandArguments: string[],
  stdio: StdioOptions,
) {
  await Promise.all([
    bundleFunctions('dev/functions'),
    writeCliConfiguration(),
  ]);
  return startProcess(
    'firebase',
    [
      ...commandArguments,
      '--config=firebase.dev.json',
      `--project=${DEVELOPMENT_PROJECT_ID}`,
      '--only=auth,firestore,functions',
    ],
    {
      stdio,
      env: {
        ...process.env,
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        // The rest keeps the run local: no stored login, update check, metadata
        // server probe, discovery listener or editor notification.
        XDG_CONFIG_HOME: CONFIG_DIRECTORY,
        NO_UPDATE_NOTIFIER: '1',
        METADATA_SERVER_DETECTION: 'none',
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        VSCODE_WEBHOOK_PORT: String(emulators.functions.port),
      },
    },
  );
}
