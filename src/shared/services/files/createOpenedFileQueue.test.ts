import { Linking } from 'react-native';

import { createOpenedFileQueue } from './createOpenedFileQueue';

it('reports each opened file once, also across a new subscription', async () => {
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValue('file:///Inbox/%E6%97%85%20%231.xmind');
  const queue = createOpenedFileQueue();
  const listener = jest.fn();
  const unsubscribe = queue.subscribe(listener);
  await Promise.resolve();
  const [, emitEvent] = jest.mocked(Linking.addEventListener).mock.lastCall;
  emitEvent({ url: 'app.inksprig://sign-in' });
  unsubscribe();
  emitEvent({ url: 'content://downloads/12#Plan%20B.md' });
  expect(listener).toHaveBeenCalledTimes(1);

  queue.subscribe(listener);
  await Promise.resolve();
  expect(listener.mock.calls).toEqual([
    [{ uri: 'file:///Inbox/%E6%97%85%20%231.xmind', name: '旅 #1.xmind' }],
    [{ uri: 'content://downloads/12', name: 'Plan B.md' }],
  ]);
});
