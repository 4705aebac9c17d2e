import '@shopify/react-native-skia/jestSetup';

// CanvasKit stands in for native Skia, and has no `Paragraph.extendedVisit`.
jest.mock('../lib/renderers/skia/listParagraphRuns', () =>
  jest.requireActual('../lib/renderers/skia/listParagraphRuns.web'),
);
