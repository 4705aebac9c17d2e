import { createSerialQueue } from './createSerialQueue';

function createDeferredTask() {
  const task = {};
  task.promise = new Promise((resolve, reject) =>
    Object.assign(task, { resolve, reject }),
  );
  task.runTask = jest.fn(() => task.promise);
  return task;
}

const flushPromises = () => new Promise(resolve => setTimeout(resolve));

describe('createSerialQueue', () => {
  it('starts a task only after all earlier ones', async () => {
    const [first, second, third] = [1, 2, 3].map(createDeferredTask);
    const enqueueTask = createSerialQueue(first.promise);
    void enqueueTask(second.runTask);
    await flushPromises();
    expect(second.runTask).not.toHaveBeenCalled();

    first.resolve();
    await flushPromises();
    const result = enqueueTask(third.runTask);
    await flushPromises();
    expect(second.runTask).toHaveBeenCalledTimes(1);
    expect(third.runTask).not.toHaveBeenCalled();

    second.resolve();
    third.resolve('third');
    await expect(result).resolves.toBe('third');
  });

  it('starts a task synchronously when none is pending', async () => {
    const task = createDeferredTask();
    const enqueueTask = createSerialQueue(Promise.resolve());
    await flushPromises();
    void enqueueTask(task.runTask);
    expect(task.runTask).toHaveBeenCalledTimes(1);
  });

  it('rejects every task after a failure, without starting it', async () => {
    const task = createDeferredTask();
    const enqueueTask = createSerialQueue(Promise.reject(new Error('failed')));
    await flushPromises();
    await expect(enqueueTask(task.runTask)).rejects.toThrow('failed');
    expect(task.runTask).not.toHaveBeenCalled();
  });
});
