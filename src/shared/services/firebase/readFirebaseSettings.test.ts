import { readEnvironment } from '@shared/config/environment/readEnvironment';

import { readFirebaseSettings } from './readFirebaseSettings';

jest.mock('@shared/config/environment/readEnvironment', () => ({
  readEnvironment: jest.fn(),
}));

const environment = {
  INKSPRIG_FIREBASE_API_KEY: 'key',
  INKSPRIG_FIREBASE_APP_ID: 'app',
  INKSPRIG_FIREBASE_PROJECT_ID: 'project',
};

it('returns options and no emulator addresses', () => {
  readEnvironment.mockReturnValue(environment);

  expect(readFirebaseSettings()).toEqual({
    options: { apiKey: 'key', appId: 'app', projectId: 'project' },
  });
});

it.each(Object.keys(environment))('returns null when %s is empty', name => {
  readEnvironment.mockReturnValue({ ...environment, [name]: '' });

  expect(readFirebaseSettings()).toBeNull();
});
