import type { AppDependencies } from '@shared/lib/store/types';

const IDLE_TIMEOUT_MS = 60_000;

export async function runCompaction(dependencies: AppDependencies) {
  const { compactVersions } = await import('./compactVersions');
  await compactVersions(dependencies);
}

/** Compacts the version logs whenever no map has changed for `IDLE_TIMEOUT_MS`. */
export function scheduleCompaction(dependencies: AppDependencies): void {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  dependencies.mapRepository.mapStore.subscribe(() => {
    clearTimeout(timeout);
    timeout = setTimeout(() => {
      // The next change or launch repeats a compaction that failed.
      runCompaction(dependencies).catch(() => {});
    }, IDLE_TIMEOUT_MS);
  });
}
