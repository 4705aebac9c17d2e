import { type ImageReader, listImageIds } from '@abstract/records/images';
import type { MapTree } from '@abstract/records/tree';
import type { FontStore } from '@entities/scene/lib/text/types';
import { i18n } from '@shared/lib/i18n/i18n';
import { serializeMarkdown } from '@shared/lib/outline/markdown/serializeMarkdown';
import type { OutputFile } from '@shared/services/files/types';

import {
  loadDocumentEncoders,
  loadImageEncoders,
  loadPdfEncoders,
} from '../api/loadEncoders';
import { createBaseName } from '../lib/createBaseName';
import type { ProgressOptions } from '../lib/encoders/types';
import { readImages } from '../lib/readImages';
import { serializeMapJson } from '../lib/serializeMapJson';
import { EXPORT_FORMATS } from './exportFormats';
import type { ExportOptions } from './types';

type ExportRequest = ExportOptions &
  ProgressOptions & {
    fontStore: FontStore;
    imageStore: ImageReader;
    onScaleFallback?: (scale: number) => void;
    onIllegibleText?: () => void;
  };

async function createContent(tree: MapTree, request: ExportRequest) {
  switch (request.format) {
    case 'png': {
      const { renderPng } = await loadImageEncoders();
      return (await renderPng(tree, request)).content;
    }
    case 'svg':
      return (await loadImageEncoders()).renderSvgFile(tree, request);
    case 'pdf': {
      const { renderPdf } = await loadPdfEncoders();
      const { content, isLegible } = await renderPdf(tree, request);
      if (!isLegible) {
        request.onIllegibleText?.();
      }
      return content;
    }
    case 'docx':
      return (await loadDocumentEncoders()).encodeWord(tree, {
        ...request,
        paperSize: request.print.paperSize,
      });
    case 'md':
      return serializeMarkdown(tree);
    case 'mmd':
      return (await loadDocumentEncoders()).serializeMermaid(tree);
    case 'json':
      return serializeMapJson(
        tree,
        await readImages(
          request.imageStore,
          listImageIds(tree.nodes.map(({ record }) => record)),
        ),
      );
    case 'xmind':
      return (await loadDocumentEncoders()).encodeXmind(tree, request);
    case 'opml':
      return (await loadDocumentEncoders()).serializeOpml(tree);
  }
}

/** Rejects if `request.signal` is aborted before the file is complete. */
export async function createExportFile(
  tree: MapTree,
  request: ExportRequest,
): Promise<OutputFile> {
  const { format, signal } = request;
  const content = await createContent(tree, request);
  if (signal?.aborted) {
    throw new Error(`Export of format ${format} aborted`);
  }
  const baseName =
    createBaseName(tree.map.title) || i18n.t('common:untitledMap');
  return {
    name: `${baseName}.${format}`,
    mimeType: EXPORT_FORMATS[format].mimeType,
    content,
  };
}
