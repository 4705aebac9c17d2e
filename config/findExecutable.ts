import fs from 'node:fs';
import path from 'node:path';

/** Returns the value of `variableName`, or the first of `names` on `PATH`. */
export function findExecutable(variableName: string, names: string[]): string {
  const executablePath =
    process.env[variableName] ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap(directory => names.map(name => path.join(directory, name)))
      .find(candidatePath => fs.existsSync(candidatePath));
  if (!executablePath) {
    throw new Error(
      `None of ${names.join(', ')} is on PATH, and ${variableName} is not set`,
    );
  }
  return executablePath;
}
