import type { OutlineRelation } from '@abstract/records/outline';
import { ParseError } from '@shared/lib/file-content/ParseError';
import { selectSourceColor } from '@shared/lib/outline/convert/findMarkerColor';
import { parseHtml } from '@shared/lib/outline/html/parseHtml';
import { readRichLabel, readRichText } from '@shared/lib/outline/html/richText';
import {
  assertSourceSize,
  createSourceNode,
} from '@shared/lib/outline/sourceNodes';
import type { SourceNode, SourceOutline } from '@shared/lib/outline/types';
import {
  parseXml,
  selectAttributes,
  selectElements,
  selectTexts,
  type XmlElement,
} from '@shared/lib/outline/xml/parseXml';

const TASK_STATES_BY_ICON = new Map<string, SourceNode['taskState']>([
  ['checked', 'done'],
  ['unchecked', 'open'],
]);

function readNodeStyle(element: XmlElement): Partial<SourceNode> {
  const font = selectElements(element, 'font')[0]?.attributes;
  const icons = selectAttributes(element, ['icon'], 'builtin');
  return {
    color: selectSourceColor(
      selectAttributes(element, ['edge'], 'color')[0],
      element.attributes.background_color,
      element.attributes.color,
    ),
    isBold: font?.bold === 'true',
    isStruckThrough: (font?.strikethrough ?? font?.strikedthrough) === 'true',
    hasBoundary: selectElements(element, 'cloud').length > 0,
    hasNumberedChildren: selectAttributes(
      element,
      ['node'],
      'numbered',
    ).includes('true'),
    taskState: icons.map(icon => TASK_STATES_BY_ICON.get(icon)).find(Boolean),
    icons: icons.filter(icon => !TASK_STATES_BY_ICON.has(icon)),
  };
}

function readNodeContent(element: XmlElement): SourceNode {
  const { attributes } = element;
  const text = attributes.text ?? attributes.localized_text ?? '';
  const node = createSourceNode(text.trim(), readNodeStyle(element));
  if (/^<html>/i.test(text)) {
    node.text = readRichLabel(parseHtml(text), node);
  }
  for (const richContent of selectElements(element, 'richcontent')) {
    const isLabel =
      !node.text && (richContent.attributes.type ?? 'NODE') === 'NODE';
    const content =
      selectTexts(richContent, 'text')[0] ??
      (isLabel ? readRichLabel : readRichText)(richContent, node);
    if (isLabel) {
      node.text = content;
    } else if (content !== node.text) {
      node.notes.push(content);
    }
  }
  // Hooks hold FreeMind 0.8's notes, and Freeplane's formulas and images.
  for (const hook of selectElements(element, 'hook')) {
    node.notes.push(
      hook.attributes.equation ?? selectTexts(hook, 'text').join('\n'),
    );
    if (hook.attributes.name === 'ExternalObject') {
      node.images.push({ uri: hook.attributes.uri ?? '' });
    }
  }
  node.notes.push(
    selectElements(element, 'attribute')
      .map(({ attributes: { name = '', value = '' } }) => `${name}: ${value}`)
      .join('\n'),
  );
  if (attributes.encrypted_content) {
    node.omissions.push('encryptedNode');
  }
  return node;
}

/** Reads a FreeMind or Freeplane map. */
export function readFreeMind(text: string): SourceOutline {
  const relations: OutlineRelation[] = [];
  const textsByKey = new Map<string | undefined, string>();

  const readNode = (element: XmlElement, depth: number): SourceNode => {
    assertSourceSize({ depth });
    const { id, link, position, folded, tree_id, content_id } =
      element.attributes;
    const key = id ?? `#${textsByKey.size}`;
    const node = readNodeContent(element);
    // A Freeplane clone stores only the id of its original.
    node.text ||= textsByKey.get(tree_id ?? content_id) ?? '';
    textsByKey.set(key, node.text);
    node.key = key;
    node.collapsed = folded === 'true';
    if (position && depth === 1) {
      node.side = position.endsWith('left') ? 'L' : 'R';
    }
    if (link?.startsWith('#')) {
      relations.push({ fromKey: key, toKey: link.slice(1) });
    } else if (link) {
      node.links.push(link);
    }
    for (const { attributes } of selectElements(element, 'arrowlink')) {
      relations.push({
        fromKey: key,
        toKey: attributes.destination ?? '',
        label: [
          attributes.source_label,
          attributes.middle_label,
          attributes.target_label,
        ]
          .filter(Boolean)
          .join(' '),
      });
    }
    node.children = selectElements(element, 'node').map(child =>
      readNode(child, depth + 1),
    );
    return node;
  };

  const elements = selectElements(parseXml(text, 'node'), 'node');
  if (elements[0]?.attributes.encrypted_content) {
    throw new ParseError('encrypted', 'the root node has ENCRYPTED_CONTENT');
  }
  const children = elements.map(element => readNode(element, 0));
  return { document: createSourceNode('', { children }), relations };
}
