import { spawn, type SpawnOptions } from 'node:child_process';

const stopController = new AbortController();
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, stopProcesses);
}

export function stopProcesses(): void {
  stopController.abort();
}

export function isStopping(): boolean {
  return stopController.signal.aborted;
}

/**
 * Runs `command` in its own process group until `stopProcesses` or Ctrl-C. The
 * group receives exactly one signal: on a second one the Firebase CLI exits
 * and leaves the Firestore emulator running.
 */
export function startProcess(
  command: string,
  commandArguments: string[],
  options: SpawnOptions = {},
) {
  stopController.signal.throwIfAborted();
  const child = spawn(command, commandArguments, {
    detached: true,
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
  });
  const interruptGroup = () => child.pid && process.kill(-child.pid, 'SIGINT');
  stopController.signal.addEventListener('abort', interruptGroup);

  const exitCode = new Promise<number>((resolve, reject) => {
    child.once('error', reject);
    child.once('exit', code => {
      stopController.signal.removeEventListener('abort', interruptGroup);
      resolve(code ?? 1);
    });
  });
  return { stdout: child.stdout, exitCode };
}
