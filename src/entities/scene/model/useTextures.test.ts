import { act, renderHook } from '@testing-library/react-native';

import { useTextures } from './useTextures';

const mockTextures = {
  getSnapshot: () => null,
  subscribe: () => () => {},
  setView: jest.fn(),
};
jest.mock('./createViewTextures', () => ({
  createViewTextures: () => mockTextures,
}));
jest.mock('@shared/lib/store/hooks', () => ({ useDependencies: () => ({}) }));
jest.mock('react-native-reanimated', () => ({
  useAnimatedReaction: (_prepare, react) => react('viewKey', null),
}));
jest.mock('react-native-worklets', () => ({ scheduleOnRN: task => task() }));

afterEach(() => jest.useRealTimers());

it('requests no image before the first frame', () => {
  jest.useFakeTimers();
  const scene = { tree: { root: { subtree: { imageCount: 10 } } } };
  const viewport = { get: () => ({ x: 0, y: 0, zoom: 1 }) };

  renderHook(() => useTextures({ scene, viewport }));
  expect(mockTextures.setView).not.toHaveBeenCalled();

  act(() => jest.runOnlyPendingTimers());
  expect(mockTextures.setView).toHaveBeenCalledWith(scene, viewport.get());
});
