import { parseXmlOutline } from './parseXmlOutline';
import { listNoteTexts, listRows } from './testing/outlineHelpers';

const wrapOpml = body =>
  `<opml><head><title>plans/Trip.opml</title></head><body>${body}</body></opml>`;
const parseMap = content =>
  parseXmlOutline(`<map><node ID="root" TEXT="Root">${content}</node></map>`);

describe('OPML', () => {
  it('reads the title and nested outlines', () => {
    const { title, nodes } = parseXmlOutline(
      `\n<?xml version="1.0"?>${wrapOpml('<outline text="007"><outline title="true"/></outline><outline text="B"/>')}`,
    );
    expect(title).toBe('Trip');
    expect(listRows(nodes)).toEqual(['007', '>true', 'B']);
  });

  it.each([
    ['A&nbsp;B', 'A\u00A0B'],
    ['A &amp;amp; B&#10;C', 'A & B\nC'],
    ['Write &amp;lt;', 'Write &lt;'],
    ['&lt;b&gt;A &amp;amp; B&lt;/b&gt;', 'A & B'],
    ['The &lt;b&gt; tag', 'The <b> tag'],
  ])('decodes text %s', (text, expected) => {
    expect(
      parseXmlOutline(wrapOpml(`<outline text="${text}"/>`)).nodes[0].text,
    ).toBe(expected);
  });

  it('converts a short note to a decoration and a long one to child nodes', () => {
    const paragraph = 'word '.repeat(30).trim();
    const { nodes } = parseXmlOutline(
      wrapOpml(
        `<outline text="A" _note="Short"/><outline text="B" _note="${paragraph}&#10;&#10;${paragraph}"/>`,
      ),
    );
    expect(nodes.map(listNoteTexts)).toEqual([['Short'], []]);
    expect(listRows(nodes)).toEqual([
      'A',
      'B',
      `>${paragraph}`,
      `>${paragraph}`,
    ]);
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
      <richcontent TYPE="NOTE"><p>One</p><p><![CDATA[&lt;]]></p></richcontent><icon BUILTIN="idea"/></node>`);
    expect(listRows(nodes)).toEqual(['Root', '>Cell wall']);
    expect(listNoteTexts(nodes[0].children[0])).toEqual(['One\n&lt;']);
    expect(omissions).toEqual(['image', 'icon']);
  });

  it('reads sides, folds, attributes, clones and surrogate references', () => {
    const { nodes } = parseMap(`
      <node ID="a" TEXT="&#xd83d;&#xde00;" POSITION="left" FOLDED="true">
        <attribute NAME="Cost" VALUE="5"/><node TREE_ID="root"/></node>`);
    expect(listRows(nodes)).toEqual(['Root', '>😀', '>>Root']);
    expect(nodes[0].children[0]).toMatchObject({
      side: 'L',
      collapsed: true,
      decorations: [{ text: 'Cost: 5' }],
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
    expect(listRows(nodes)).toEqual(['Root', '>A', `>>${label}`, '>B']);
    expect(listNoteTexts(nodes[0].children[0])).toEqual(['to parent']);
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
