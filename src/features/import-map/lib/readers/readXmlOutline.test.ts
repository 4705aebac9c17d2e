import { convertSourceOutline } from '@shared/lib/outline/convertSourceOutline';
import {
  listDetails,
  listRows,
} from '@shared/lib/outline/testing/outlineHelpers';

import { readXmlOutline } from './readXmlOutline';

const parseXmlOutline = text => convertSourceOutline(readXmlOutline(text));
const wrapOpml = body =>
  `<opml><head><title>plans/Trip.opml</title></head><body>${body}</body></opml>`;
const parseMap = content =>
  parseXmlOutline(`<map><node ID="root" TEXT="Root">${content}</node></map>`);

describe('OPML', () => {
  it('reads the title and nested outlines', () => {
    const { nodes } = parseXmlOutline(
      `\n<?xml version="1.0"?>${wrapOpml('<outline text="007"><outline title="true"/></outline><outline text="B"/>')}`.replace(
        'plans/Trip.opml',
        'Trip',
      ),
    );
    expect(listRows(nodes)).toEqual(['Trip', '>007', '>>true', '>B']);
  });

  it.each([
    ['A&nbsp;B', 'A\u00A0B'],
    ['A &amp;amp; B&#10;C', 'A & B\nC'],
    ['x &amp;lt; 3 -&amp;gt; small', 'x < 3 -> small'],
    ['a.example/?b=1&amp;copy=2', 'a.example/?b=1&copy=2'],
    ['&lt;b title=&quot;a&gt;b&quot;&gt;Set&lt;/b&gt;&lt;T&gt;', 'Set<T>'],
    ['&lt;b&gt;A &amp;amp; B&lt;/b&gt;', 'A & B'],
    ['The &lt;b&gt; tag', 'The <b> tag'],
  ])('decodes text %s', (text, expected) => {
    expect(
      parseXmlOutline(wrapOpml(`<outline text="${text}"/>`)).nodes[0].text,
    ).toBe(expected);
  });

  it('converts short and long notes to details', () => {
    const paragraph = 'word '.repeat(30).trim();
    const { nodes } = parseXmlOutline(
      wrapOpml(
        `<outline text="A" _note="Short"/><outline text="B" _note="${paragraph}&#10;&#10;${paragraph}"/>`,
      ),
    );
    expect(nodes.map(listDetails)).toEqual([['Short'], [paragraph, paragraph]]);
    expect(listRows(nodes)).toEqual(['A', 'B']);
  });

  it('reads task and fold states, and counts columns', () => {
    const { nodes, omissions } = parseXmlOutline(
      wrapOpml(`<outline text="A" _complete="true"/><outline text="B" _status="checked"/>
        <outline text="C" checkbox="true" collapsed="true" Cost="5"><outline text="D" complete="true"/></outline>`),
    );
    expect(listRows(nodes)).toEqual(['[x] A', '[x] B', '[ ] C', '>[x] D']);
    expect(nodes[2].collapsed).toBe(true);
    expect(omissions).toEqual(['attribute']);
  });

  it('does not expand declared entities', () => {
    const { nodes } = parseXmlOutline(
      `<!DOCTYPE opml [<!ENTITY custom "expanded">]>${wrapOpml('<outline text="&custom;"/>')}`,
    );
    expect(listRows(nodes)).toEqual(['&custom;']);
  });
});

describe('FreeMind and Freeplane', () => {
  it('reads a node that has only richcontent', () => {
    const { nodes, omissions } = parseMap(`<node><richcontent TYPE="NODE"><html>
      <head><style>p {}</style></head><body><p>
        Cell <b>wall</b></p><img src="a.png"/></body></html></richcontent>
      <richcontent TYPE="NOTE"><p>One</p><p><![CDATA[&lt;]]></p></richcontent><icon BUILTIN="penguin"/></node>`);
    expect(listRows(nodes)).toEqual(['Root', '>Cell wall']);
    expect(listDetails(nodes[0].children[0])).toEqual(['One\n&lt;']);
    expect(omissions).toEqual(['image', 'icon']);
  });

  it.each([
    [
      '<p>6 x 10<sup>-23</sup> CO<sub>2</sub> e<sup>ix</sup> 1<sup>st</sup></p>',
      '6 x 10⁻²³ CO₂ e^(ix) 1st',
    ],
    ['<p>On <strike>May <b>1</b></strike> June 1</p>', 'On ~~May 1~~ June 1'],
    [
      '<table><tr><td>a</td> <td>b</td></tr><tr><td>c</td></tr></table>',
      'a | b\nc',
    ],
    ['<img src="figures/leaf.png"/>', 'Picture: leaf.png'],
  ])('reads the rich text %s', (html, expected) => {
    const { nodes } = parseMap(
      `<node><richcontent><html><body>${html}</body></html></richcontent></node>`,
    );
    expect(nodes[0].children[0].text).toBe(expected);
  });

  it('carries over colours, icons, bold, clouds and numbering', () => {
    const { nodes, omissions } = parseMap(`
      <node TEXT="A" COLOR="#000000" BACKGROUND_COLOR="#ccffcc"><cloud/><font BOLD="true"/><icon BUILTIN="idea"/>
        <node TEXT="B" COLOR="#006600"/><node TEXT="C" NUMBERED="true"><edge COLOR="#990000"/></node></node>`);
    expect(nodes[0].children[0]).toMatchObject({
      markerColor: 'green',
      textStyles: ['bold'],
      hasBoundary: true,
      hasNumberedChildren: true,
      decorations: [{ stickerId: 'lightBulb' }],
      children: [{ markerColor: undefined }, { markerColor: 'red' }],
    });
    expect(omissions).toEqual([]);
  });

  it('reads sides, folds, attributes, clones and surrogate references', () => {
    const { nodes } = parseMap(`
      <node ID="a" TEXT="&#xd83d;&#xde00;" POSITION="left" FOLDED="true">
        <attribute NAME="Cost" VALUE="5"/><node TREE_ID="root"/></node>`);
    expect(listRows(nodes)).toEqual(['Root', '>😀', '>>Root']);
    expect(nodes[0].children[0]).toMatchObject({
      side: 'L',
      collapsed: true,
      details: 'Cost: 5',
    });
  });

  it('keeps the label of a relation that is too long or not allowed', () => {
    const label = 'x'.repeat(45);
    const { nodes, relations, omissions } = parseMap(`
      <node ID="a" TEXT="A"><arrowlink DESTINATION="b" MIDDLE_LABEL="${label}"/>
        <arrowlink DESTINATION="root" MIDDLE_LABEL="to parent"/></node>
      <node ID="b" TEXT="B" LINK="#a"/>`);
    expect(relations).toEqual([
      { fromKey: 'a', toKey: 'b', label: `${'x'.repeat(39)}…` },
      { fromKey: 'b', toKey: 'a', label: '' },
    ]);
    expect(listRows(nodes)).toEqual(['Root', '>A', '>B']);
    expect(listDetails(nodes[0].children[0])).toEqual([label, 'to parent']);
    expect(omissions).toEqual(['relation']);
  });
});

it.each([
  ['corrupt', '<opml><body><outline text="A"/>'],
  ['encrypted', '<map><node TEXT="Secret" ENCRYPTED_CONTENT="abc"/></map>'],
  ['unsupportedFormat', '<rss/>'],
  [
    'nodeDepthLimit',
    wrapOpml('<outline>'.repeat(300) + '</outline>'.repeat(300)),
  ],
  [
    'nodeDepthLimit',
    wrapOpml('<outline>'.repeat(9000) + '</outline>'.repeat(9000)),
  ],
  ['nodeCountLimit', wrapOpml('<outline/>'.repeat(20_001))],
])('rejects with reason %s', (reason, text) => {
  expect(() => parseXmlOutline(text)).toThrow(
    expect.objectContaining({ reason }),
  );
});

it('reports the lineNumber of a mismatched tag', () => {
  expect(() => parseXmlOutline('\n<opml>\n<body>\n</opml>')).toThrow(
    expect.objectContaining({ location: { lineNumber: 4 } }),
  );
});
