export type ScriptPosition = 'sup' | 'sub';

const BASE_CHARACTERS = '0123456789+-−–=()n';
const SCRIPTS = {
  sup: { characters: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁻⁼⁽⁾ⁿ', operator: '^' },
  sub: { characters: '₀₁₂₃₄₅₆₇₈₉₊₋₋₋₌₍₎ₙ', operator: '_' },
};
/** Text that means the same on the baseline. */
const BASELINE_PATTERN = /^(?:st|nd|rd|th|[®™°*†]|\s*)$/;

/** Writes a superscript or subscript as `10⁸` where possible, else as `e^(ix)`. */
export function formatScript(text: string, position: ScriptPosition): string {
  if (BASELINE_PATTERN.test(text)) {
    return text;
  }
  const { characters, operator } = SCRIPTS[position];
  const scriptCharacters = [...text].map(
    character => characters[BASE_CHARACTERS.indexOf(character)],
  );
  if (scriptCharacters.every(Boolean)) {
    return scriptCharacters.join('');
  }
  return `${operator}(${text})`;
}
