import { hangCall } from './support/outcomes';
import { openTripMap, seedDevice } from './support/seedDevice';
import { expect, test } from './support/test';

const EXPORT_PATTERNS = {
  PNG: /^.PNG/,
  SVG: /<svg.*<path/s,
  PDF: /^%PDF.*%%EOF/s,
  Word: /^PK.*word\/document/s,
  Xmind: /^PK.*content\.json/s,
  OPML: /<outline text="京都 trip">/,
  Mermaid: /root\(\("京都 trip"/,
  Markdown: /^# 京都 trip\n\n- Food\n {2}- Tea\n$/,
  JSON: /"schemaVersion": ?1/,
};

test('creates a map, types, saves, restarts, exports and imports', async ({
  device,
  app,
}) => {
  const expectedNames = ['京都 trip', 'Food', 'Tea'];
  device.launchApp();
  await app.tapButton('New map');
  await app.typeText('京都 trip');
  await app.tapButton('Add');
  await app.typeInEmptyField('Food');
  await app.tapButton('Deeper');
  await app.typeInEmptyField('Tea\n');
  await app.expectNames('treeitem', expectedNames);
  await app.findView('img', 'Saved');

  device.launchApp();
  await app.expectNames('treeitem', expectedNames);

  await app.tapButton('Export');
  for (const [format, pattern] of Object.entries(EXPORT_PATTERNS)) {
    await app.tapElement('radio', format);
    await app.tapButton(`Export ${format}`);
    await app.waitUntil(() =>
      expect(device.sharedFiles.at(-1).content.toString()).toMatch(pattern),
    );
  }
  await app.tapButton('Close');

  device.pickedFiles = device.sharedFiles.slice(-1);
  device.storage.clear();
  device.launchApp();
  await app.tapButton('Import');
  await app.expectNames('treeitem', expectedNames);
});

test('a pending correction stays in its node, and the keyboard stays up @ios', async ({
  device,
  app,
}) => {
  device.launchApp();
  await app.tapButton('New map');
  const keyboard = await app.waitForKeyboard();

  for (const [typedText, correction, buttonName] of [
    ['Our trpi', 'trip', 'Add'],
    ['きょうと', '京都', 'Deeper'],
    ['Teh', 'Tea', 'Done'],
  ]) {
    await app.typeInEmptyField(typedText);
    expect(keyboard.hideCount).toBe(0);
    keyboard.pendingCorrection = correction;
    await app.tapButton(buttonName);
  }

  await app.expectNames('treeitem', ['Our trip', '京都', 'Tea']);
});

test('edits in the text view', async ({ device, app }) => {
  await openTripMap(device, app);
  await app.tapElement('treeitem', 'Gear');
  await app.tapButton('Text view');
  await app.tapElement('textbox', /./);
  await app.typeText('\n');
  await app.typeInEmptyField('Visa');
  await app.tapButton('Map view');

  await app.findView('treeitem', 'Visa');
});

test('keeps typed text when the database hangs and the app is killed in the background', async ({
  device,
  app,
}) => {
  await openTripMap(device, app);
  const storageModule = device.modules.RNAsyncStorage;
  device.modules.RNAsyncStorage = { ...storageModule, setValues: hangCall };
  await app.tapButton('Add');
  await app.typeInEmptyField('Visa');
  device.setAppState('background');
  await app.waitUntilIdle();

  device.modules.RNAsyncStorage = storageModule;
  device.launchApp();

  await app.findView('treeitem', 'Visa');
});

test('lists a library of more than 999 maps @android', async ({
  device,
  app,
}) => {
  await seedDevice(
    device,
    Array.from({ length: 1000 }, (_, index) => `Map${index}`),
  );
  device.launchApp();

  await app.findView('button', /^Map\d+$/);
});
