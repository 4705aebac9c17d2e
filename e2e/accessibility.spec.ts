import AxeBuilder from '@axe-core/playwright';

import { chooseMenuItem, selectNode, waitForCanvas } from './support/canvas';
import {
  createOutline,
  deleteMap,
  getButton,
  getHeading,
} from './support/library';
import { getPaywall } from './support/plus';
import { seedMaps } from './support/seed';
import { expect, test } from './support/test';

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

test('the map list and Recently deleted pass axe in both themes', async ({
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

test('the editor and its sheets pass axe in both themes', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Open an example').click();
  await selectNode(page, 'Grow');
  await getButton(page, 'Delete').click();
  await auditAndCloseDialog(page, 'Delete');
  for (const name of ['Style', 'Export', 'More']) {
    await getButton(page, name).click();
    await auditAndCloseDialog(page, name);
  }
  for (const name of ['Fold to level…', 'Keyboard shortcuts']) {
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
