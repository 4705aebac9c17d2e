import {
  createCheeks,
  createDot,
  createEllipsePath,
  createHighlight,
  createLine,
  createRadialPaths,
  createShading,
  createShape,
  palette,
} from './stickerLayers';

export const freeStickerLayers = {
  star: [
    createShape(
      'M31.5 8.5Q33.5 5.5 35 9L40.5 22L54.5 24.2Q58 25 55.5 27.8L45 37.5L47 52Q47.2 55.8 43.8 54L31.2 47L18 53Q14.6 54.3 15.2 50.8L18.2 36.5L8.5 26Q6.4 23.2 10 22.7L24.5 21.3Z',
      palette.yellow,
    ),
    createShading('M49.5 27.5L41 36L42.5 48.5L32 42.8', palette.gold),
    createHighlight('M16 26.2L26.8 25L31.8 16.5'),
  ],
  heart: [
    createShape(
      'M33 55C22 48 8 38 7.5 24.5C7.2 10 25 6 31.5 19.5C37 5 56 8 56.5 22.5C57 36 43 47 33 55Z',
      palette.red,
    ),
    createShading('M52 23C52 33 42 43 33 49.5', palette.darkRed),
    createHighlight('M13 24Q13.3 17 20 16.2M14 29.2L14.2 29.6'),
  ],
  check: [
    createShape(
      'M7.5 35Q10.5 29.5 15.5 27.5Q21 31.5 25 38Q35 20 50.5 9Q55 12 56.5 16.5Q39 32 29 53.5Q25.5 55.5 22.5 54Q16 42.5 7.5 35Z',
      palette.green,
    ),
    createShading('M26.5 49Q36 30 51 16.5', '#2F955A', 2.8),
    createHighlight('M14.5 33Q18 36 20.5 39.5'),
  ],
  cross: [
    createShape(
      'M10 17.5Q12.5 12 18 10Q25.5 16 32.5 23.5Q39.5 15.5 47 9.5Q52.5 12 54.5 17Q47 23.5 40.5 32Q48 40 53.5 47.5Q51 52.5 45.5 54.5Q39 46.5 32 40.5Q25 47.5 19 54.5Q13.5 52.5 11 47Q17 39 24 32Q17.5 24.5 10 17.5Z',
      palette.red,
    ),
    createShading('M49.5 16.5L36 31.8L48.5 47', palette.darkRed, 2.8),
    createHighlight('M17 16.5L23.5 22.5'),
  ],
  question: [
    createShape(
      'M16 21C16.5 3 47.5 2 48 19.5C48.3 31 36.5 30.5 36.5 40Q31.5 42 26.8 40C25.8 27 37.3 26 37 20C36.5 14 26.5 14.5 26.3 22.3Q20.5 24 16 21Z',
      palette.sky,
    ),
    createShading('M44 19.5C44 27 33.5 28.5 33 37', palette.blue, 2.6),
    createHighlight('M20.5 18Q22.5 11.8 29 11'),
    createShape(createEllipsePath(31.8, 51.3, 6, 5.7), palette.sky),
    createHighlight('M29.3 50.3L30.3 49'),
  ],
  exclamation: [
    createShape(
      'M25 9Q33 4.5 42 9.8Q40.5 26 36 40Q31.8 42 27.5 39.5Q24.5 25 25 9Z',
      palette.orange,
    ),
    createShading('M38 13Q37 26 33.5 36.5', palette.darkOrange, 2.8),
    createHighlight('M29 12.5L29.2 22'),
    createShape(createEllipsePath(31, 51.3, 6, 5.7), palette.orange),
    createHighlight('M28.5 50.3L29.5 49'),
    createLine(
      'M13.5 13L18.5 16.5M13 24L18.5 23.5M53 14.5L48 17.8M52.5 25.5L47 24.8',
    ),
  ],
  lightBulb: [
    createShape('M28 53L36 53Q36 57.5 32 57.5Q28 57.5 28 53Z', palette.ink),
    createShape('M25.5 45L38.5 45L38 52Q32 55 26 52Z', palette.gray),
    createShape(
      'M25 45.5C25 39 17 36.5 17 28C17.5 8.5 47 8.5 47 28C47 36.5 39 39 39 45.5Q32 47.5 25 45.5Z',
      palette.yellow,
    ),
    createShading('M43 27Q43 32 38.5 36.5', palette.gold),
    createHighlight('M21.8 26.5Q22.5 20 28.5 18.2'),
    createLine(
      'M30 45.5L27 31.5L30 34L32 30.5L34 34L37 31.5L34 45.5M26.5 49.3Q32 51.2 37.8 49.2',
      palette.ink,
      1.4,
    ),
    createLine(
      'M7 26L11.5 26.5M13.5 10.5L17 14M32 5.5L32 8.5M50.5 10.5L47 14M57 26L52.5 26.5',
      palette.orange,
      2.4,
    ),
  ],
  flag: [
    createShape(
      'M16.5 13C29 5.5 37 19 55 11.5Q52 18.5 48 24Q52.5 28.5 56 34C40 42 31 29 18.5 37Z',
      palette.red,
    ),
    createShading('M23 31C32 28 40 36 50 32.5', palette.darkRed, 3),
    createHighlight('M22 15.5Q26.5 14 32 15.8'),
    createShape('M12.3 12L16.5 11.7L20 55Q18.3 58.3 15.8 55.4Z', '#D9AE7E'),
    createShape(createEllipsePath(14.2, 9.7, 3.7), palette.yellow),
  ],
  smile: [
    createShape(
      'M32 8C46 7.5 56.5 18.5 56 32.5C55.5 46 45 56.3 31.5 56C18 55.6 7.6 45 8 31.5C8.4 18.5 18.5 8.4 32 8Z',
      palette.yellow,
    ),
    createShading('M51.7 33Q50 49.5 33 51.7', palette.gold),
    createHighlight('M13.8 25Q16.5 17 24.5 13.8'),
    createCheeks(32, 35, 15.5),
    {
      path:
        createEllipsePath(24, 27, 2.3, 3.5) +
        createEllipsePath(40, 26.6, 2.3, 3.5),
      fill: palette.ink,
    },
    createShape(
      'M22.5 36Q32 38 41.5 35.6C40.5 49.5 24 49.5 22.5 36Z',
      palette.ink,
    ),
    { path: 'M27 44Q32 39.5 37.3 43.8Q32.3 47.6 27 44Z', fill: palette.red },
  ],
  clock: [
    createLine(
      'M20 50L15.5 56.5M44 50L48.5 56.5M32 15L32 10M28.5 9.5L35.5 9.5',
      palette.ink,
      2.6,
    ),
    createShape('M9.5 23C4.5 13.5 16 4.5 24 11.5Z', palette.yellow),
    createShape('M54.5 23C59.5 13.5 48 4.5 40 11.5Z', palette.yellow),
    createShape(createEllipsePath(32, 34.5, 20.5, 20), palette.teal),
    createShape(createEllipsePath(32, 34.5, 15, 14.6), palette.cream),
    createLine(
      createRadialPaths('M32 22.6L32 23.8', 4, 32, 34.5).join(''),
      palette.teal,
      1.8,
    ),
    createLine('M26.5 30.5L32 35L39 27.5'),
    createDot(32, 34.8, 2.1, palette.red),
  ],
};
