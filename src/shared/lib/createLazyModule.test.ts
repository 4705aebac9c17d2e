import { renderHook, waitFor } from '@testing-library/react-native';

import { createLazyModule } from './createLazyModule';

const MODULE = { name: 'module' };

it('imports once for a preload and every later mount', async () => {
  const importModule = jest.fn().mockResolvedValue(MODULE);
  const { loadModule, useModule } = createLazyModule(importModule);
  await loadModule();

  const { result } = renderHook(useModule);

  await waitFor(() => expect(result.current).toBe(MODULE));
  expect(importModule).toHaveBeenCalledTimes(1);
});

it('imports again after a failure', async () => {
  const { loadModule } = createLazyModule(
    jest
      .fn()
      .mockRejectedValueOnce(new Error('offline'))
      .mockResolvedValue(MODULE),
  );

  await expect(loadModule()).rejects.toThrow('offline');
  await expect(loadModule()).resolves.toBe(MODULE);
});
