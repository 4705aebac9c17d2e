import { escapeXml } from '../../encoders/escaping';

export const SCHEMA_URL = 'http://schemas.openxmlformats.org';

const XML_DECLARATION =
  '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const RELATIONSHIP_URL = `${SCHEMA_URL}/officeDocument/2006/relationships`;
const MIME_TYPE_PREFIX = 'application/vnd.openxmlformats-';
/** Without it, Word opens the document in Compatibility Mode. */
const SETTINGS =
  '<w:compat><w:compatSetting w:name="compatibilityMode" w:uri="http://schemas.microsoft.com/office/word" w:val="15"/></w:compat>';

export type Relationship = {
  type: 'hyperlink' | 'image';
  /** A URL, or a path from `word/`. */
  target: string;
};

type Content = {
  title: string;
  /** The children of each part's root element. */
  parts: Record<'document' | 'styles' | 'numbering', string>;
  /** The one at index 0 has the id `rId1`. */
  relationships: Relationship[];
};

function serializeRelationships(items: { type: string; target: string }[]) {
  const elements = items.map(
    ({ type, target }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${type}" Target="${escapeXml(target)}"${type.endsWith('/hyperlink') ? ' TargetMode="External"' : ''}/>`,
  );
  return `<Relationships xmlns="${SCHEMA_URL}/package/2006/relationships">${elements.join('')}</Relationships>`;
}

function serializeContentTypes(partNames: string[]): string {
  const defaults = Object.entries({
    rels: `${MIME_TYPE_PREFIX}package.relationships+xml`,
    xml: 'application/xml',
    jpg: 'image/jpeg',
    png: 'image/png',
  }).map(
    ([extension, type]) =>
      `<Default Extension="${extension}" ContentType="${type}"/>`,
  );
  const overrides = [
    ['docProps/core', 'package.core-properties'],
    ...partNames.map(name => [
      `word/${name}`,
      `officedocument.wordprocessingml.${name === 'document' ? 'document.main' : name}`,
    ]),
  ].map(
    ([path, type]) =>
      `<Override PartName="/${path}.xml" ContentType="${MIME_TYPE_PREFIX}${type}+xml"/>`,
  );
  return `<Types xmlns="${SCHEMA_URL}/package/2006/content-types">${defaults.join('')}${overrides.join('')}</Types>`;
}

/** Returns the XML files of a WordprocessingML package (ECMA-376), by path. */
export function createPackageParts({
  title,
  parts,
  relationships,
}: Content): Record<string, string> {
  const wordParts = Object.entries({ ...parts, settings: SETTINGS });
  const partNames = wordParts.map(([name]) => name);
  const elementsByPath: Record<string, string> = {
    '[Content_Types].xml': serializeContentTypes(partNames),
    '_rels/.rels': serializeRelationships([
      {
        type: `${RELATIONSHIP_URL}/officeDocument`,
        target: 'word/document.xml',
      },
      {
        type: `${SCHEMA_URL}/package/2006/relationships/metadata/core-properties`,
        target: 'docProps/core.xml',
      },
    ]),
    'word/_rels/document.xml.rels': serializeRelationships(
      [
        ...relationships,
        ...partNames
          .filter(name => name !== 'document')
          .map(name => ({ type: name, target: `${name}.xml` })),
      ].map(({ type, target }) => ({
        type: `${RELATIONSHIP_URL}/${type}`,
        target,
      })),
    ),
    'docProps/core.xml': `<cp:coreProperties xmlns:cp="${SCHEMA_URL}/package/2006/metadata/core-properties" xmlns:dc="http://purl.org/dc/elements/1.1/"><dc:title>${escapeXml(title)}</dc:title></cp:coreProperties>`,
  };
  for (const [name, children] of wordParts) {
    elementsByPath[`word/${name}.xml`] =
      `<w:${name} xmlns:w="${SCHEMA_URL}/wordprocessingml/2006/main" xmlns:r="${RELATIONSHIP_URL}" xmlns:wp="${SCHEMA_URL}/drawingml/2006/wordprocessingDrawing">${children}</w:${name}>`;
  }
  return Object.fromEntries(
    Object.entries(elementsByPath).map(([path, element]) => [
      path,
      XML_DECLARATION + element,
    ]),
  );
}
