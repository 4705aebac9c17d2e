import { DAY_MS, TRIAL_DAYS } from '@abstract/entitlement/constants';

import { scriptStore } from './support/scriptStore';
import { openTripMap, seedDevice } from './support/seedDevice';
import { expect, test } from './support/test';
import { createViewTree, ROOT_TAG } from './views/createViewTree';

test('the trial reminder waits for the Style sheet after a return from the background', async ({
  device,
  app,
}) => {
  const reminderTitle = 'Your free trial ends in 2 days';
  const reopenApp = async duration => {
    device.setAppState('background');
    await app.waitUntilIdle();
    device.clockOffset += duration;
    device.setAppState('active');
    await app.waitUntilIdle();
  };
  scriptStore(device);
  await openTripMap(device, app);
  await app.tapButton('Export');
  await app.tapElement('radio', /^4×/);
  await app.tapButton('Start free trial');
  await app.expectNames('dialog', ['Export']);
  device.clockOffset = (TRIAL_DAYS - 2) * DAY_MS;
  device.launchApp();
  await app.expectNames('dialog', [reminderTitle]);

  await reopenApp(61_000);
  await app.expectNames('dialog', [reminderTitle]);
  await app.tapButton('OK');
  await app.tapButton('Style');
  await reopenApp(61_000);
  await app.expectNames('dialog', ['Style']);

  await app.tapButton('Close');
  await app.expectNames('dialog', [reminderTitle]);
  await app.tapButton('OK');
  await app.tapButton('Add');
  await app.waitForKeyboard();
});

test('a dialog keeps its buttons above the keyboard on a small phone', async ({
  device,
  app,
}) => {
  Object.assign(device.windowSize, { width: 320, height: 568 });
  await seedDevice(device, ['Trip']);
  device.launchApp();
  await app.tapButton('Actions for Trip');
  await app.tapElement('menuitem', 'Rename');
  await app.typeText(' 2');
  const keyboard = await app.waitForKeyboard();
  expect(keyboard.height).toBeGreaterThan(0);

  await app.tapButton('Save');

  await app.findView('button', 'Trip 2');
});

test('the Back key closes a sheet before it leaves the map @android', async ({
  device,
  app,
}) => {
  await openTripMap(device, app);
  await app.tapButton('Export');
  await app.expectNames('dialog', ['Export']);

  device.emitEvent('hardwareBackPress');

  await app.expectNames('dialog', []);
  expect(app.getRouteName()).toBe('Editor');
});

test('the view tree reports two modals that are mounted at once @ios', ({
  device,
}) => {
  const { uiManager } = createViewTree(device, globalThis, {
    scheduleTask() {},
  });

  uiManager.completeRoot(ROOT_TAG, [
    uiManager.createNode(2, 'RCTModalHostView', ROOT_TAG, {}),
    uiManager.createNode(4, 'RCTView', ROOT_TAG, { role: 'dialog' }),
  ]);

  expect(device.errors.splice(0)).toEqual([
    'modalCount is 2; iOS presents only one',
  ]);
});
