/** A quoted paragraph under a label is details, unless it starts with one of these. */
export const NOTE_MARKER = '📌 ';
export const RELATION_MARKER = '→ ';
