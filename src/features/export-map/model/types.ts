import type { PrintOptions } from '../lib/print/types';
import type { ExportFormat } from './exportFormats';

export type ExportOptions = {
  format: ExportFormat;
  scale: 1 | 2 | 4;
  includeMark: boolean;
  isTransparent: boolean;
  print: PrintOptions;
};

export type ExportDestination = 'file' | 'printer' | 'clipboard';
