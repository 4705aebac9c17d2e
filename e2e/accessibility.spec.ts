import AxeBuilder from '@axe-core/playwright';

import { readFixture } from '@features/import-map/testing/documentContent';

import { chooseMenuItem, selectNode, waitForCanvas } from './support/canvas';
import {
  createOutline,
  deleteMap,
  getButton,
  getHeading,
} from './support/library';
import {
  backdatePurchase,
  getPaywall,
  grantPlus,
  lapsePlus,
} from './support/plus';
import { seedMaps } from './support/seed';
import {
  answerDialog,
  createMapSeed,
  createTestEmail,
  enterPairCode,
  openSettingsScreen,
  signIn,
  startPairing,
  test,
  waitUntilSynced,
} from './support/sync';
import { expect } from './support/test';
import { importFiles } from './support/transfer';

const TEXT_COLORS = { light: '#26303F', dark: '#F1EDE2' };

test.use({ reducedMotion: 'reduce' });
test.describe.configure({ timeout: 240_000 });

/** Runs every axe rule in the light theme, and the contrast rule in the dark. */
async function auditPage(page, stateName) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await expect(page.getByRole('button').first()).toHaveCSS(
      '--text',
      TEXT_COLORS[colorScheme],
    );
    // Legacy mode runs in the page itself; the app has no frames.
    const builder = new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] });
    if (colorScheme === 'dark') {
      builder.withRules('color-contrast');
    }
    const { violations } = await builder.analyze();
    const descriptions = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(node => `${id}: ${node.target} ${node.failureSummary}`),
      );
    expect.soft(descriptions, `${stateName}, ${colorScheme}`).toEqual([]);
  }
}

async function auditAndCloseDialog(page, name) {
  const dialog = page.getByRole('dialog', { name });
  await expect(dialog).toBeVisible();
  await auditPage(page, name);
  await page.keyboard.press('Escape');
  await expect(dialog).toBeHidden();
}

test('the map list, Import and Recently deleted pass axe in both themes', async ({
  page,
}) => {
  await seedMaps(page, [{ root: createOutline('Trip', ['Hotel']) }]);
  await page.goto('/');
  await getButton(page, 'Actions for Trip').click();
  await auditPage(page, 'list and card menu');
  await page.getByRole('menuitem', { name: 'Rename' }).click();
  await auditAndCloseDialog(page, 'Rename map');

  await page.getByRole('searchbox').fill('hot');
  await expect(getButton(page, 'Hotel')).toBeVisible();
  await auditPage(page, 'search results');
  await getButton(page, 'Clear search').click();

  await deleteMap(page, 'Trip');
  await auditPage(page, 'empty list and toast');
  await getButton(page, 'Recently deleted').click();
  await expect(getButton(page, 'Restore')).toBeVisible();
  await auditPage(page, 'Recently deleted');

  await getButton(page, 'Back').click();
  await importFiles(page, [
    { name: 'Trip.json', content: readFixture('version-1-export.json') },
    { name: 'Empty.md', content: '' },
  ]);
  await expect(getButton(page, 'Import anyway')).toBeVisible();
  await auditPage(page, 'import confirmation');
  await getButton(page, 'Import anyway').click();
  await auditAndCloseDialog(page, '1 map imported');
});

test('the settings screens pass axe in both themes @phone', async ({
  page,
}) => {
  const openScreen = async name => {
    await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
    await expect(getHeading(page, name).first()).toBeVisible();
    await auditPage(page, name);
  };
  await page.goto('/');
  await openScreen('Settings');
  await openScreen('Sync');
  await getButton(page, 'Enter code').click();
  await auditAndCloseDialog(page, 'Enter code');
  for (const name of ['Plus', 'Account', 'About']) {
    await getButton(page, 'Back').click();
    await openScreen(name);
  }
  await openScreen('Privacy');
  for (const name of ['Terms', 'Library licences', 'Font licences']) {
    await getButton(page, 'Back').click();
    await openScreen(name);
  }
  await page.getByRole('button', { name: 'Caveat' }).click();
  await auditAndCloseDialog(page, 'Caveat');

  await page.goto('/?screen=paywall');
  await expect(getPaywall(page)).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Lifetime' })).toBeVisible();
  await auditPage(page, 'paywall');
});

test('the paired, signed-in, trial and lapsed states pass axe in both themes', async ({
  openDevice,
}) => {
  const [page, otherPage] = await Promise.all([
    openDevice([createMapSeed('Trip')]),
    openDevice(),
  ]);
  const code = await startPairing(otherPage);
  await auditPage(otherPage, 'pairing code');
  await enterPairCode(page, code);
  await expect(getButton(page, 'Merge')).toBeVisible();
  await auditPage(page, 'merge or replace');
  await answerDialog(page, 'Merge or replace?', 'Merge');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await waitUntilSynced(page);
  await auditPage(page, 'paired');
  await signIn(page, 'Google', createTestEmail());
  await getButton(page, 'Sign out').click();
  await auditAndCloseDialog(page, 'Sign out?');
  await auditPage(page, 'signed in');

  await openSettingsScreen(otherPage, 'Plus');
  await grantPlus(otherPage, 'monthly');
  await auditPage(otherPage, 'trial');
  await backdatePurchase(otherPage, 12);
  await otherPage.reload();
  await auditAndCloseDialog(otherPage, 'Your free trial ends in 2 days');
  await lapsePlus(otherPage);
  await expect(getHeading(otherPage, 'Ended')).toBeVisible();
  await auditPage(otherPage, 'lapsed');
});

test('the editor and its sheets pass axe in both themes', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Open an example').click();
  await selectNode(page, 'Grow');
  await getButton(page, 'Delete').click();
  await auditAndCloseDialog(page, 'Delete');
  for (const name of ['Style', 'Export', 'More']) {
    await getButton(page, name).first().click();
    await auditAndCloseDialog(page, name);
  }
  await getButton(page, 'More').last().click();
  await auditAndCloseDialog(page, 'Selection');
  for (const name of [
    'Fold to level…',
    'Command search',
    'Keyboard shortcuts',
  ]) {
    await chooseMenuItem(page, name);
    await auditAndCloseDialog(page, name.replace('…', ''));
  }
  for (const name of ['Marker', 'Sticker', 'Highlighter', 'Find']) {
    await getButton(page, name).click();
    await auditPage(page, name);
  }
  await page.keyboard.press('Escape');
  await getButton(page, 'Text view').click();
  await expect(page.getByRole('textbox').nth(3)).toBeVisible();
  await auditPage(page, 'Text view');

  await page.reload();
  await waitForCanvas(page);
  await chooseMenuItem(page, 'Study mode');
  await expect(getButton(page, 'Reveal next')).toBeVisible();
  await auditPage(page, 'Study mode');
});
