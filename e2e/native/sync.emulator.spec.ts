import { createAppDriver } from './support/createAppDriver';
import { createDevice } from './support/createDevice';
import { hangCall } from './support/outcomes';
import { seedDevice } from './support/seedDevice';
import { expect, test } from './support/test';

test('an iPhone pairs with an Android phone, and finishes an upload that a suspension cut off', async ({
  device,
  app,
  engines,
}) => {
  const otherDevice = createDevice('android', engines);
  const otherApp = createAppDriver(otherDevice);
  await seedDevice(device, ['Trip(お茶)']);
  for (const phone of [device, otherDevice]) {
    phone.allowRequest = () => true;
    phone.launchApp();
    await createAppDriver(phone).tapButton('Settings');
    await createAppDriver(phone).tapButton(/^Sync/);
  }
  await app.tapButton('Start from this device');
  await otherApp.tapButton('Enter code');
  await otherApp.typeText(`${await app.findText('group', 'Pairing code')}\n`);
  await otherApp.findView('heading', 'Up to date');
  for (const phone of [device, otherDevice]) {
    phone.launchApp();
    await createAppDriver(phone).tapButton('Trip');
  }
  await otherApp.expectNames('treeitem', ['Trip', 'お茶']);

  const suspension = new Promise(resolve => {
    device.allowRequest = ({ data }) =>
      !data.string?.includes('Visa') || hangCall(resolve());
  });
  await app.tapButton('Add');
  await app.typeInEmptyField('Visa\n');
  await suspension;
  device.setAppState('background');
  await app.waitUntilIdle();
  expect(otherApp.listNames('treeitem')).not.toContain('Visa');

  device.allowRequest = () => true;
  device.launchApp();
  await otherApp.findView('treeitem', 'Visa');
  otherDevice.appProcess.terminateProcess();
  expect(otherDevice.errors).toEqual([]);
});
