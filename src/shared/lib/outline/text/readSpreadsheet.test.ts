import { convertSourceOutline } from '../convertSourceOutline';
import { formatOmissions } from '../formatOmissions';
import { parseTextOutline } from '../parseTextOutline';
import { listDetails, listRows } from '../testing/outlineHelpers';
import { readRows } from './readSpreadsheet';

const BODY = 'Rent,1200.50\nTea,$4';
const BODY_ROWS = ['>Rent', '>>1200.50', '>Tea', '>>$4'];

function parseTable(text) {
  const document = readRows(text.split('\n').map(line => line.split(',')));
  return convertSourceOutline({ document }, 'File');
}

it.each([
  ['Expense,Amount', 'File', ['Expense | Amount']],
  ['LEVEL 1, Level 2', 'File', ['LEVEL 1 | Level 2']],
  ['Level,Level', 'File', ['Level | Level']],
  ['項目,金額（円）', 'File', ['項目 | 金額（円）']],
  [',Amount', 'File', ['Amount']],
  ['March,\n,\nName,Cost', 'March', ['Name | Cost']],
  ['March,\nName,Cost', 'March', ['Name | Cost']],
  ['# From: bank\nName,Cost', 'File', ['# From: bank', 'Name | Cost']],
  ['Name,Cost\n,USD', 'File', ['Name | Cost', 'USD']],
])('reports the header %j, and keeps it in details', (header, title, notes) => {
  const { nodes, omissions } = parseTable(`${header}\n${BODY}`);
  expect(listRows(nodes)).toEqual([title, ...BODY_ROWS]);
  expect(listDetails(nodes[0])).toEqual(notes);
  expect(omissions).toEqual(['tableHeader']);
});

it('names the root after a title without a header', () => {
  const { nodes, omissions } = parseTable(`March,\n,\n${BODY}\n,\n`);
  expect(listRows(nodes)).toEqual(['March', ...BODY_ROWS]);
  expect(omissions).toEqual([]);
});

it.each([
  ['March,\n,\nFruit,Pear\nFruit,Plum', []],
  ['March,\nName,Type\nFruit,Pear\nFruit,Plum', ['Name | Type']],
])('keeps the title of %j above a single branch', (text, notes) => {
  const { nodes } = parseTable(text);
  expect(listRows(nodes)).toEqual(['March', '>Fruit', '>>Pear', '>>Plum']);
  expect(listDetails(nodes[0])).toEqual(notes);
});

it.each([
  'Ann,absent,absent\nBob,80,90\nCy,70,60',
  'Ann,-,?\nBob,80,90\nCy,70,60',
  'Salt,a pinch\nFlour,200 g\nSugar,50 g',
  'Topic 1,Item 1\nTopic 2,Item 2',
  'name,名前\ndate,日付',
  'Tasks,Notes\n,Call\nShop,Tea',
  'Form,,\n,Name,Date\n,Ann,Monday\nOther,,',
  'Tea\n\nVeg,Leek\n\nFruit,Pear',
  'Name,Date\n\n\n,',
])('keeps every cell of %j as a node', text => {
  const { nodes, omissions } = parseTable(text);
  expect(
    listRows(nodes)
      .map(row => row.replace(/^>+/, ''))
      .filter(row => row !== 'File'),
  ).toEqual(text.split(/[,\n]/).filter(Boolean));
  expect(omissions).toEqual([]);
});

it('keeps a first row whose branch continues below it', () => {
  const { nodes } = parseTable('War,From,Until\nWar,1914,1918\nWar,1939,1945');
  expect(listRows(nodes).slice(0, 3)).toEqual(['War', '>From', '>>Until']);
});

it('keeps the header of pasted cells, and says where', () => {
  const { nodes, omissions } = parseTextOutline('Term\tMeaning\nIon\tCharged');
  expect(listRows(nodes)).toEqual(['Ion', '>Charged']);
  expect(listDetails(nodes[0])).toEqual(['Term | Meaning']);
  expect(formatOmissions(omissions)).toBe(
    'The table’s headings went into details instead of becoming branches.',
  );
});

it('continues a branch whose cell differs only in Unicode normalization', () => {
  const { nodes } = parseTable('Caf\u00E9,Tea\nCafe\u0301,Cake');
  expect(listRows(nodes)).toEqual(['Caf\u00E9', '>Tea', '>Cake']);
});
