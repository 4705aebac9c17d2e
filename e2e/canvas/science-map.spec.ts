import {
  chooseSelectionItem,
  expectOutline,
  pressKeys,
  selectNode,
  tapButton,
  waitForCanvas,
  waitUntilSaved,
} from '../support/canvas';
import {
  countInkPixels,
  listDifferentPixels,
  rasterizeImage,
} from '../support/images';
import { tapPoint } from '../support/pointer';
import { expect, test } from '../support/test';
import { exportMap } from '../support/transfer';

const TOPICS = {
  Cells: [
    'DNA',
    'mRNA',
    'ATP → ADP',
    'Golgi',
    'Wall',
    '5 µm',
    'Mitosis',
    '細胞',
    'Sap',
  ],
  Gases: [
    'CO₂',
    'O₂',
    'N₂ 78%',
    'pV = nRT',
    'Argon',
    'CH₄',
    '0 °C',
    'Ozone',
    'Neon',
  ],
  Acids: [
    'pH < 7',
    'H⁺',
    'HCl',
    'H₂SO₄',
    '10⁻⁴ M',
    'Salt',
    'Litmus',
    'Buffer',
    'Kₐ',
  ],
  Forces: [
    'F = ma',
    '9.8 m/s²',
    'Drag',
    'Lift',
    'Δp',
    'Hooke',
    'Torque',
    'Work',
    '½mv²',
  ],
  Waves: [
    'v = fλ',
    'Echo',
    'Lens',
    'X-ray',
    '3×10⁸',
    'sin θ',
    'Hz',
    'Prism',
    'Phase',
  ],
  Space: ['Sun', 'Moon', 'Mars', '1 AU', 'Orbit', 'Nova', 'Comet', 'Red shift'],
};
const EXPECTED_OUTLINE = [
  'Science',
  ...Object.entries(TOPICS).flatMap(([heading, topics]) => [
    `  ${heading}`,
    ...topics.map(topic => `    ${topic}`),
  ]),
];

/** The canvas has every topic, and its PNG equals one drawn afresh from storage. */
async function expectScienceMap(page) {
  expect(EXPECTED_OUTLINE).toHaveLength(60);
  await expectOutline(page, EXPECTED_OUTLINE);
  await waitUntilSaved(page);
  const typedImage = await rasterizeImage(page, await exportMap(page, 'PNG'));

  await page.reload();
  await waitForCanvas(page);
  await expectOutline(page, EXPECTED_OUTLINE);
  const storedImage = await rasterizeImage(page, await exportMap(page, 'PNG'));
  expect(countInkPixels(typedImage)).toBeGreaterThan(20_000);
  // Fewer than the pixels of a full stop: cached shapes antialias differently.
  expect(listDifferentPixels(typedImage, storedImage, 100).length).toBeLessThan(
    10,
  );
}

test('keeps every character of a 60-topic map typed at full speed', async ({
  page,
}) => {
  const typeText = text => page.keyboard.type(text);
  // Undoing the typing, undoing the add, and undoing a finished topic.
  const correctionKeys = {
    1: 'Backspace',
    3: 'Control+z',
    5: 'Control+z Control+z',
    7: 'Enter Control+z',
  };
  await page.goto('/');
  await tapButton(page, 'New map');
  await typeText('Science');
  await pressKeys(page, 'Tab');

  for (const heading of [
    'Cells',
    'Gases',
    'Acids',
    'Forces',
    'Space',
    'Waves',
  ]) {
    await typeText(heading);
    await pressKeys(page, 'Tab');
    for (const [index, topic] of TOPICS[heading].entries()) {
      if (correctionKeys[index]) {
        await pressKeys(page, `q ${correctionKeys[index]}`);
      }
      await typeText(`${topic}\n\n`);
    }
    await pressKeys(page, 'Shift+Tab');
  }

  await pressKeys(page, 'Enter');
  await selectNode(page, 'Space');
  await pressKeys(page, 'Control+x');
  await selectNode(page, 'Empty branch');
  await pressKeys(page, 'F2 Control+v');
  await expectScienceMap(page);
});

test('keeps every character of a 60-topic map built by touch @phone', async ({
  page,
}) => {
  // A soft keyboard inserts typed and pasted text alike, without key events.
  const insertText = text => page.keyboard.insertText(text);
  const buttonCenters = {};
  const tapBarButton = async name => {
    if (!buttonCenters[name]) {
      const button = page.getByRole('button', { name, exact: true });
      await button.tap({ trial: true });
      const { x, y, width, height } = await button.boundingBox();
      buttonCenters[name] = { x: x + width / 2, y: y + height / 2 };
    }
    await tapPoint(page, buttonCenters[name]);
  };
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/');
  await tapButton(page, 'New map');
  await insertText(
    ['Science', '- Space', ...TOPICS.Space.map(topic => `  - ${topic}`)].join(
      '\n',
    ),
  );
  await expect(page.getByRole('treeitem')).toHaveCount(10);

  await tapBarButton('Add');
  for (const heading of ['Cells', 'Gases', 'Acids', 'Forces', 'Waves']) {
    await insertText(heading);
    for (const [index, topic] of TOPICS[heading].entries()) {
      await tapBarButton(index === 0 ? 'Deeper' : 'Add');
      await insertText(topic);
    }
    await pressKeys(page, 'q Backspace');
    await tapBarButton('Up a level');
  }
  await insertText('Mistake');
  await tapButton(page, 'Done');
  await tapButton(page, 'Undo');

  await selectNode(page, 'Space');
  await chooseSelectionItem(page, 'Cut');
  await tapButton(page, 'Add');
  await insertText(await page.evaluate(() => navigator.clipboard.readText()));
  await tapButton(page, 'Done');
  await expectScienceMap(page);
});
