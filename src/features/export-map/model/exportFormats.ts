/** The key is the file extension. */
export const EXPORT_FORMATS = {
  png: { name: 'PNG', mimeType: 'image/png' },
  svg: { name: 'SVG', mimeType: 'image/svg+xml' },
  pdf: { name: 'PDF', mimeType: 'application/pdf' },
  docx: {
    name: 'Word',
    mimeType:
      'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  },
  md: { name: 'Markdown', mimeType: 'text/markdown' },
  mmd: { name: 'Mermaid', mimeType: 'text/vnd.mermaid' },
  json: { name: 'JSON', mimeType: 'application/json' },
  xmind: { name: 'Xmind', mimeType: 'application/vnd.xmind.workbook' },
  opml: { name: 'OPML', mimeType: 'text/x-opml' },
};

export type ExportFormat = keyof typeof EXPORT_FORMATS;

export const FORMAT_GROUPS = [
  { purpose: 'image', formats: ['png', 'svg', 'pdf'] },
  { purpose: 'text', formats: ['docx', 'md', 'mmd'] },
  { purpose: 'map', formats: ['json', 'xmind', 'opml'] },
] as const;

export function isImageFormat(format: ExportFormat) {
  return format === 'png' || format === 'svg' || format === 'pdf';
}
