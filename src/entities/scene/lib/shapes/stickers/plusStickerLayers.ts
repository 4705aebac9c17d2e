import {
  createCheeks,
  createDot,
  createEllipsePath,
  createFace,
  createHighlight,
  createLine,
  createRadialPaths,
  createShading,
  createShape,
  palette,
} from './stickerLayers';

export const plusStickerLayers = {
  cat: [
    createShape(
      'M12 28Q9 18 11.5 10.5Q12.3 8.5 14.5 9.5Q21 12 25 17.5Q32 15.8 39 17.5Q43 12 49.5 9.5Q51.7 8.5 52.5 10.5Q55 18 52 28C60 46 47 54 32 54C17 54 4 46 12 28Z',
      '#F9B063',
    ),
    {
      path: 'M32 32.5C35 39 43 41 43 47.5Q42 52.7 32 53Q22 52.7 21 47.5C21 41 29 39 32 32.5Z',
      fill: palette.cream,
    },
    {
      path: 'M15 14Q19 16 21 19.5Q17.5 21 15 24Q14 19 15 14ZM49 14Q45 16 43 19.5Q46.5 21 49 24Q50 19 49 14Z',
      fill: '#F2849B',
    },
    createLine(
      'M27 20.5L27.8 25M32 19.6L32 26.5M37 20.5L36.2 25',
      palette.darkOrange,
      2.3,
    ),
    createCheeks(32, 40.5, 14),
    createDot(22.5, 34.5, 3),
    createDot(41.5, 34.5, 3),
    createDot(21.6, 33.4, 1, palette.white),
    createDot(40.6, 33.4, 1, palette.white),
    createLine(
      'M27 43.3Q30 46.8 32 42Q34 46.8 37 43.3M5.5 37L13 38.5M6.5 45L13.5 43M58.5 37L51 38.5M57.5 45L50.5 43',
      palette.ink,
      1.5,
    ),
    {
      ...createShape(
        'M29.6 39Q32 38 34.4 39Q33.6 41.2 32 41.7Q30.4 41.2 29.6 39Z',
        '#F2849B',
      ),
      strokeWidth: 1.2,
    },
  ],
  flower: [
    createShape(
      'M32.5 55C34.5 46 44 44.5 51 46.5C48 55 40 57.5 32.5 55Z',
      palette.green,
    ),
    createShape(
      'M31.5 55C29 47.5 21 46 15 48C18 55 25 57 31.5 55Z',
      palette.lime,
    ),
    createLine('M32 38Q31 48 32.3 57.5', palette.ink, 2.4),
    createLine('M34 54.3L43.5 50M30 54.3L22.5 51', palette.ink, 1.2),
    ...createRadialPaths(
      'M32 25.5C22 19 21.5 8.5 29 6L32 8.8L35 6C42.5 8.5 42 19 32 25.5Z',
      5,
      32,
      25.5,
    ).map(path => createShape(path, palette.pink)),
    createLine(
      createRadialPaths('M32 17.5L32 13.8', 5, 32, 25.5).join(''),
      '#DD5F98',
      1.8,
    ),
    createShape(createEllipsePath(32, 25.5, 5.8), palette.yellow),
    createHighlight('M29.5 24.6L30.8 23.2'),
  ],
  coffee: [
    { path: 'M20 10L39 10L39 26L20 26Z', fill: palette.white },
    createShape('M7.5 50Q30 45 52.5 50C49 58.5 11 58.5 7.5 50Z', palette.cream),
    createShape(
      'M46 28.5C61 24.5 61.5 45 42 45L44 40.3C54.5 39.5 54 31 46.5 33.3Z',
      palette.teal,
    ),
    createShape(
      'M11 26L48 26C48.5 42 42 51.5 29.5 51.5C17 51.5 10.5 42 11 26Z',
      palette.teal,
    ),
    createShading('M43.5 35Q41 46.5 32 47.5', '#1E8C84', 3),
    createShape(createEllipsePath(29.5, 26, 18.5, 5.4), palette.cream),
    { path: createEllipsePath(29.5, 26.5, 14.5, 2.9), fill: palette.brown },
    {
      path: 'M29.5 45C21 40 24.5 33.8 29.5 37.6C34.5 33.8 38 40 29.5 45Z',
      fill: palette.cream,
    },
    createHighlight('M15.6 34.5Q16.3 39 18.5 42'),
    createLine(
      'M21.5 16.5C18.5 13.5 24 12 21.5 9M30 16C26 12 33.5 10 30 6M38 16.5C35 13.5 40.5 12 38 9',
      '#B0835B',
    ),
  ],
  book: [
    createShape(
      'M6 19L58 19L58 51Q46 49 36.5 52Q32 55 27.5 52Q18 49 6 51Z',
      palette.blue,
    ),
    createShape('M39 44L45.5 43L46 57L42.6 54.3L39.5 57.5Z', palette.red),
    createShape('M32 17.5Q23 10 10 13L10 45.5Q23 42.5 32 49Z', palette.cream),
    createShape('M32 17.5Q41 10 54 13L54 45.5Q41 42.5 32 49Z', palette.white),
    createShading('M29.2 19.5L29.2 43.5', '#E8CF9C', 2.6),
    createLine(
      'M14.5 20Q20.5 19 26 22M14.5 26Q20.5 25 26 28M14.5 32Q20.5 31 26 34M14.5 38Q18 37.5 21.5 38.2M37.5 39.5Q43 36.7 49.5 37.7',
      '#8792A1',
      1.5,
    ),
    {
      ...createShape(
        'M43 19L45 23.5L49.8 23.6L46.3 27L47.4 31.7L43.2 29.5L39 32.4L39.8 27.5L36.3 24.6L41 23.8Z',
        palette.yellow,
      ),
      strokeWidth: 1.4,
    },
  ],
  rocket: [
    createShape(
      'M18 39C10 41 8 49 7.5 56.5C15 56 23 54 25 46Z',
      palette.orange,
    ),
    {
      path: 'M19 42Q13.5 44.5 12.8 51.2Q19.5 50.5 22 45Z',
      fill: palette.yellow,
    },
    createShape('M27 20Q13 19 7.5 33Q14 31 20 34Z', palette.red),
    createShape('M44 37Q45 51 31 56.5Q33 50 30 44Z', palette.red),
    createShape(
      'M16.5 37C23 18 38 7 56.5 7.5C57 26 46 41 27 47.5Q20 44 16.5 37Z',
      palette.white,
    ),
    createShading('M49.5 25.5Q42 38 27.5 43.5', '#B9D3E8'),
    createShape(
      'M41.5 9.7Q49 7.3 56.5 7.5Q56.7 15 54.3 22.5Q45 19 41.5 9.7Z',
      palette.red,
    ),
    createShape(createEllipsePath(37.5, 26.5, 6.2), palette.sky),
    createHighlight('M34.7 26Q35 24 37 23.6'),
    createShape('M28.5 35.5Q26.5 43 18.5 45.5Q21 37.5 28.5 35.5Z', palette.red),
  ],
  crown: [
    createShape(
      'M14 46L9.5 22Q15.5 30.5 22 32Q29 25 32 14.5Q35 25 42 32Q48.5 30.5 54.5 22L50 46Z',
      palette.yellow,
    ),
    createShading('M48.5 33.5L47 41.5', palette.gold),
    createHighlight('M15.8 34L17 40'),
    createShape(
      'M13 45.5Q32 42 51 45.5Q52.5 49.5 50.5 53.5Q32 50.5 13.5 53.5Q11.5 49.5 13 45.5Z',
      palette.gold,
    ),
    {
      ...createShape('M32 28.5L36.5 34.5L32 40.3L27.5 34.5Z', palette.red),
      strokeWidth: 1.6,
    },
    createShape(
      createEllipsePath(9.5, 19.5, 3.5) + createEllipsePath(54.5, 19.5, 3.5),
      palette.sky,
    ),
    createShape(createEllipsePath(32, 12, 4), palette.pink),
    createDot(21, 48.4, 1.6, palette.white),
    createDot(32, 47.8, 1.6, palette.white),
    createDot(43, 48.4, 1.6, palette.white),
  ],
  fire: [
    createShape(
      'M30.5 6C39.5 10 44 18 43.5 26Q47.5 24 48.5 19.5C59 35 54 57 32 57C11 57 6 38 16 24Q17 28.5 20 30C19 19 32 17 30.5 6Z',
      palette.red,
    ),
    {
      path: 'M33.5 19C39 24 39.5 29 39 35Q44 34 46.5 30.5C50 43 44.5 53.5 32 53.5C21 53.5 14.5 46 16.8 35.5Q20 38 24 37.5C22.5 29 32 27 33.5 19Z',
      fill: palette.orange,
    },
    {
      path: 'M32.5 32C36 37.5 42.5 40 42 46C41 56 22.5 56 22 46C22 40 30.5 38 32.5 32Z',
      fill: palette.yellow,
    },
    ...createFace(32, 44.5),
  ],
  sun: [
    { path: createEllipsePath(32, 32, 21), fill: palette.white },
    createShape(
      createRadialPaths(
        'M27 17Q28.5 10.5 32.5 6Q36 11 37 17Z',
        10,
        32,
        32,
      ).join(''),
      palette.orange,
    ),
    createShape(createEllipsePath(32, 32, 16.5), palette.yellow),
    createShading('M43 38.5Q40 44 33.5 44.8', palette.gold, 3),
    createHighlight('M20.5 27Q22.5 22 27.5 20.3'),
    ...createFace(32, 31),
  ],
  rainCloud: [
    { path: 'M17 38L48 38L46 50L18 50Z', fill: palette.white },
    createShape(
      'M17 38.5C3.5 38.5 3 21.5 15.5 20.5C15.5 5.5 36.5 3 41 16C48 13 54 18 52.5 23.5C61.5 26.5 59 38.5 49 38.5Q33 39.7 17 38.5Z',
      palette.paleSky,
    ),
    createShading('M15 34.8Q32 36.2 48.5 34.8Q53.5 34 53.7 30', '#A9D0EC', 3),
    createHighlight('M20.3 19Q21.5 13 27.5 12'),
    ...createFace(31, 25),
    {
      ...createShape(
        'M20.5 43C23.5 50 21 53 18 52.5C14.5 51.8 14 47.5 20.5 43ZM33.5 47.5C36.5 54.5 34 57.5 31 57C27.5 56.3 27 52 33.5 47.5ZM46.5 43C49.5 50 47 53 44 52.5C40.5 51.8 40 47.5 46.5 43Z',
        palette.sky,
      ),
      strokeWidth: 1.7,
    },
  ],
  music: [
    { path: 'M24 20L50 16L50 44L24 48Z', fill: palette.white },
    createShape(
      'M22 14.5Q38 9 54 7.5L54.5 42C54.5 53 37 55 36.5 46C36.3 40 44 36.5 49.5 39L49.2 20Q38 21.3 27 25L27.5 47.5C27.5 58.5 10 60 9.5 51.5C9.3 45.5 17 42 22.5 44.5Z',
      palette.violet,
    ),
    createShading(
      'M23.5 49Q22 53 17 53.3M50.5 43.5Q49 47.5 44 48',
      '#7354C7',
      2.6,
    ),
    createHighlight(
      'M27 17.6Q33 15.5 39 14.4M13.6 50Q14.5 48 16.8 47.4M40.6 44.5Q41.5 42.5 43.8 42',
    ),
    {
      ...createShape(
        'M12 20Q13 25.5 17.5 26.5Q13 27.5 12 33Q11 27.5 6.5 26.5Q11 25.5 12 20Z',
        palette.yellow,
      ),
      strokeWidth: 1.5,
    },
  ],
  gift: [
    createShape('M12.5 31L51.5 31L50.5 55.5Q32 57 13.5 55.5Z', palette.sky),
    createShading('M15.5 35L48.5 35', palette.blue, 3),
    ...[
      [18.5, 42],
      [23, 50],
      [41.5, 42.5],
      [45.5, 50.5],
    ].map(([x = 0, y = 0]) => createDot(x, y, 1.8, palette.white)),
    createShape('M9 22Q32 20.5 55 22L54.6 32Q32 33 9.4 32Z', palette.sky),
    createHighlight('M13.5 26.2L20.5 25.8'),
    createShape('M27.5 21.3L36.5 21.3L36.2 56.2L27.8 56.2Z', palette.red),
    createShape(
      'M32 20C27 4 13 5.5 15 14.5C16.5 20.5 25 21 32 20ZM32 20C37 4 51 5.5 49 14.5C47.5 20.5 39 21 32 20Z',
      palette.red,
    ),
    createLine(
      'M29 18.3Q25.5 14.5 22 14M35 18.3Q38.5 14.5 42 14M28 32.5L36 32.5',
      palette.ink,
      1.4,
    ),
    createShape(createEllipsePath(32, 19, 4, 3.6), palette.darkRed),
  ],
  trophy: [
    createShape(
      'M18 12.5C1 9 2 34 23 34L21 29.5C9 28 8.5 15.5 18 17.3ZM46 12.5C63 9 62 34 41 34L43 29.5C55 28 55.5 15.5 46 17.3Z',
      palette.gold,
    ),
    createShape(
      'M29 38L35 38Q34.5 45 40 48.5L24 48.5Q29.5 45 29 38Z',
      palette.gold,
    ),
    createShape(
      'M16.5 8Q32 6.5 47.5 8C48 27 43 39.5 32 39.5C21 39.5 16 27 16.5 8Z',
      palette.yellow,
    ),
    createShading('M43.5 12.5Q43 32 34 35.5', palette.gold, 3),
    createHighlight('M21 12.5Q21 19 22.3 24'),
    {
      ...createShape(
        'M32 14L34.2 18.6L39 19.3L35.5 22.8L36.3 27.6L32 25.3L27.7 27.6L28.5 22.8L25 19.3L29.8 18.6Z',
        palette.white,
      ),
      strokeWidth: 1.4,
    },
    createShape('M20.5 48Q32 47.2 43.5 48L45 56.5Q32 57.3 19 56.5Z', '#B0835B'),
    createLine('M28 52.3L36 52.3', palette.cream, 2.6),
  ],
};
