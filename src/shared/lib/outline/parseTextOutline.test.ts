import { MAX_NODE_COUNT, MAX_NODE_TEXT_LENGTH } from '@abstract/records/limits';

import { parseTextOutline } from './parseTextOutline';
import { listNoteTexts, listRows } from './testing/outlineHelpers';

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
    ['numbers', '1. Food\n  1) Rice\n    10. Brown\n2. Gear'],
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
    ];
    expect(parseRows(lines.join('\n'))).toEqual(lines);
  });

  it('continues long text in child nodes without splitting an emoji', () => {
    const prefix = 'a'.repeat(MAX_NODE_TEXT_LENGTH - 3);
    expect(parseRows(`${prefix}👩🏽‍🔬 end\n\tChild`)).toEqual([
      prefix,
      '>👩🏽‍🔬 end',
      '>Child',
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

  it('keeps paragraphs, quotes, code, tables and footnotes as child nodes', () => {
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
      '>># comment\n  - flag',
      '>A | B',
      '>1 | 2',
      '>[^1]: 脚注',
      '>Centred',
    ]);
  });

  it('removes formatting and comments, and keeps unknown tags', () => {
    expect(
      parseRows(
        '# **Bold** `code`\n- <b>List</b><String>\n<!--\n- hidden\n\n-->\n- [TODO]: call',
      ),
    ).toEqual(['Bold code', '>List<String>', '>[TODO]: call']);
  });

  it('keeps web addresses on notes, and reports images and file links', () => {
    const { nodes, omissions } = parseTextOutline(
      '# [Docs][d] <https://b.example>\n![](a.png)\n- ![Chart](b.png) [file](c.pdf)\n\n[d]: https://a.example',
    );
    expect(listRows(nodes)).toEqual(['Docs https://b.example', '>Chart file']);
    expect(listNoteTexts(nodes[0])).toEqual(['https://a.example']);
    expect(omissions.sort()).toEqual(['fileLink', 'image', 'image']);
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

  it('takes the document title from front matter', () => {
    expect(parseTextOutline('---\ntitle: "Plan: B"\n---\n- a\n- b').title).toBe(
      'Plan: B',
    );
  });
});
