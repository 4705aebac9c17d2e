const FRAME_INTERVAL_MS = 16;

/** The tasks and timers of one thread. After `stopLoop`, no callback runs. */
export function createEventLoop(reportError) {
  const timers = new Map();
  let nextTimerId = 1;
  let isRunning = true;
  let heldTasks = null;

  const invokeTask = (callback, ...args) => {
    try {
      return isRunning && callback(...args);
    } catch (error) {
      reportError(error.stack ?? String(error));
    }
  };
  const runTask = (...task) =>
    heldTasks ? heldTasks.push(task) : invokeTask(...task);
  const clearTimer = timerId => {
    clearTimeout(timers.get(timerId));
    timers.delete(timerId);
  };
  const wrapTimer =
    startTimer =>
    (callback, delay, ...args) => {
      const timerId = nextTimerId++;
      // A timer can be cleared while its task is held.
      const runCallback = () => timers.has(timerId) && callback(...args);
      timers.set(timerId, startTimer(runTask, delay, runCallback).unref());
      return timerId;
    };
  const scheduleTask = callback => setImmediate(runTask, callback);

  const scheduleReactTask = task => {
    scheduleTask(() => {
      task.callback = task.callback?.(false);
      if (typeof task.callback === 'function') {
        scheduleReactTask(task);
      }
    });
    return task;
  };

  return {
    scheduleTask,
    globals: {
      setTimeout: wrapTimer(setTimeout),
      setInterval: wrapTimer(setInterval),
      requestAnimationFrame: callback =>
        wrapTimer(setTimeout)(
          () => callback(performance.now()),
          FRAME_INTERVAL_MS,
        ),
      clearTimeout: clearTimer,
      clearInterval: clearTimer,
      cancelAnimationFrame: clearTimer,
      nativePerformanceNow: () => performance.now(),
      nativeRuntimeScheduler: {
        unstable_ImmediatePriority: 1,
        unstable_UserBlockingPriority: 2,
        unstable_NormalPriority: 3,
        unstable_LowPriority: 4,
        unstable_IdlePriority: 5,
        unstable_scheduleCallback: (_priority, callback) =>
          scheduleReactTask({ callback }),
        unstable_cancelCallback: task => (task.callback = null),
        unstable_getCurrentPriorityLevel: () => 3,
        unstable_shouldYield: () => false,
        unstable_requestPaint: () => {},
        unstable_now: () => performance.now(),
      },
    },
    /** Queues every task, as a long one does, until the returned function is called. */
    blockThread() {
      heldTasks = [];
      return async () => {
        // Microtasks run after each task, and the tasks that arrive meanwhile wait.
        for (const task of heldTasks) {
          invokeTask(...task);
          await new Promise(resolve => process.nextTick(resolve));
        }
        heldTasks = null;
      };
    },
    stopLoop() {
      isRunning = false;
      timers.forEach(timer => clearTimeout(timer));
    },
  };
}
