import { formatNumber } from '../encoders/createShapeSerializer';
import { replaceControlCharacters } from '../encoders/escaping';
import type { TextLine } from '../print/listTextLines';
import { encodeUtf16, type PdfFile } from './createPdfFile';
import { reorderText } from './reorderText';

/** Each font starts with the space, from whose width Poppler infers the font's scale. */
const FIRST_CODE = 32;
/** The limit of one `bfchar` block of a CMap. */
const MAX_FONT_CHARACTER_COUNT = 100;
const FIRST_WIDE_CODE_UNIT = 0x2e80;

/** Returns thousandths of an em. */
function getGlyphWidth(character: string): number {
  return character.charCodeAt(0) < FIRST_WIDE_CODE_UNIT ? 500 : 1000;
}

function formatCode(index: number): string {
  return (FIRST_CODE + index).toString(16);
}

function formatUnicodeMap(characters: string[]): string {
  const rows = characters.map(
    (character, index) => `<${formatCode(index)}> <${encodeUtf16(character)}>`,
  );
  return `/CIDInit /ProcSet findresource begin 12 dict begin begincmap
/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def
/CMapName /Adobe-Identity-UCS def /CMapType 2 def
1 begincodespacerange <00> <ff> endcodespacerange
${rows.length} beginbfchar
${rows.join('\n')}
endbfchar
endcmap CMapName currentdict /CMap defineresource pop end end
`;
}

/**
 * Writes invisible text over the glyph outlines, for search, selection and
 * screen readers. Its Type 3 fonts have empty glyphs, so no font is embedded
 * and a reader needs none installed.
 */
export function createTextLayer(file: PdfFile) {
  const charactersByFont = [[' ']];
  const codes = new Map([[' ', { fontIndex: 0, code: formatCode(0) }]]);

  const getCode = (character: string) => {
    let entry = codes.get(character);
    if (!entry) {
      if (charactersByFont.at(-1)?.length === MAX_FONT_CHARACTER_COUNT) {
        charactersByFont.push([' ']);
      }
      const fontIndex = charactersByFont.length - 1;
      const count = (charactersByFont[fontIndex] as string[]).push(character);
      entry = { fontIndex, code: formatCode(count - 1) };
      codes.set(character, entry);
    }
    return entry;
  };

  /** Returns the operators of `line`, stretched to its `width`. */
  const formatLine = ({ text, x, y, width, fontSize }: TextLine): string => {
    const content = replaceControlCharacters(text).replace(/[\n\t]/g, ' ');
    const size = formatNumber(fontSize, 1e4);
    let operators = '';
    let advance = 0;
    let currentFontIndex = -1;
    for (const character of reorderText(content.trim())) {
      const { fontIndex, code } = getCode(character);
      if (fontIndex !== currentFontIndex) {
        operators += `${operators && '> Tj '}/F${fontIndex} ${size} Tf <`;
        currentFontIndex = fontIndex;
      }
      operators += code;
      advance += (getGlyphWidth(character) * fontSize) / 1000;
    }
    return (
      operators &&
      `BT 3 Tr ${formatNumber((100 * width) / advance)} Tz 1 0 0 -1 ${formatNumber(x)} ${formatNumber(y)} Tm ${operators}> Tj ET\n`
    );
  };

  /** Returns the entries of the font resource dictionary. */
  const writeFonts = (): string => {
    const procedures = [500, 1000].map(
      width =>
        `/w${width} ${file.addStream(`${width} 0 0 -200 ${width} 800 d1\n`)}`,
    );
    return charactersByFont
      .map((characters, index) => {
        const widths = characters.map(getGlyphWidth);
        const font = file.addDictionary(
          `/Type /Font /Subtype /Type3 /FontBBox [0 -200 1000 800] /FontMatrix [.001 0 0 .001 0 0]
/CharProcs << ${procedures.join(' ')} >> /Resources << >>
/Encoding << /Type /Encoding /Differences [${FIRST_CODE} /w${widths.join(' /w')}] >>
/FirstChar ${FIRST_CODE} /LastChar ${FIRST_CODE + widths.length - 1} /Widths [${widths.join(' ')}]
/ToUnicode ${file.addStream(formatUnicodeMap(characters))}`,
        );
        return `/F${index} ${font}`;
      })
      .join(' ');
  };

  return { formatLine, writeFonts };
}
