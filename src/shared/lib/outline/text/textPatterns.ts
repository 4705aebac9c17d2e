/**
 * A bullet at the start of a trimmed line. A letter counts only before a tab,
 * as Word writes it. U+F0B7 and U+F0A7 are Word's symbol-font bullets.
 */
export const BULLET_PATTERN =
  /^(?:(?:[-*+–—]|\d{1,5}(?:\.\d{1,3}){0,8}[.)])(?:\s+|$)|(?:[•◦▪▫‣⁃●○・･\uF0B7\uF0A7]|[\d０-９]{1,3}[．）](?![\d０-９]))\s*|(?:o|[a-z]{1,4}[.)])\t\s*)/;

export const HEADING_PATTERN = /^#{1,6}(?:\s|$)/;
