type Row = string[];

type TableParts = {
  title: string;
  /** The column names, and the captions and units around them. */
  headerRows: Row[];
  bodyRows: Row[];
};

const MAX_HEADER_ROW_COUNT = 10;
const SAMPLE_ROW_COUNT = 50;
const MIN_HEADER_SCORE = 2;
/** A number, date or time, with an optional currency or a short unit. */
const NUMERIC_PATTERN = /^[-+−($€£¥￥]*[\d０-９][\d０-９\s.,:/-]*\S{0,3}$/;
/** An empty cell, or a mark for a missing value. */
const PLACEHOLDER_PATTERN = /^(?:[-−–—―ー?？.…]*|n\/a|nan|null|tbd)$/i;
const COLUMN_NAMES = [
  'id|no\\.?|name|title|label|level|column|parent|child|branch|(?:sub-? ?|main )?(?:topic|category|task|item)',
  'group|type|tag|chapter|section|term|word|definition|meaning|question|answer|description|detail|note|comment',
  'status|priority|owner|assignee|done|date|due(?: date)?|time|year|amount|price|cost|quantity|value|url|link',
  '番号|名前|名称|氏名|件名|タイトル|階層|レベル|列|[大中小]?(?:分類|項目)|(?:サブ)?(?:カテゴリー?|トピック|テーマ|タスク)',
  '種類|タグ|用語|単語|意味|問題|質問|答え|回答|内容|説明|詳細|メモ|備考|状態|ステータス|担当者?|日付|期限|金額|価格|数量',
];
const COLUMN_NAME_PATTERN = new RegExp(
  `^(?:${COLUMN_NAMES.join('|')})s?[ _]?[\\d０-９]*$`,
  'i',
);

const countCells = (row: Row) => row.filter(Boolean).length;
const findStartIndex = (row: Row) => row.findIndex(Boolean);

/** A row of data repeats a cell, in the row or in its column, that is no usual column name. */
function hasRepeatedCell(row: Row, rowsBelow: Row[]): boolean {
  return row.some(
    (text, columnIndex) =>
      text &&
      !COLUMN_NAME_PATTERN.test(text) &&
      (row.indexOf(text) < columnIndex ||
        rowsBelow.some(cells => cells[columnIndex] === text)),
  );
}

/** Counts one for each usual column name, and one for each text above a numeric column. */
function computeHeaderScore(row: Row, rowsBelow: Row[]): number {
  return row.reduce((score, text, columnIndex) => {
    const values = rowsBelow.flatMap(cells => cells[columnIndex] || []);
    if (
      PLACEHOLDER_PATTERN.test(text) ||
      NUMERIC_PATTERN.test(text) ||
      values.includes(text)
    ) {
      return score;
    }
    const isColumnName =
      COLUMN_NAME_PATTERN.test(text) &&
      !COLUMN_NAME_PATTERN.test(values[0] ?? '');
    const isNumericColumn =
      values.length > 1 && values.every(value => NUMERIC_PATTERN.test(value));
    return score + Number(isColumnName) + Number(isNumericColumn);
  }, 0);
}

/** Returns the number of leading `rows` that are not data. No row is empty. */
function countHeaderRows(rows: Row[]): number {
  for (const [index, row] of rows.slice(0, MAX_HEADER_ROW_COUNT).entries()) {
    const [nextRow = [], ...laterRows] = rows.slice(index + 1);
    const hasUnitRow =
      findStartIndex(nextRow) > findStartIndex(row) &&
      computeHeaderScore(nextRow, laterRows) >= countCells(nextRow);
    const bodyIndex = index + (hasUnitRow ? 2 : 1);
    const bodyRows = rows.slice(bodyIndex);
    const startIndices = bodyRows.map(findStartIndex);
    if (
      rows
        .slice(0, index)
        .every(other => countCells(other) < countCells(row)) &&
      // Otherwise the body starts with a child of an earlier row.
      startIndices[0] === Math.min(findStartIndex(row), ...startIndices) &&
      !hasRepeatedCell(row, bodyRows) &&
      computeHeaderScore(row, bodyRows) >=
        Math.max(MIN_HEADER_SCORE, countCells(row) / 2)
    ) {
      return bodyIndex;
    }
  }
  return 0;
}

/** Whether the only gap in the table follows its first row, which is no parent. */
function isFirstRowDetached(rows: Row[]): boolean {
  const isFilled = rows.map(row => row.some(Boolean));
  const firstIndex = isFilled.indexOf(true);
  const secondIndex = isFilled.indexOf(true, firstIndex + 1);
  const [firstRow = [], secondRow = []] = [rows[firstIndex], rows[secondIndex]];
  return (
    secondIndex > firstIndex + 1 &&
    countCells(secondRow) > 1 &&
    findStartIndex(secondRow) <= findStartIndex(firstRow) &&
    isFilled.slice(secondIndex, isFilled.lastIndexOf(true)).every(Boolean)
  );
}

/**
 * Separates a title and a header from the data. Cells must be trimmed. A row
 * that could be data stays in `bodyRows`.
 */
export function splitTableHeader(rows: Row[]): TableParts {
  const filledRows = rows.filter(row => row.some(Boolean));
  const headerRowCount = countHeaderRows(filledRows.slice(0, SAMPLE_ROW_COUNT));
  const [text = '', secondText] = filledRows[0]?.filter(Boolean) ?? [];
  const hasTitle =
    !secondText &&
    !text.startsWith('#') &&
    (headerRowCount > 1 || isFirstRowDetached(rows));
  const titleRowCount = Number(hasTitle);
  return {
    title: hasTitle ? text : '',
    headerRows: filledRows.slice(titleRowCount, headerRowCount),
    bodyRows: filledRows.slice(Math.max(titleRowCount, headerRowCount)),
  };
}
