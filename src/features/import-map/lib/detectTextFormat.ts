type TextFormat = 'csv' | 'diagram' | 'json' | 'markdown' | 'text' | 'xml';

const FORMATS_BY_EXTENSION: [extensions: RegExp, format: TextFormat][] = [
  [/^(?:csv|tsv)$/, 'csv'],
  [/^(?:mmd|mermaid|puml|plantuml|pu|iuml|wsd)$/, 'diagram'],
  [/^(?:json|mup|km)$/, 'json'],
  [/^(?:md|markdown|mdown|mkd|mdx)$/, 'markdown'],
  [/^(?:txt|text|taskpaper|otl)$/, 'text'],
  [/^(?:mm|opml|xml|xmmap)$/, 'xml'],
];
const FORMATS_BY_SIGNATURE: [signature: RegExp, format: TextFormat][] = [
  [/^\s*\{\s*"/, 'json'],
  [/^\s*<(?:\?xml|opml|map)[\s>]/i, 'xml'],
  [/^\s*@start(?:mindmap|wbs|uml)\b/, 'diagram'],
];
/** Documents that are text, but no outline, under whatever name they arrive. */
const UNRELATED_SIGNATURE_PATTERN =
  /^\s*(?:%PDF-|\{\\rtf|BEGIN:V[A-Z]+\s|<(?:!doctype html|html|svg|mxfile)\b)/i;

/** Returns the lower-case extension, or '' for a name such as `Plan v1.2`. */
export function getExtension(fileName: string): string {
  return /\.([a-z][a-z\d]{0,11})$/i.exec(fileName)?.[1]?.toLowerCase() ?? '';
}

export function findExtensionFormat(extension: string): TextFormat | undefined {
  return FORMATS_BY_EXTENSION.find(([pattern]) => pattern.test(extension))?.[1];
}

/** Decides by signature, then by extension. Returns `undefined` for an unrelated file. */
export function detectTextFormat(
  text: string,
  extension: string,
): TextFormat | undefined {
  const extensionFormat = extension ? findExtensionFormat(extension) : 'text';
  if (
    extensionFormat !== 'markdown' &&
    UNRELATED_SIGNATURE_PATTERN.test(text)
  ) {
    return undefined;
  }
  return (
    FORMATS_BY_SIGNATURE.find(([pattern]) => pattern.test(text))?.[1] ??
    extensionFormat
  );
}
