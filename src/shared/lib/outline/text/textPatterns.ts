export const HEADING_PATTERN = /^#{1,6}(?:\s|$)/;

/** Indentation drawn with box-drawing characters, as in `│   └── name`. */
export const TREE_PREFIX_PATTERN = /^[\s│┃]*(?:[├└┣┗][─━]*\s*|$)/;
