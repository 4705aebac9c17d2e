import fs from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns `CHROMIUM_PATH`, or the first Chromium executable on `PATH`. */
export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap(directory =>
        EXECUTABLE_NAMES.map(name => path.join(directory, name)),
      )
      .find(candidatePath => fs.existsSync(candidatePath));
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is not set`,
    );
  }
  return executablePath;
}
