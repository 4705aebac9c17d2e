import fs from 'node:fs/promises';

import { chromium, type Page } from '@playwright/test';

import { createLaunchOptions } from '../config/createLaunchOptions';

const SOURCE_PATH = 'assets/icon/icon.svg';
const IOS_CATALOG = 'ios/Inksprig/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const SCALE_BY_DENSITY = { xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

// Each variant is a style sheet for the groups of the source SVG.
const ROUNDED = 'svg { border-radius: 22.5% }';
const NO_BACKGROUND = '#background { display: none }';
const NO_FOREGROUND = '#foreground { display: none }';
const NO_MARKERS = '#markers { display: none }';
/** An adaptive icon's mask can hide all but the central 66 of its 108 dp. */
const SAFE_ZONE = '#foreground { scale: 0.68; transform-origin: center }';
const STATUS_BAR =
  '#ink { scale: 1.25; transform-origin: center } #ink * { stroke: white; stroke-width: 52 }';

type IconImage = { outputPath: string; pixelSize: number; styles: string[] };

function listAndroidImages(
  resourceType: string,
  name: string,
  dpSize: number,
  styles: string[],
): IconImage[] {
  return Object.entries(SCALE_BY_DENSITY).map(([density, scale]) => ({
    outputPath: `${ANDROID_RESOURCES}/${resourceType}-${density}/${name}.png`,
    pixelSize: dpSize * scale,
    styles,
  }));
}

const images: IconImage[] = [
  {
    outputPath: `${IOS_CATALOG}/AppIcon.appiconset/AppIcon.png`,
    pixelSize: 1024,
    styles: [],
  },
  ...[2, 3].map(scale => ({
    outputPath: `${IOS_CATALOG}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
    pixelSize: 120 * scale,
    styles: [ROUNDED],
  })),
  ...listAndroidImages('mipmap', 'ic_launcher', 48, [ROUNDED]),
  ...listAndroidImages('mipmap', 'ic_launcher_background', 108, [
    NO_FOREGROUND,
  ]),
  ...listAndroidImages('mipmap', 'ic_launcher_foreground', 108, [
    NO_BACKGROUND,
    SAFE_ZONE,
  ]),
  ...listAndroidImages('mipmap', 'ic_launcher_monochrome', 108, [
    NO_BACKGROUND,
    NO_MARKERS,
    SAFE_ZONE,
  ]),
  ...listAndroidImages('drawable', 'ic_notification', 24, [
    NO_BACKGROUND,
    NO_MARKERS,
    STATUS_BAR,
  ]),
];

async function renderImage(page: Page, svg: string, image: IconImage) {
  const { outputPath, pixelSize, styles } = image;
  await page.setViewportSize({ width: pixelSize, height: pixelSize });
  await page.setContent(
    `<style>body { margin: 0 } svg { display: block } ${styles.join(' ')}</style>${svg}`,
  );
  // The App Store rejects an app icon that has an alpha channel.
  await page.screenshot({
    path: outputPath,
    omitBackground: styles.length > 0,
  });
}

async function generateNativeIcons() {
  const svg = await fs.readFile(SOURCE_PATH, 'utf8');
  const browser = await chromium.launch(createLaunchOptions());
  const page = await browser.newPage();
  for (const image of images) {
    await renderImage(page, svg, image);
  }
  await browser.close();
}

void generateNativeIcons();
