import { hangCall, rejectWith } from './support/outcomes';
import { openTripMap, seedDevice } from './support/seedDevice';
import { expect, test } from './support/test';

test('an export recovers from a share sheet that fails or hangs', async ({
  device,
  app,
}) => {
  const { RNShare } = device.modules;
  const { open } = RNShare;
  await openTripMap(device, app);
  await app.tapButton('Export');

  RNShare.open = rejectWith('No activity');
  await app.tapButton('Export PNG');
  await app.findView('alert', /could not be exported/);
  await app.tapButton('Dismiss');

  RNShare.open = hangCall;
  await app.tapButton('Export PNG');
  await app.findView('progressbar', 'Exporting');
  await app.tapButton('Close');

  RNShare.open = open;
  await app.tapButton('Export');
  await app.tapButton('Export PNG');
  await app.waitUntil(() => expect(device.sharedFiles).toHaveLength(1));
});

test('a backup counts only when the share sheet completes', async ({
  device,
  app,
}) => {
  const { RNShare } = device.modules;
  const { open } = RNShare;
  await seedDevice(device, ['Trip']);
  device.launchApp();
  await app.tapButton('Settings');

  RNShare.open = options => open(options).then(() => ({ success: false }));
  await app.tapButton(/^Back up all maps/);
  await app.waitUntil(() => expect(device.sharedFiles).toHaveLength(1));
  await app.waitUntilIdle();
  await app.findView('button', /One file that Import restores$/);
  expect(app.listNames('alert')).toEqual([]);

  RNShare.open = open;
  await app.tapButton(/^Back up all maps/);
  await app.findView('button', /Last backup: Just now/);
});

test('an import survives a picker that is cancelled, fails or hangs', async ({
  device,
  app,
}) => {
  const picker = device.modules.RNDocumentPicker;
  const { pick } = picker;
  device.pickedFiles = [{ name: 'Trip.md', content: '# Trip\n- お茶' }];
  device.launchApp();

  for (const outcome of [rejectWith('', 'OPERATION_CANCELED'), hangCall]) {
    picker.pick = outcome;
    await app.tapButton('Import');
    await app.waitUntilIdle();
    expect(app.listNames('alert')).toEqual([]);
  }
  picker.pick = rejectWith('The provider crashed');
  await app.tapButton('Import');
  await app.findView('alert', /could not/);

  picker.pick = pick;
  await app.tapButton('Import');
  await app.expectNames('treeitem', ['Trip', 'お茶']);
});
