import { decodeHTMLStrict } from 'entities';

/** Decodes XML's entities and HTML's, which exporters use without declaring them. */
export function decodeEntities(text: string): string {
  if (!text.includes('&')) {
    return text;
  }
  // FreeMind writes an emoji as two surrogate references, which HTML rejects.
  return decodeHTMLStrict(
    text.replace(
      /&#(xd[89a-f][\da-f]{2}|5[5-7]\d{3});/gi,
      (_match, code: string) => String.fromCharCode(Number(`0${code}`)),
    ),
  );
}
