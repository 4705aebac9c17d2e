import { MAX_DETAILS_LENGTH, MAX_NODE_COUNT } from '@abstract/records/limits';

import { parseTextOutline } from './parseTextOutline';
import { listDetails, listRows } from './testing/outlineHelpers';

const EXPECTED_ROWS = ['Food', '>Rice', '>>Brown', 'Gear'];

function parseRows(text, hasMarkdownExtension = false) {
  return listRows(parseTextOutline(text, hasMarkdownExtension).nodes);
}

describe.each([false, true])('with hasMarkdownExtension %s', hasExtension => {
  it.each([
    ['tabs', 'Food\n\tRice\n\t\tBrown\nGear'],
    ['CRLF and a BOM', '\uFEFFFood\r\n\tRice\r\n\t\tBrown\r\nGear\r\n'],
    ['CR', 'Food\r\tRice\r\t\tBrown\rGear'],
    ['U+3000', 'Food\n\u3000Rice\n\u3000\u3000Brown\nGear'],
    [
      'no-break spaces',
      '- Food\n\u00A0-\u00A0Rice\n\u00A0\u00A0- Brown\n- Gear',
    ],
    ['an indented first line', '    Food\n      Rice\n\t\tBrown\n\tGear'],
    ['one space', '- Food\n - Rice\n  - Brown\n- Gear'],
    [
      'eight spaces',
      `* Food\n${' '.repeat(8)}+ Rice\n${' '.repeat(16)}- Brown\n* Gear`,
    ],
    ['numbers', '1. Food\n  1) Rice\n    1. Brown\n2. Gear'],
    ['blank lines', '\n\n- Food  \n\n \n\t- Rice\n\n\t\t- Brown\n\n- Gear\n\n'],
    [
      'front matter',
      '---\ntags:\n  - trip\n---\n- Food\n  - Rice\n    - Brown\n- Gear',
    ],
    [
      'thematic breaks',
      '---\n- Food\n  - Rice\n    - Brown\n---\n- Gear\n* * *',
    ],
  ])('reads %s', (_description, text) => {
    expect(parseRows(text, hasExtension)).toEqual(EXPECTED_ROWS);
  });
});

describe('indented text', () => {
  it.each([
    '・Food\n\u3000・Rice\n\u3000\u3000１．Brown\n・Gear',
    '•\tFood\no\tRice\n\uF0A7\tBrown\n•\tGear',
    '1. Food\n1.1. Rice\n1.1.1. Brown\n2. Gear',
    'Food\n- Rice\n  - Brown\nGear',
    '·      Food\no   Rice\n§  Brown\n·      Gear',
    '1.\tFood\na.\tRice\ni.\tBrown\n2.\tGear',
    '1. Food\n   a. Rice\n      i. Brown\n2. Gear',
    'I.\tFood\nA.\tRice\n1.\tBrown\nII.\tGear',
    '1\tFood\n1.1\tRice\n1.1.1\tBrown\n2\tGear',
    '1. Food\n1.1 Rice\n- Brown\n2. Gear',
    '1. Food\nRice\n- Brown\n2. Gear',
    '１．Food\n（１）Rice\n①Brown\n２．Gear',
    '１\u3000Food\n(1) Rice\nア．Brown\n２\u3000Gear',
    '■Food\n○Rice\n・Brown\n■Gear',
    '○Food\n・Rice\n- Brown\n〇Gear',
    'Food\n└── Rice\n    └── Brown\nGear',
  ])('nests the bullets of %j', text => {
    expect(parseRows(text)).toEqual(EXPECTED_ROWS);
  });

  it('keeps text that only resembles a bullet or markup', () => {
    const lines = [
      '-5°C',
      '1.5 litres',
      '１．５倍',
      'a*b*c',
      '<b>',
      '#tag',
      'o clock',
      '1914. War begins',
      '1915. Gallipoli',
      '1 egg',
      '2 apples',
      '(555) 123-4567',
      'Q. Why?',
      'A. Lincoln',
      '①と②の違い',
      '○○さん',
      '○月○日',
      '・・・',
    ];
    expect(parseRows(lines.join('\n'))).toEqual(lines);
  });

  it('removes four-digit numbers that continue a sequence', () => {
    const lines = Array.from({ length: 1200 }, (_, index) => `${index + 1}. a`);
    expect(new Set(parseRows(lines.join('\n')))).toEqual(new Set(['a']));
  });

  it.each([
    ['1. A\n  + B\n* C\n2. D', ['1. A', '>B', 'C', '2. D']],
    ['1. A\n- B\n2. C\n- D', ['A', '>B', 'C', '>D']],
    ['h.\tFood\ni.\tGear', ['h. Food', 'i. Gear']],
    [
      'Dough\n\t1 kg rye\n\t2 eggs\n\t1.1 litres water',
      ['Dough', '>1 kg rye', '>2 eggs', '>1.1 litres water'],
    ],
    ['1 Scope\n1.1 Terms\n2 Method', ['1 Scope', '>1.1 Terms', '2 Method']],
    ['1. Mai\n2. Mai\n5. Mai', ['1. Mai', '2. Mai', '5. Mai']],
    ['1. Mai', ['1. Mai']],
    ['Name:\tAda\n•\tFood\n•\tGear', ['Name:\tAda', '>Food', '>Gear']],
    ['o\tRice\n•\tGear\no\tTent', ['Rice', 'Gear', '>Tent']],
    ['- Food\n  "note"\n  - Rice', ['Food', '>"note"', '>Rice']],
    [
      '【議題】\n■日程\n※雨天中止\n■予算\n【次回】',
      ['【議題】', '>日程', '>>※雨天中止', '>予算', '【次回】'],
    ],
    ['Stock\n# of chairs\nLamps', ['Stock', '# of chairs', 'Lamps']],
    [
      '---\nAgenda: Monday\n- Budget\n---\nNotes',
      ['Agenda: Monday', '>Budget', 'Notes'],
    ],
  ])('resolves the ambiguous structure of %j', (text, expectedRows) => {
    expect(parseRows(text)).toEqual(expectedRows);
  });

  it('keeps long text in details, and continues it without splitting an emoji', () => {
    const prefix = 'a'.repeat(MAX_DETAILS_LENGTH - 3);
    expect(parseTextOutline(`${prefix}👩🏽‍🔬 end\n\tChild`).nodes).toMatchObject([
      {
        text: `${'a'.repeat(80)}…`,
        details: prefix,
        children: [{ details: '👩🏽‍🔬 end' }, { text: 'Child' }],
      },
    ]);
  });

  it.each([
    ['nodeCountLimit', 'a\n'.repeat(MAX_NODE_COUNT + 1)],
    [
      'nodeDepthLimit',
      Array.from({ length: 300 }, (_, depth) => `${' '.repeat(depth)}a`).join(
        '\n',
      ),
    ],
  ])('rejects input over %s', (reason, text) => {
    expect(() => parseTextOutline(text)).toThrow(
      expect.objectContaining({ reason }),
    );
  });
});

describe('Markdown', () => {
  it('nests headings by level, and lists under the last heading', () => {
    expect(
      parseRows('Trip\n====\n### Food\n\t- Rice\n\t\t- ## Brown\n## Gear ##'),
    ).toEqual(['Trip', '>Food', '>>Rice', '>>>Brown', '>Gear']);
  });

  it('keeps code as details, and other blocks as child nodes', () => {
    const text = [
      '# Notes',
      'First',
      'paragraph.',
      '',
      '> Quoted',
      '',
      '- Item',
      '',
      '  Detail',
      '',
      '  ```sh',
      '  # comment',
      '    - flag',
      '  ```',
      '',
      '| A | B |',
      '|---|---|',
      '| 1 | 2 |',
      '',
      '[^1]: 脚注',
      '',
      '<p align="center">Centred</p>',
    ].join('\n');
    expect(parseRows(text)).toEqual([
      'Notes',
      '>First paragraph.',
      '>Quoted',
      '>Item',
      '>>Detail',
      '>A | B',
      '>1 | 2',
      '>[^1]: 脚注',
      '>Centred',
    ]);
    expect(
      parseTextOutline(text).nodes[0].children[2].children[0].details,
    ).toBe('# comment\n  - flag');
  });

  it('removes formatting and comments, and keeps unknown tags', () => {
    expect(
      parseRows(
        '# **Bold** `code`\n- <b>List</b><String>\n<!--\n- hidden\n\n-->\n- [TODO]: call',
      ),
    ).toEqual(['Bold code', '>List<String>', '>[TODO]: call']);
  });

  it('keeps web addresses as links, and reports images and file links', () => {
    const { nodes, omissions } = parseTextOutline(
      '# [Docs][d] <https://b.example>\n![](a.png)\n- ![Chart](b.png) [file](c.pdf)\n\n[d]: https://a.example',
    );
    expect(listRows(nodes)).toEqual(['Docs https://b.example', '>Chart file']);
    expect(nodes[0].linkUrl).toBe('https://a.example');
    expect(omissions.sort()).toEqual(['fileLink', 'image', 'image']);
  });

  it.each([
    ['- **Food**\n  - *Rice*', ['Food', '>Rice']],
    ['Food\n- **Rice**\nGear', ['Food', '>Rice', 'Gear']],
    [
      '# A\n**Pros**\n- Fast\n\nCons:\n\n- Loud\n\nText.\n- Item',
      ['A', '>Pros', '>>Fast', '>Cons:', '>>Loud', '>Text.', '>Item'],
    ],
    ['- [[Cell wall|Wall]] and [[Nucleus]]', ['Wall and Nucleus']],
    ['# A\n- 2*3*4\n- 2. Act', ['A', '>2*3*4', '>2. Act']],
    ['# A\nTags: trip\nStatus: open', ['A', '>Tags: trip\nStatus: open']],
    ['# A\n<aside>\nBook early\n\n</aside>', ['A', '>Book early']],
    ['# A\n> - Food\n>   - Rice', ['A', '>Food', '>>Rice']],
    ['# A\n1. Food\n   a. Rice', ['A', '>Food', '>>Rice']],
    ['# 果物\n・りんご\n\u3000・ふじ', ['果物', '>りんご', '>>ふじ']],
    ['# **注意：**これは**「重要」**です', ['注意：これは「重要」です']],
    [
      '# A\n3. Oktober Feier\n31. Dezember',
      ['A', '>3. Oktober Feier', '>31. Dezember'],
    ],
    ['# A\nIntro.\n\n1. Mix\n2. Bake', ['A', '>Intro.', '>1. Mix', '>2. Bake']],
    [
      '# A\n- Use <span> or **<b>**\n- <div>\n- </div>\n- <script> **x**',
      ['A', '>Use <span> or <b>', '><div>', '></div>', '><script> x'],
    ],
    [
      '# A\n<details><summary>More</summary>\n\n- Food\n\n</details>',
      ['A', '>More', '>Food'],
    ],
    [
      '# A\n- 2<sup>16</sup>\n- On ~~May~~ June\n- ~~Tent~~',
      ['A', '>2¹⁶', '>On ~~May~~ June', '>Tent'],
    ],
    ['# A\n- [x] Tent\n- [ ] **Pegs**', ['A', '>[x] Tent', '>[ ] Pegs']],
    [
      '# A\nSaw **Bo**\n\n# B\n\u3000Lunch\nRent',
      ['A', '>Saw Bo', 'B', '>Lunch', '>Rent'],
    ],
    [
      '# A\nFood\n\tRice\n\tTea\nGear',
      ['A', '>Food', '>>Rice', '>>Tea', '>Gear'],
    ],
    [
      '# A\n\nTips:\n\n- Eat\nSlowly.\n- Run\nDaily.\n## B',
      ['A', '>Tips:', '>>Eat\nSlowly.', '>>Run\nDaily.', '>B'],
    ],
    [
      '# A\nPros:\n- Fast\nCons:\n- Loud',
      ['A', '>Pros:', '>>Fast', '>Cons:', '>>Loud'],
    ],
    ['# A\n- \\[1\\] costs $5 or **$6**', ['A', '>[1] costs $5 or $6']],
    ['- 1. **Mai**\n- 2. Mai', ['1. Mai', '2. Mai']],
    ['# A\n- 1. Mai\n- 1. Juni', ['A', '>1. Mai', '>1. Juni']],
    ['# A\n- Food\n  id:: 64a1-b2c3', ['A', '>Food']],
  ])('reads the dialect of %j', (text, expectedRows) => {
    expect(parseRows(text)).toEqual(expectedRows);
  });

  it('links the first address that can be opened, and keeps the others as details', () => {
    const { nodes } = parseTextOutline(
      '# [a](ftp://a.example) [b](https://b.example/x%20y) [c](https://c.example)',
    );
    expect(nodes).toMatchObject([
      {
        linkUrl: 'https://b.example/x%20y',
        details: 'ftp://a.example\nhttps://c.example',
        children: [],
      },
    ]);
  });

  it('reports an embedded image', () => {
    const { nodes, omissions } = parseTextOutline('# A\n![[Photo 1.png|300]]');
    expect([listRows(nodes), omissions]).toEqual([['A'], ['image']]);
  });

  it('keeps a TeX formula verbatim, and accepts U+3000 after a heading marker', () => {
    const formula = '$\\int a*b*c \\, dx$';
    expect(parseRows(`#\u3000積分\n- ${formula}`)).toEqual([
      '積分',
      `>${formula}`,
    ]);
  });

  it('rejects a document of a million paragraphs', () => {
    expect(() =>
      parseTextOutline('*text*\n\n'.repeat(1_000_000), true),
    ).toThrow(expect.objectContaining({ reason: 'nodeCountLimit' }));
  });

  it.each([
    String.raw`\(\{x_1, y_1\}\)`,
    String.raw`\(\bar{x}_{i} + y_{j}\)`,
    String.raw`\[x \\ y\]`,
    '$x^* + y^*$',
    '$$\nx_1\n- y_1\n$$',
    '\\[\nx_1\n+ y_1\n\\]',
  ])('keeps the formula %j as written', formula => {
    expect(parseRows(`# A\n${formula}`)).toEqual(['A', `>${formula}`]);
  });

  it.each(['1. Mix\n2. Bake', '1. Mix\n1. Bake'])(
    'keeps the numbering of %j, and counts a comment',
    list => {
      const { nodes, omissions } = parseTextOutline(
        `# A <!-- draft -->\n${list}`,
      );
      expect(listRows(nodes)).toEqual(['A', '>Mix', '>Bake']);
      expect(nodes[0].hasNumberedChildren).toBe(true);
      expect(omissions).toEqual(['comment']);
    },
  );

  it.each([
    ['- a\n- b', ['Plan: B', '>a', '>b'], ['Q: Why?']],
    ['# Cards', ['Cards'], ['Q: Why?', 'Plan: B']],
    ['', ['Plan: B'], ['Q: Why?']],
  ])('keeps the front matter above %j', (body, expectedRows, expectedNotes) => {
    const { nodes } = parseTextOutline(
      `---\ntitle: "Plan: B"\nmarkmap:\n  zoom: 2\nQ: Why?\n---\n${body}`,
    );
    expect(listRows(nodes)).toEqual(expectedRows);
    expect(listDetails(nodes[0])).toEqual(expectedNotes);
  });
});

it.each([
  ['Veg\tLeek\n\tKale\n"one\n- two"', ['Veg', '>Leek', '>Kale', 'one\n- two']],
  [
    'Veg\tLeek\t2\r\nVeg\tKale\t2\r\n\t\t\r\n',
    ['Veg', '>Leek', '>>2', '>Kale', '>>2'],
  ],
  ['#\tTitle\n1\t"Emma"', ['#', '>Title', '1', '>"Emma"']],
  ['Nail\t"2 inch\nScrew\t3', ['Nail', '>"2 inch', 'Screw', '>3']],
])('reads the spreadsheet cells %j', (text, expectedRows) => {
  expect(parseRows(text)).toEqual(expectedRows);
});

it('reads OPML', () => {
  expect(
    parseRows(
      '<?xml version="1.0"?>\n<opml><body><outline text="Food"><outline text="Rice"/></outline></body></opml>',
    ),
  ).toEqual(['Food', '>Rice']);
});

it.each([
  '# Exam\n- ~~Monday~~',
  '- Exam\n  - [x] ~~Monday~~',
  'Exam\n\t~~Monday~~',
  'Exam\t~~Monday~~',
])('converts the tildes of %j to a style', text => {
  expect(parseTextOutline(text).nodes[0].children).toMatchObject([
    { text: 'Monday', textStyles: ['strikethrough'] },
  ]);
});

it.each(['~~ Menu ~~', '~~~Menu~~~', '~~May~~ or ~~June~~', '~5 to ~~8'])(
  'keeps the tildes of %j',
  text => expect(parseRows(`A\n\t${text}`)).toEqual(['A', `>${text}`]),
);
