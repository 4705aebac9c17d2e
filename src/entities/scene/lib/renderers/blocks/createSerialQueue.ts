/**
 * Returns a function that starts each task once `firstTask` and all earlier tasks
 * have resolved: synchronously, if they already have. A rejection rejects all later tasks.
 */
export function createSerialQueue(firstTask: Promise<unknown>) {
  let pendingTask: Promise<unknown> | undefined;

  const trackTask = <Result>(task: Promise<Result>) => {
    pendingTask = task;
    task.then(
      () => pendingTask === task && (pendingTask = undefined),
      () => undefined,
    );
    return task;
  };
  void trackTask(firstTask);

  return <Result>(runTask: () => Promise<Result>): Promise<Result> =>
    trackTask(pendingTask ? pendingTask.then(runTask) : runTask());
}
