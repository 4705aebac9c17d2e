/** Sizes are in half points, and spacing in twentieths of a point. */
function serializeHeadingStyle(
  id: string,
  name: string,
  size: number,
  paragraphProperties: string,
): string {
  return `<w:style w:type="paragraph" w:styleId="${id}"><w:name w:val="${name}"/><w:basedOn w:val="Normal"/><w:next w:val="Normal"/><w:qFormat/><w:pPr><w:keepNext/>${paragraphProperties}</w:pPr><w:rPr><w:b/><w:bCs/><w:sz w:val="${size}"/><w:szCs w:val="${size}"/></w:rPr></w:style>`;
}

/** The children of `w:styles`. The names are Word's own, so its navigation pane works. */
export const STYLES = [
  '<w:docDefaults><w:rPrDefault><w:rPr><w:rFonts w:ascii="Calibri" w:hAnsi="Calibri" w:eastAsia="Yu Gothic" w:cs="Arial"/><w:sz w:val="22"/><w:szCs w:val="22"/></w:rPr></w:rPrDefault><w:pPrDefault><w:pPr><w:spacing w:after="80" w:line="264" w:lineRule="auto"/></w:pPr></w:pPrDefault></w:docDefaults>',
  '<w:style w:type="paragraph" w:default="1" w:styleId="Normal"><w:name w:val="Normal"/><w:qFormat/></w:style>',
  serializeHeadingStyle('Title', 'Title', 52, '<w:spacing w:after="200"/>'),
  serializeHeadingStyle(
    'Heading1',
    'heading 1',
    32,
    '<w:spacing w:before="320" w:after="100"/><w:outlineLvl w:val="0"/>',
  ),
  '<w:style w:type="paragraph" w:styleId="ListParagraph"><w:name w:val="List Paragraph"/><w:basedOn w:val="Normal"/><w:qFormat/><w:pPr><w:spacing w:after="40"/></w:pPr></w:style>',
  '<w:style w:type="character" w:styleId="Hyperlink"><w:name w:val="Hyperlink"/><w:rPr><w:color w:val="2F62D6"/><w:u w:val="single"/></w:rPr></w:style>',
  '<w:style w:type="character" w:customStyle="1" w:styleId="Details"><w:name w:val="Details"/><w:rPr><w:color w:val="4A5361"/></w:rPr></w:style>',
].join('');
