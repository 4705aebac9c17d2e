import {
  isFirebaseCliInstalled,
  MISSING_CLI_MESSAGE,
  startFirebaseCli,
} from './startFirebaseCli';

/** Returns a non-zero exit code if `shellCommand` or an emulator fails. */
async function runWithEmulators(shellCommand: string): Promise<number> {
  if (!isFirebaseCliInstalled()) {
    console.error(`${MISSING_CLI_MESSAGE}; the emulators cannot start.`);
    return 1;
  }
  const { exitCode } = await startFirebaseCli(
    ['emulators:exec', '--log-verbosity=SILENT', shellCommand],
    ['ignore', 'inherit', 'inherit'],
  );
  return exitCode;
}

void runWithEmulators(process.argv.slice(2).join(' ')).then(exitCode => {
  process.exitCode = exitCode;
});
