import { readRichLabel, readRichText } from '@shared/lib/outline/html/richText';
import { createSourceNode } from '@shared/lib/outline/sourceNodes';
import type { SourceNode } from '@shared/lib/outline/types';
import { selectTexts, type XmlElement } from '@shared/lib/outline/xml/parseXml';

/** In the format `rtf1`, a backslash and one of these characters toggle a style. */
const TAG_NAMES_BY_TOGGLE: Partial<Record<string, string>> = {
  '*': 'b',
  '/': 'i',
  _: 'u',
  '~': 's',
  '^': 'sup',
  '`': 'sub',
};

function parseFormattedText(text: string, format?: string): XmlElement {
  const parts = format === 'rtf1' ? text.split(/\\([*/_~^`])/) : [text];
  const openNames = new Set<string>();
  const content = parts.flatMap((part, index) => {
    if (index % 2 === 0) {
      return [...openNames].reduce<XmlElement | string>(
        (item, name) => ({ name, attributes: {}, content: [item] }),
        part,
      );
    }
    const name = TAG_NAMES_BY_TOGGLE[part] ?? '';
    if (!openNames.delete(name)) {
      openNames.add(name);
    }
    return [];
  });
  return { name: 'pre', attributes: {}, content };
}

export function readSimpleMindLabel(
  { attributes }: XmlElement,
  node: SourceNode,
): string {
  // In an attribute, `\N` is a line break and `\\` a backslash.
  const text = (attributes.text ?? '').replace(/\\[N\\]/g, escape =>
    escape === '\\N' ? '\n' : '\\',
  );
  return readRichLabel(
    parseFormattedText(text, attributes.textfmt),
    node,
  ).trim();
}

export function readSimpleMindNote(note: XmlElement): string {
  const [text = ''] = selectTexts(note);
  return readRichText(
    parseFormattedText(text, note.attributes.textfmt),
    createSourceNode(),
  );
}
