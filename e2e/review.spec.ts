import { DAY_MS } from '@abstract/entitlement/constants';
import { applyRecordEntries } from '@entities/map/lib/mapDocument';
import { parseNotation } from '@entities/map/testing/createCommandHarness';
import { createTestDocument } from '@entities/map/testing/generateDocument';
import { computeNextState } from '@features/review-map/lib/scheduler';

import {
  chooseMenuItem,
  countPixels,
  getElementBox,
  getNode,
  isInkPixel,
  pressKeys,
  tapButton,
  tapNode,
  waitForCanvas,
} from './support/canvas';
import { createOutline, getButton, getHeading } from './support/library';
import { openSeededMap } from './support/openSeededMap';
import { readStoredMaps, seedMaps } from './support/seed';
import { expect, test } from './support/test';

/** Every label was known 20 days ago. */
function createDueDocument(notation) {
  const document = createTestDocument({ root: parseNotation(notation) });
  const reviewState = computeNextState(
    undefined,
    true,
    Date.now() - 20 * DAY_MS,
  );
  return applyRecordEntries(
    document,
    [...document.nodes.values()].map(record => ({
      collection: 'nodes',
      record: { ...record, reviewState },
    })),
  );
}

test.beforeEach(({ page }) => page.emulateMedia({ reducedMotion: 'reduce' }));

test('conceals the answer, repeats a missed label and ends with a summary @phone', async ({
  page,
}) => {
  const createNote = text => ({
    decorations: [{ kind: 'note', text, color: 'yellow', dx: 0, dy: 90 }],
  });
  await openSeededMap(page, {
    root: createOutline('Cell', [
      createOutline('Nucleus', [], {
        key: 'a',
        details: 'The nucleus holds DNA',
        linkUrl: 'https://nucleus.example',
        ...createNote('Control centre'),
      }),
      createOutline('Ribosome', [], {
        key: 'b',
        ...createNote('Outside the nucleus'),
      }),
      createOutline('To do'),
    ]),
    relations: [{ fromKey: 'b', toKey: 'a', label: 'made in the nucleus' }],
  });
  await chooseMenuItem(page, 'Review');
  await expect(getNode(page, 'Covered branch')).toBeInViewport({ ratio: 0.99 });
  await expect(getNode(page, 'Cell')).toBeInViewport({ ratio: 0.99 });
  expect(await page.locator('body').ariaSnapshot()).not.toMatch(
    /nucleus|control centre/i,
  );

  await tapNode(page, 'Covered branch');
  await expect(page.getByText('The nucleus holds DNA')).toBeVisible();
  for (const name of [
    'Knew it',
    'Undo',
    'Missed',
    'Show answer',
    'Knew it',
    'Leave out',
  ]) {
    await tapButton(page, name);
  }
  await expect(page.getByText('4 of 4')).toBeVisible();
  await expect(getNode(page, 'Nucleus')).toBeHidden();
  await tapButton(page, 'Show answer');
  await tapButton(page, 'Knew it');
  for (const text of ['1 known', '1 missed', 'Next review: tomorrow']) {
    await expect(page.getByText(text)).toBeVisible();
  }
  await tapButton(page, 'Bring back 1 left-out label');
  await expect(getButton(page, 'Keep going (1 left)')).toBeVisible();
  await tapButton(page, 'Done');
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('pales due labels, and inks them in a round across maps', async ({
  page,
}) => {
  const [mapId] = await seedMaps(
    page,
    ['Cell(Parts(Nucleus))', 'Verbs(Aller)'].map(createDueDocument),
  );
  const countLabelPixels = async () => {
    const box = await getElementBox(page, getNode(page, 'Nucleus'));
    return countPixels(
      page,
      { ...box, height: box.height - 12 },
      (...channels) => isInkPixel(...channels) && channels[2] < 90,
    );
  };
  await page.goto(`/?screen=map&mapId=${mapId}`);
  await waitForCanvas(page);
  await chooseMenuItem(page, 'Show what’s fading');
  await expect.poll(countLabelPixels).toBe(0);
  await tapButton(page, 'Back');

  await tapButton(page, '3 to review');
  for (const position of [1, 2, 3]) {
    await expect(page.getByText(`${position} of 3`)).toBeVisible();
    await pressKeys(page, '2 x Delete Space 2');
  }
  await expect(getHeading(page, 'Round complete')).toBeVisible();
  await pressKeys(page, 'Escape');
  await expect(getButton(page, 'New map')).toBeVisible();
  await expect(page.getByText('to review')).toBeHidden();
  const maps = await readStoredMaps(page);
  expect(
    maps
      .flatMap(({ nodes }) => [...nodes.values()].map(({ text }) => text))
      .sort(),
  ).toEqual(['Aller', 'Cell', 'Nucleus', 'Parts', 'Verbs']);

  await page.goto(`/?screen=map&mapId=${mapId}`);
  await waitForCanvas(page);
  await expect.poll(countLabelPixels).toBeGreaterThan(30);
});
