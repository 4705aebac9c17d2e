import { convertNode, type ConversionContext } from './convert/convertNode';
import { convertRelations } from './convert/convertRelations';
import { createSourceNode, moveAttachments } from './sourceNodes';
import type { ParsedOutline, SourceNode, SourceOutline } from './types';

/** The document is the root when it has a title and no single top-level node. */
function resolveTopLevelNodes(
  document: SourceNode,
  fileTitle: string | undefined,
): SourceNode[] {
  const { text, children, notes, images } = document;
  const title = text || fileTitle;
  const noteText = notes.join('\n').trim();
  if (!text && !noteText && children.length + images.length === 0) {
    return [];
  }
  if (title !== undefined && children.length !== 1) {
    return [{ ...document, text: title }];
  }
  const [firstNode] = children;
  if (!firstNode) {
    return [createSourceNode(noteText, { images })];
  }
  moveAttachments(document, firstNode);
  if (text !== firstNode.text && text !== fileTitle) {
    firstNode.notes.push(text);
  }
  if (document.hasNumberedChildren) {
    firstNode.omissions.push('numbering');
  }
  return children;
}

/**
 * Fits a source to the rules of a map. Content is kept, or counted in
 * `omissions`. With a `fileTitle`, the result has at most one top-level node.
 */
export function convertSourceOutline(
  { document, relations: sourceRelations = [] }: SourceOutline,
  fileTitle?: string,
): ParsedOutline {
  const context: ConversionContext = {
    omissions: [],
    nodesByKey: new Map(),
    relations: [...sourceRelations],
  };
  const nodes = resolveTopLevelNodes(document, fileTitle).map(node =>
    convertNode(node, context),
  );
  const relations = nodes[0]
    ? convertRelations(context.relations, context.nodesByKey, nodes[0])
    : [];
  context.relations
    .slice(relations.length)
    .forEach(() => context.omissions.push('relation'));
  return { nodes, relations, omissions: context.omissions };
}
