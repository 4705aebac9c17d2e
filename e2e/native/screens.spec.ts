import { screens as TITLES_BY_ROUTE } from '@assets/translations/en/common.json';

import { openTripMap, seedDevice } from './support/seedDevice';
import { expect, test } from './support/test';

test('opens every screen', async ({ device, app }) => {
  const openedRoutes = new Set();
  /** Follows each button whose name starts with the title of a new route. */
  const visitLinkedScreens = async () => {
    await app.waitUntilIdle();
    const route = app.getRouteName();
    openedRoutes.add(route);
    expect(app.listNames('heading'), route).not.toEqual([]);
    for (const [nextRoute, title] of Object.entries(TITLES_BY_ROUTE)) {
      const buttonName = app
        .listNames('button')
        .find(name => `${name} `.startsWith(`${title} `));
      if (buttonName && !openedRoutes.has(nextRoute)) {
        await app.tapButton(buttonName);
        await app.waitUntil(() => expect(app.getRouteName()).not.toBe(route));
        await visitLinkedScreens();
        await app.tapButton(/^(Back|Close)$/);
        await app.expectRoute(route);
      }
    }
  };

  await seedDevice(device, ['Trip(Food)']);
  device.launchApp();
  await app.tapButton('Trip');
  await app.tapButton('Export');
  openedRoutes.add(app.getRouteName());
  await app.tapElement('radio', /^4×/);
  await app.expectRoute('Paywall');
  await visitLinkedScreens();
  await app.tapButton(/^(Back|Close)$/);
  await app.expectRoute('Editor');
  await app.tapButton('Close');
  await app.tapButton('More');
  await app.tapElement('menuitem', 'Review');
  for (const name of [
    'Show answer',
    'Missed',
    'End review',
    'Back',
    '1 to review',
    'Show answer',
    'Knew it',
  ]) {
    await app.tapButton(name);
  }
  openedRoutes.add(app.getRouteName());
  await app.findView('switch', 'Daily reminder');
  await app.tapButton('Done');
  await app.expectRoute('MapList');
  await visitLinkedScreens();

  expect(
    [...openedRoutes].sort(),
    'A route with no button named by its title needs its own steps above',
  ).toEqual(Object.keys(TITLES_BY_ROUTE).sort());
});

test('runs every item of the map’s menu @ios', async ({ device, app }) => {
  await openTripMap(device, app);
  await app.tapButton('More');
  await app.findView('menuitem', /./);
  const itemNames = app.listNames('menuitem');
  const storedEntries = [...device.storage];

  for (const name of itemNames) {
    await test.step(name, async () => {
      device.storage.clear();
      storedEntries.forEach(entry => device.storage.set(...entry));
      device.launchApp();
      await app.findView('treeitem', 'Trip');
      await app.tapButton('More');
      const item = await app.findView('menuitem', name);
      if (!item.props.accessibilityState?.disabled) {
        await app.tapElement('menuitem', name);
        await app.waitUntilIdle();
        expect(app.listNames('menuitem')).not.toEqual(itemNames);
      }
      expect(device.errors).toEqual([]);
    });
  }
});
