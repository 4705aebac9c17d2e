import type { TabCoordinator } from './types';

/** Named first-in, first-out locks within one JavaScript runtime. */
export function createLockManager(): Pick<
  TabCoordinator,
  'runExclusive' | 'isLockHeld'
> {
  const lastTasks = new Map<string, Promise<unknown>>();
  return {
    isLockHeld: lockName => Promise.resolve(lastTasks.has(lockName)),
    runExclusive(lockName, task) {
      const result = (lastTasks.get(lockName) ?? Promise.resolve()).then(
        task,
        task,
      );
      lastTasks.set(lockName, result);
      return result.finally(() => {
        if (lastTasks.get(lockName) === result) {
          lastTasks.delete(lockName);
        }
      });
    },
  };
}
