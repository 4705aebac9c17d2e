import type { OutlineRelation } from '@abstract/records/outline';

import { ParseError } from '../../file-content/ParseError';
import { assertSourceSize, createSourceNode } from '../sourceNodes';
import type { SourceNode, SourceOutline } from '../types';
import { readInlineHtml } from './inlineHtml';
import { selectElements, selectTexts, type XmlElement } from './parseXml';
import { readRichText } from './readRichText';

function readNodeContent(element: XmlElement): SourceNode {
  const { attributes } = element;
  const text = attributes.text ?? attributes.localized_text ?? '';
  const node = createSourceNode(text.trim());
  if (/^<html>/i.test(text)) {
    node.text = readInlineHtml(text, node);
  }
  for (const richContent of selectElements(element, 'richcontent')) {
    const content =
      selectTexts(richContent, 'text')[0] ?? readRichText(richContent, node);
    if (!node.text && (richContent.attributes.type ?? 'NODE') === 'NODE') {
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
      node.omissions.push('image');
    }
  }
  node.notes.push(
    selectElements(element, 'attribute')
      .map(({ attributes: { name = '', value = '' } }) => `${name}: ${value}`)
      .join('\n'),
  );
  selectElements(element, 'icon').forEach(() => node.omissions.push('icon'));
  if (attributes.encrypted_content) {
    node.omissions.push('encryptedNode');
  }
  return node;
}

/** Reads a FreeMind or Freeplane map. */
export function readFreeMind(root: XmlElement): SourceOutline {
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

  const elements = selectElements(root, 'node');
  if (elements[0]?.attributes.encrypted_content) {
    throw new ParseError('encrypted', 'the root node has ENCRYPTED_CONTENT');
  }
  return { nodes: elements.map(element => readNode(element, 0)), relations };
}
