import { parseTextOutline } from '../parseTextOutline';
import { listDetails, listRows } from '../testing/outlineHelpers';

const MERMAID = 'mindmap\n  root((Camp))\n    Food\n      Rice\n    Gear';
const PLANT_UML =
  '@startmindmap\n* Camp\n** Food\n*** Rice\n** Gear\n@endmindmap';
const EXPECTED_ROWS = ['Camp', '>Food', '>>Rice', '>Gear'];

const parseRows = text => listRows(parseTextOutline(text).nodes);

it.each([
  MERMAID,
  `---\nconfig:\n  layout: tidy-tree\n---\n${MERMAID}`,
  `%%{init: {\n"theme": "dark"}}%%\n${MERMAID}\n    :::urgent large`,
  `\`\`\`mermaid\r\n${MERMAID}\r\n\`\`\``,
  PLANT_UML,
  `~~~plantuml\n${PLANT_UML}\n~~~`,
  '@startmindmap\n* Camp\n\t* Food\n\t\t* Rice\n\t* Gear\n@endmindmap',
  '@startwbs\n<style>\n* { a b }\n</style>\n+ Camp\n++_ Food <<green>>\n+++ Rice\n-- Gear\n@endwbs',
])('reads %j', text => {
  expect(parseRows(text)).toEqual(EXPECTED_ROWS);
});

it('nests a fenced mind map under its heading, and keeps another diagram as code', () => {
  const { nodes } = parseTextOutline(
    `# Plan\n\`\`\`mermaid\n${MERMAID}\n\`\`\`\n\`\`\`mermaid\ngraph TD\n\`\`\``,
  );
  expect(listRows(nodes)).toEqual([
    'Plan',
    ...EXPECTED_ROWS.map(row => `>${row}`),
  ]);
  expect(nodes[0].children[0].details).toBe('graph TD');
});

it.each([
  ['a["Pots (2)"]', 'Pots (2)'],
  ['b))Bang((', 'Bang'],
  ['c)Cloud(', 'Cloud'],
  ['{{Hexagon}}', 'Hexagon'],
  ['Tarp<br/>and rope', 'Tarp\nand rope'],
  ['d["`**Two**\n  Lines`"]', 'Two\nLines'],
  ['e["#quot;No#quot; #35;1"]', '"No" #1'],
  ['Mitosis (cell division)', 'Mitosis (cell division)'],
  ['光合成(明反応)', '光合成(明反応)'],
  ['run()', 'run()'],
])('reads the Mermaid node %j', (statement, expected) => {
  expect(parseRows(`mindmap\n  ${statement}`)).toEqual([expected]);
});

it('keeps an outline whose first item is "mindmap"', () => {
  expect(parseRows('mindmap\n\tA\n\tB')).toEqual(['mindmap', '>A', '>B']);
});

it('converts or counts Mermaid icons and comments', () => {
  const { nodes, omissions } = parseTextOutline(
    'mindmap\n  A\n  ::icon(fa fa-star)\n    %% later\n    B\n    ::icon(fa fa-book)',
  );
  expect(listRows(nodes)).toEqual(['A', '>B']);
  expect(nodes[0].decorations).toMatchObject([{ stickerId: 'star' }]);
  expect(omissions).toEqual(['comment', 'icon']);
});

it('reads PlantUML labels, colours, sides and captions', () => {
  const { nodes } = parseTextOutline(
    [
      '@startmindmap',
      'title Summer',
      '* <&flag>**Camp**',
      '**[#LightBlue] Tarp\\nand --tape-- rope',
      'left side',
      '**:<b>Two',
      '* lines;',
      '** [[https://a.example Site]] i--; j--',
      'legend right',
      'Draft',
      'endlegend',
      '@endmindmap',
    ].join('\n'),
  );
  expect(listRows(nodes)).toEqual([
    'Camp',
    '>Tarp\nand ~~tape~~ rope',
    '>Two\n* lines',
    '>Site i--; j--',
  ]);
  expect(nodes[0].children).toMatchObject([
    { markerColor: 'sky' },
    { side: 'L' },
    { side: 'L', linkUrl: 'https://a.example' },
  ]);
  expect(listDetails(nodes[0])).toEqual(['Draft', 'Summer']);
});
