import { act, renderHook } from '@testing-library/react-native';
import React from 'react';

import { refreshThumbnail } from './refreshThumbnail';
import { useThumbnailUri } from './useThumbnailUri';

const mockDispatch = jest.fn();
jest.mock('@shared/lib/store/hooks', () => ({
  useAppDispatch: () => mockDispatch,
  useAppSelector: () => true,
  useDependencies: () => ({
    fontStore: { subscribe: () => () => {}, hasFailedFonts: () => false },
  }),
}));
jest.mock('@react-navigation/native', () => ({
  useFocusEffect: effect =>
    jest.requireActual('react').useEffect(effect, [effect]),
}));
jest.mock('./refreshThumbnail', () => ({ refreshThumbnail: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

it('queues no state update for a thumbnail that it already has', () => {
  const setState = jest.fn();
  jest.spyOn(React, 'useState').mockReturnValue([null, setState]);
  renderHook(() => useThumbnailUri({ id: 'map', revision: 1 }));
  const [, , , reportThumbnail] = refreshThumbnail.mock.lastCall;

  act(() => ['first', 'first', 'second'].forEach(reportThumbnail));

  expect(setState.mock.calls).toEqual([['first'], ['second']]);
});
