import MarkdownIt from 'markdown-it';

import { applyInlineRules } from './applyInlineRules';

// Without these rules, an HTML block, a footnote and the `2.` of `- 2. Act` are text.
export const markdownParser = new MarkdownIt({ html: true }).disable([
  'html_block',
  'list',
  'reference',
]);

markdownParser.inline.ruler.before('escape', 'extensions', applyInlineRules);
// A link is stored as it is written.
markdownParser.normalizeLink = url => url;
