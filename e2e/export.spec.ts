import { createDocument } from '@entities/map/model/commands/createDocument';
import { MAX_BLOCK_PIXEL_COUNT } from '@entities/scene/lib/renderers/blocks/limits';
import { createNode } from '@shared/lib/outline/testing/outlineHelpers';

import { waitForCanvas } from './support/canvas';
import {
  countInkPixels,
  listDifferentPixels,
  rasterizeImage,
  readPngSize,
} from './support/images';
import { openSeededMap } from './support/openSeededMap';
import { buyOnPaywall, getPaywall, grantPlus } from './support/plus';
import { expect, test } from './support/test';
import { downloadFile, exportMap, openExportSheet } from './support/transfer';

const BLOCK_SIZE = 16;

test('the SVG matches the PNG without its fonts, and keeps labels as text', async ({
  page,
}) => {
  const scripts = ['東京', '서울', 'Привет', '👩🏽‍🔬', 'خطة (2027) v2!'];
  const markup = ['# 1', '- 5°C', '2. Act', 'a*b*c', '<script>', 'A & B'];
  const root = createNode(
    'Plan 計画',
    {
      ...createNode('Scripts', ...scripts.map(text => createNode(text))),
      key: 'scripts',
    },
    {
      ...createNode('Markup', ...markup.map(text => createNode(text))),
      key: 'markup',
    },
  );
  root.decorations = [
    { kind: 'note', text: 'Outlying note', color: 'yellow', dx: 0, dy: 420 },
    { kind: 'sticker', stickerId: 'star', color: 'ink', dx: 0, dy: -160 },
    {
      kind: 'stroke',
      strokeTool: 'highlighter',
      points: [0, 0, 60, 8, 120, 0],
      color: 'lime',
      dx: -60,
      dy: 0,
    },
  ];
  // Ids seed the wobble, so sequential ones make every run draw the same image.
  let idCount = 0;
  const writeContext = {
    time: 0,
    deviceId: 'device',
    createId: () => `id-${idCount++}`,
  };
  const relations = [{ fromKey: 'scripts', toKey: 'markup', label: 'versus' }];
  await openSeededMap(page, createDocument(writeContext, { root, relations }));
  await (
    await openExportSheet(page)
  )
    .getByRole('radio', { name: '1×' })
    .click();

  const png = await rasterizeImage(page, await exportMap(page, 'PNG'));
  const svgFile = await exportMap(page, 'SVG');
  const svg = await rasterizeImage(page, svgFile);

  expect([svg.width, svg.height]).toEqual([png.width, png.height]);
  // Anti-aliasing differs at scattered pixels; a wrong glyph fills a block.
  const countsByBlock = new Map();
  for (const { x, y } of listDifferentPixels(png, svg, 110)) {
    const block = `${Math.floor(x / BLOCK_SIZE)},${Math.floor(y / BLOCK_SIZE)}`;
    countsByBlock.set(block, (countsByBlock.get(block) ?? 0) + 1);
  }
  expect([...countsByBlock].filter(([, pixelCount]) => pixelCount > 6)).toEqual(
    [],
  );
  const inset = {
    left: 4,
    top: 4,
    right: png.width - 4,
    bottom: png.height - 4,
  };
  expect(png.height).toBeGreaterThan(420 + 160);
  expect(countInkPixels(png)).toBeGreaterThan(5000);
  expect(countInkPixels(png, inset)).toBe(countInkPixels(png));

  const { text, forbiddenElementCount } = await page.evaluate(source => {
    const parsed = new DOMParser().parseFromString(source, 'image/svg+xml');
    return {
      text: parsed.documentElement.textContent,
      forbiddenElementCount: parsed.querySelectorAll(
        'script, image, parsererror',
      ).length,
    };
  }, svgFile.content.toString());
  expect(forbiddenElementCount).toBe(0);
  for (const label of [...scripts, ...markup, 'Plan 計画', 'versus']) {
    expect(text).toContain(label);
  }
});

test('the SVG of a 30-node Japanese map is under 500 kB', async ({ page }) => {
  const characters =
    '細胞壁光合成葉緑体酸素二炭呼吸遺伝子染色分裂減数受精発生進化自然選択環境適応態系食物連鎖消費者解循窒濃度温暖影響観察実験結果考仮説検証顕微鏡標本記録整理復習課題提出期限試範囲重要語句確認質問回答準備参資料';
  await openSeededMap(page, {
    nodeCount: 30,
    style: { font: 'zenKurenaido' },
    createText: index => characters.slice(index * 3, index * 3 + 12),
  });

  expect((await exportMap(page, 'SVG')).content.length).toBeLessThan(500_000);
});

test('a transparent background needs Plus, and 4× gives four times the size', async ({
  page,
}) => {
  await openSeededMap(page, { nodeCount: 4 });
  const sheet = await openExportSheet(page);
  const transparencySwitch = sheet.getByRole('switch', {
    name: 'Transparent background',
  });
  await sheet.getByRole('radio', { name: '1×' }).click();
  const opaqueImage = await rasterizeImage(page, await exportMap(page, 'PNG'));
  await transparencySwitch.click();
  await expect(getPaywall(page)).toBeVisible();

  await buyOnPaywall(page, 'Lifetime');
  await expect(transparencySwitch).toBeChecked();
  await sheet.getByRole('radio', { name: '4×' }).click();
  const image = await rasterizeImage(page, await exportMap(page, 'PNG'));

  expect([opaqueImage.cornerAlpha, image.cornerAlpha]).toEqual([255, 0]);
  expect(image.width).toBe(opaqueImage.width * 4);
});

test('600 siblings at 4× give a complete, smaller image and a notice of the scale', async ({
  page,
}) => {
  const children = Array.from({ length: 600 }, (_, index) =>
    createNode(`Item ${index}`),
  );
  await openSeededMap(page, {
    root: createNode('List', ...children),
    style: { layout: 'right' },
  });
  await grantPlus(page);
  const sheet = await openExportSheet(page);
  await sheet.getByRole('radio', { name: '4×' }).click();

  const file = await exportMap(page, 'PNG');
  const notice = await sheet.getByText('the scale is lowered').textContent();
  const scale = Number(/([\d.]+)×/.exec(notice)[1]);
  const svg = (await exportMap(page, 'SVG')).content.toString();
  const fullHeight = Number(/height="([\d.]+)"/.exec(svg)[1]);

  expect(scale).toBeLessThan(4);
  expect(readPngSize(file).height / fullHeight).toBeCloseTo(scale, 2);
  const image = await rasterizeImage(page, file);
  expect(countInkPixels(image, { bottom: 200 })).toBeGreaterThan(100);
  expect(
    countInkPixels(image, {
      top: image.height - 300,
      bottom: image.height - 100,
    }),
  ).toBeGreaterThan(100);
  expect(countInkPixels(image, { top: image.height - 2 })).toBe(0);
});

test('a PNG is the same when repeated, and when the raster worker fails', async ({
  page,
  context,
  pageErrors,
}) => {
  await openSeededMap(page, { nodeCount: 100 });
  const expectedFile = await exportMap(page, 'PNG');
  const repeatedFile = await exportMap(page, 'PNG');
  await context.route('**/rasterWorker*', route => route.abort());
  await page.reload();
  await waitForCanvas(page);
  const mainThreadFile = await exportMap(page, 'PNG');

  const { width, height } = readPngSize(expectedFile);
  expect(width * height).toBeGreaterThan(4 * MAX_BLOCK_PIXEL_COUNT);
  expect(repeatedFile.content.equals(expectedFile.content)).toBe(true);
  expect(mainThreadFile.content.equals(expectedFile.content)).toBe(true);
  // The canvas reports the failure once.
  expect(pageErrors.splice(0)).toEqual([
    expect.stringContaining('rasterWorker failed to load'),
  ]);
});

test('an export shows its progress while it waits for a download', async ({
  page,
  context,
}) => {
  const moduleRoute = new Promise(resolve => {
    void context.route('**/serializeSvg*', resolve);
  });
  await openSeededMap(page, 'Trip');
  const sheet = await openExportSheet(page);
  await sheet.getByRole('radio', { name: 'SVG' }).click();
  const button = sheet.getByRole('button', { name: 'Export SVG' });

  const pendingFile = downloadFile(button);

  await expect(button).toHaveAttribute('aria-busy', 'true');
  await (await moduleRoute).continue();
  expect((await pendingFile).name).toBe('Trip.svg');
  await expect(button).not.toHaveAttribute('aria-busy', 'true');
});
