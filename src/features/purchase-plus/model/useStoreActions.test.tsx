import { act, renderHook } from '@testing-library/react-native';

import { useStoreActions } from './useStoreActions';

const mockBilling = { openManageSubscription: jest.fn() };
jest.mock('@shared/lib/store/hooks', () => ({
  useAppSelector: jest.fn(),
  useServices: () => ({ billing: mockBilling }),
}));
jest.mock('react-i18next', () => ({ useTranslation: () => ({}) }));

it('opens subscription management once while the store is slow', async () => {
  let resolveResponse;
  mockBilling.openManageSubscription.mockReturnValue(
    new Promise(resolve => (resolveResponse = resolve)),
  );
  const { result } = renderHook(useStoreActions);

  act(() => result.current.manageSubscription());
  act(() => result.current.manageSubscription());
  expect(result.current.pendingMethod).toBe('openManageSubscription');
  expect(mockBilling.openManageSubscription).toHaveBeenCalledTimes(1);

  await act(async () => resolveResponse());
  expect(result.current.pendingMethod).toBeNull();
});
