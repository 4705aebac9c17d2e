import type { MapTree } from '@abstract/records/tree';

import { isImageFormat } from '../../model/exportFormats';
import type { ExportOptions } from '../../model/types';
import { ImagePreview } from './ImagePreview';
import { PdfPreview } from './PdfPreview';
import { TextPreview } from './TextPreview';

type Props = { tree: MapTree; options: ExportOptions };

export function ExportPreview({ tree, options }: Props) {
  const { format } = options;
  if (format === 'pdf') {
    return <PdfPreview tree={tree} options={options} />;
  }
  return isImageFormat(format) ? (
    <ImagePreview tree={tree} options={options} />
  ) : (
    <TextPreview tree={tree} format={format} />
  );
}
