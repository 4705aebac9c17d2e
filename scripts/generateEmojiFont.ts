/** Converts the emoji font to TrueType, since Android and opentype.js cannot read WOFF2. */
import fs from 'node:fs';
import path from 'node:path';

import { decompress } from 'wawoff2';

const inputPath = require.resolve('twemoji-colr-font/twemoji.woff2');
const outputPath = path.resolve(__dirname, '../assets/fonts/Twemoji.ttf');

void decompress(fs.readFileSync(inputPath)).then(bytes =>
  fs.writeFileSync(outputPath, bytes),
);
