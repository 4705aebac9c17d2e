import type { TreeNode } from '@abstract/records/tree';

/** The root is the title, and its children are headings. */
export const FIRST_LIST_DEPTH = 2;

/** Word has nine list levels. Deeper items use the last, with a wider indent. */
const LEVEL_COUNT = 9;
/** In twentieths of a point. */
const LEVEL_INDENT = 360;
/** Leaves half of the text width to the deepest items. */
const MAX_INDENT = 13 * LEVEL_INDENT;
const BULLETS = '•◦▪';

/** Each id names a definition, and the list that uses it unchanged. */
const LIST_IDS = { bullet: 1, decimal: 2 };

function getLevel({ depth }: TreeNode): number {
  return Math.min(depth - FIRST_LIST_DEPTH, LEVEL_COUNT - 1);
}

function serializeIndent(listDepth: number, hanging = LEVEL_INDENT): string {
  return `<w:ind w:left="${Math.min(MAX_INDENT, (listDepth + 1) * LEVEL_INDENT)}" w:hanging="${hanging}"/>`;
}

function serializeDefinition(
  id: number,
  format: 'bullet' | 'decimal',
  getMarker: (level: number) => string,
): string {
  const levels = Array.from(
    { length: LEVEL_COUNT },
    (_, level) =>
      `<w:lvl w:ilvl="${level}"><w:start w:val="1"/><w:numFmt w:val="${format}"/><w:lvlText w:val="${getMarker(level)}"/><w:lvlJc w:val="left"/><w:pPr>${serializeIndent(level)}</w:pPr></w:lvl>`,
  );
  return `<w:abstractNum w:abstractNumId="${id}"><w:multiLevelType w:val="hybridMultilevel"/>${levels.join('')}</w:abstractNum>`;
}

function serializeList(id: number, definitionId = id, override = ''): string {
  return `<w:num w:numId="${id}"><w:abstractNumId w:val="${definitionId}"/>${override}</w:num>`;
}

function serializeProperties(node: TreeNode, listId: number): string {
  const listDepth = node.depth - FIRST_LIST_DEPTH;
  return `<w:numPr><w:ilvl w:val="${getLevel(node)}"/><w:numId w:val="${listId}"/></w:numPr>${listDepth < LEVEL_COUNT ? '' : serializeIndent(listDepth)}`;
}

/** Keeps a further paragraph of `node` inside its list item. List 0 has no marker. */
export function serializeContinuationProperties(node: TreeNode): string {
  return `<w:numPr><w:ilvl w:val="0"/><w:numId w:val="0"/></w:numPr>${serializeIndent(node.depth - FIRST_LIST_DEPTH, 0)}`;
}

/** Bullets share one list. The children of each numbering parent get their own. */
export function createNumbering() {
  const lists = Object.values(LIST_IDS).map(id => serializeList(id));
  const listIdsByParent = new Map<TreeNode | null, number>();

  const getNumberedListId = (node: TreeNode) => {
    let listId = listIdsByParent.get(node.parent);
    if (!listId) {
      listId = lists.length + 1;
      listIdsByParent.set(node.parent, listId);
      lists.push(
        serializeList(
          listId,
          LIST_IDS.decimal,
          `<w:lvlOverride w:ilvl="${getLevel(node)}"><w:startOverride w:val="1"/></w:lvlOverride>`,
        ),
      );
    }
    return listId;
  };

  return {
    /** Returns the paragraph properties that make `node` a list item. */
    serializeItemProperties: (node: TreeNode): string =>
      serializeProperties(
        node,
        node.parent?.record.hasNumberedChildren
          ? getNumberedListId(node)
          : LIST_IDS.bullet,
      ),
    /** Returns the children of `w:numbering`. */
    serializeLists: (): string =>
      [
        serializeDefinition(LIST_IDS.bullet, 'bullet', level =>
          BULLETS.charAt(level % BULLETS.length),
        ),
        serializeDefinition(
          LIST_IDS.decimal,
          'decimal',
          level => `%${level + 1}.`,
        ),
        ...lists,
      ].join(''),
  };
}
