import '@shopify/react-native-skia/jestSetup';

// CanvasKit stands in for native Skia, and has no `Paragraph.extendedVisit`.
jest.mock('../lib/skia/listParagraphRuns', () =>
  jest.requireActual('../lib/skia/listParagraphRuns.web'),
);

jest.mock('@shared/lib/fonts/readFontFile', () => ({
  readFontFile: jest.fn(async fontId => {
    const { name, fileName } = jest.requireActual('@shared/lib/fonts/typefaces')
      .TYPEFACES[fontId];
    const packageName = name.toLowerCase().replaceAll(' ', '-');
    const path = `node_modules/@expo-google-fonts/${packageName}/${fileName.split('_')[1]}/${fileName}.ttf`;
    return new Uint8Array(jest.requireActual('node:fs').readFileSync(path))
      .buffer;
  }),
}));
