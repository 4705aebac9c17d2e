import type { NodeImage } from '@abstract/records/images';
import type { NodeRecord } from '@abstract/records/types';

import { escapeXml, replaceControlCharacters } from '../../encoders/escaping';
import { SCHEMA_URL } from './packageParts';

/** One map pixel becomes one point. */
const EMU_PER_PIXEL = 12_700;
const MAX_PICTURE_WIDTH = 360;
const BREAK_ELEMENTS = {
  '\n': '<w:br/>',
  '\t': '<w:tab/>',
};
/** In the order that the schema requires. */
const TEXT_STYLE_PROPERTIES = [
  ['bold', '<w:b/><w:bCs/>'],
  ['strikethrough', '<w:strike/>'],
  ['box', '<w:bdr w:val="single" w:sz="6" w:space="1" w:color="auto"/>'],
] as const;

export function serializeTextRun(
  text: string,
  styleId?: 'Hyperlink' | 'Details',
  textStyles: NodeRecord['textStyles'] = [],
): string {
  const properties = [
    styleId ? `<w:rStyle w:val="${styleId}"/>` : '',
    ...TEXT_STYLE_PROPERTIES.map(([name, markup]) =>
      textStyles.includes(name) ? markup : '',
    ),
  ].join('');
  const elements = replaceControlCharacters(text).replace(
    /[\n\t]|[^\n\t]+/g,
    part =>
      part === '\n' || part === '\t'
        ? BREAK_ELEMENTS[part]
        : `<w:t xml:space="preserve">${escapeXml(part)}</w:t>`,
  );
  return `<w:r>${properties && `<w:rPr>${properties}</w:rPr>`}${elements}</w:r>`;
}

/** `number` is that of the image's relationship, and identifies the picture. */
export function serializePictureRun(
  { width, height }: NodeImage,
  number: number,
  description: string,
): string {
  const scale = EMU_PER_PIXEL * Math.min(1, MAX_PICTURE_WIDTH / width);
  const extent = `cx="${Math.round(width * scale)}" cy="${Math.round(height * scale)}"`;
  const identity = `id="${number}" name="Picture ${number}"`;
  const pictureUrl = `${SCHEMA_URL}/drawingml/2006/picture`;
  return (
    `<w:r><w:drawing><wp:inline><wp:extent ${extent}/><wp:docPr ${identity} descr="${escapeXml(description)}"/>` +
    `<a:graphic xmlns:a="${SCHEMA_URL}/drawingml/2006/main"><a:graphicData uri="${pictureUrl}"><pic:pic xmlns:pic="${pictureUrl}">` +
    `<pic:nvPicPr><pic:cNvPr ${identity}/><pic:cNvPicPr/></pic:nvPicPr>` +
    `<pic:blipFill><a:blip r:embed="rId${number}"/><a:stretch><a:fillRect/></a:stretch></pic:blipFill>` +
    `<pic:spPr><a:xfrm><a:off x="0" y="0"/><a:ext ${extent}/></a:xfrm><a:prstGeom prst="rect"><a:avLst/></a:prstGeom></pic:spPr>` +
    '</pic:pic></a:graphicData></a:graphic></wp:inline></w:drawing></w:r>'
  );
}
