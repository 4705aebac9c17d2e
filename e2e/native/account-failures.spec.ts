import { hangCall, rejectWith } from './support/outcomes';
import { scriptStore } from './support/scriptStore';
import { expect, test } from './support/test';

async function openSettingsScreen(device, app, namePattern) {
  device.launchApp();
  await app.tapButton('Settings');
  await app.tapButton(namePattern);
}

test('a store that hangs never blocks drawing', async ({ device, app }) => {
  Object.assign(device.modules.StoreBilling, {
    queryOffers: hangCall,
    queryPurchases: hangCall,
  });
  device.modules.NotifeeApiModule.getNotificationSettings = hangCall;
  await openSettingsScreen(device, app, /^Plus/);
  await app.tapButton('Restore purchases');
  await app.tapButton('Back');
  await app.expectRoute('Settings');
  await app.tapButton('Back');

  await app.tapButton('New map');
  await app.typeText('Trip\n');
  await app.expectNames('treeitem', ['Trip']);
});

test('a trial starts after a cancelled and a failed purchase, and its notification follows the permission', async ({
  device,
  app,
}) => {
  const store = scriptStore(device);
  const { launchPurchase } = store;
  const notifee = device.modules.NotifeeApiModule;
  await openSettingsScreen(device, app, /^Plus/);
  await app.tapButton(/^Monthly/);

  store.launchPurchase = async () => 'cancelled';
  await app.tapButton('Start free trial');
  await app.waitUntilIdle();
  expect(app.listNames('alert')).toEqual([]);
  store.launchPurchase = rejectWith('Payment declined');
  await app.tapButton('Start free trial');
  await app.findView('alert', /didn’t go through/);
  await app.expectRoute('Paywall');
  store.launchPurchase = launchPurchase;
  await app.tapButton('Start free trial');

  const tapSwitch = () => app.tapElement('switch', /^Notify me/);
  await tapSwitch();
  await app.findView('alert', /Notifications are blocked/);
  await app.tapButton('Dismiss');
  notifee.requestPermission = rejectWith('No activity');
  await tapSwitch();
  await app.findView('alert', /Notifications are blocked/);
  notifee.requestPermission = hangCall;
  await tapSwitch();

  const scheduledTitles = [];
  notifee.requestPermission = notifee.getNotificationSettings = async () => ({
    authorizationStatus: 1,
  });
  notifee.createTriggerNotification = async ({ title }) =>
    scheduledTitles.push(title);
  await tapSwitch();
  await app.waitUntil(() =>
    expect(scheduledTitles).toEqual(['Your Plus trial is ending']),
  );
});

test('sign-in recovers from a sheet that is cancelled, fails or hangs, and from no network', async ({
  device,
  app,
}) => {
  const { RNAppleAuthModule, RNAppleAuthModuleAndroid, RNGoogleSignin } =
    device.modules;
  const cancellations = {
    Apple: rejectWith('E_SIGNIN_CANCELLED_ERROR', '1001'),
    Google: rejectWith('Cancelled', '-5'),
  };
  const returnCredential = async () => ({
    ...{ identityToken: 'token', id_token: 'token', idToken: 'token' },
    ...{ authorizationCode: 'code', code: 'code' },
  });
  await openSettingsScreen(device, app, /^Account/);

  for (const [provider, cancelRequest] of Object.entries(cancellations)) {
    const startSignIn = async outcome => {
      let callCount = 0;
      const openSheet = () => ++callCount && outcome();
      RNAppleAuthModule.performRequest = openSheet;
      RNAppleAuthModuleAndroid.signIn = RNGoogleSignin.signIn = openSheet;
      await app.tapButton(`Sign in with ${provider}`);
      await app.waitUntil(() => expect(callCount).toBe(1));
    };
    await startSignIn(cancelRequest);
    await startSignIn(hangCall);
    expect(app.listNames('alert')).toEqual([]);
    await app.tapButton('Cancel');
    for (const outcome of [rejectWith('Unknown error'), returnCredential]) {
      await startSignIn(outcome);
      await app.findView('alert', /Couldn’t sign in/);
      await app.tapButton('Dismiss');
    }
  }
});
