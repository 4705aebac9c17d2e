import type { MapTree } from '@abstract/records/tree';
import { renderPng, renderSvg } from '@entities/scene/api/renderMap';
import { i18n } from '@shared/lib/i18n/i18n';
import { serializeMarkdown } from '@shared/lib/outline/markdown/serializeMarkdown';
import type { OutputFile } from '@shared/services/files/types';

import { createBaseName } from '../lib/createBaseName';
import { serializeMapJson } from '../lib/serializeMapJson';
import type { ExportFormat, ExportOptions } from './types';

const MIME_TYPES: Record<ExportFormat, string> = {
  png: 'image/png',
  svg: 'image/svg+xml',
  md: 'text/markdown',
  json: 'application/json',
};

type ExportRequest = ExportOptions & {
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
};

async function createContent(tree: MapTree, request: ExportRequest) {
  switch (request.format) {
    case 'png':
      return (await renderPng(tree, request)).content;
    case 'svg':
      return (await renderSvg(tree, request)).svg;
    case 'md':
      return serializeMarkdown(tree);
    case 'json':
      return serializeMapJson(tree);
  }
}

export async function createExportFile(
  tree: MapTree,
  request: ExportRequest,
): Promise<OutputFile> {
  const baseName =
    createBaseName(tree.map.title) || i18n.t('common:untitledMap');
  return {
    name: `${baseName}.${request.format}`,
    mimeType: MIME_TYPES[request.format],
    content: await createContent(tree, request),
  };
}
