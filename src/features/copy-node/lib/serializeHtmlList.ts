import { getLinkUrl } from '@abstract/records/links';
import type { OutlineNode } from '@abstract/records/outline';

const escapeHtml = (text: string) =>
  text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('"', '&quot;')
    .replaceAll('\n', '<br>');

const TASK_PREFIXES = { open: '☐ ', done: '☑ ' };
const STYLE_TAG_NAMES = { bold: 'b', box: 'kbd', strikethrough: 's' };

function serializeContent(node: OutlineNode): string {
  const { text, textStyles = [], taskState, details } = node;
  const url = getLinkUrl(node);
  const label = textStyles
    .map(style => STYLE_TAG_NAMES[style])
    .reduce((html, name) => `<${name}>${html}</${name}>`, escapeHtml(text));
  return [
    taskState && TASK_PREFIXES[taskState],
    url ? `<a href="${escapeHtml(url)}">${label}</a>` : label,
    details && `<br><small>${escapeHtml(details)}</small>`,
  ].join('');
}

/** Word processors and mail clients take the nesting from this form. */
export function serializeHtmlList(
  nodes: OutlineNode[],
  isNumbered = false,
): string {
  const items = nodes.map(
    node =>
      `<li>${serializeContent(node)}${serializeHtmlList(node.children, node.hasNumberedChildren)}</li>`,
  );
  const name = isNumbered ? 'ol' : 'ul';
  return items.length > 0 ? `<${name}>${items.join('')}</${name}>` : '';
}
