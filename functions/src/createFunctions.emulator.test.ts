import { createTestServer } from './testing/createTestServer';

it('sets the region and maxInstances of every function', () => {
  for (const { __endpoint } of Object.values(createTestServer().functions)) {
    expect(__endpoint).toMatchObject({
      region: ['asia-northeast1'],
      maxInstances: expect.any(Number),
    });
  }
});
