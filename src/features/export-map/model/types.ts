export const EXPORT_FORMATS = ['png', 'svg', 'md', 'json'] as const;

/** Also the file extension. */
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export type ExportOptions = {
  format: ExportFormat;
  scale: 1 | 2 | 4;
  includeMark: boolean;
  isTransparent: boolean;
};
