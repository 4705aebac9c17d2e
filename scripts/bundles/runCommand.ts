import { execFile } from 'node:child_process';

/** Rejects with the command's output when it exits with a non-zero code. */
export function runCommand(command: string, args: string[]): Promise<void> {
  return new Promise((resolve, reject) => {
    execFile(command, args, { maxBuffer: Infinity }, (error, stdout) =>
      error ? reject(new Error(`${error.message}\n${stdout}`)) : resolve(),
    );
  });
}

export function runReactNativeCli(args: string[]): Promise<void> {
  return runCommand('node_modules/.bin/react-native', args);
}
