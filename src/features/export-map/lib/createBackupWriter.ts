import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import type { MapDocument } from '@abstract/records/types';
import { buildTree } from '@entities/map/lib/buildTree';
import {
  BACKUP_MANIFEST_NAME,
  SCHEMA_VERSION,
} from '@shared/config/fileFormats';
import { decodeDataUri } from '@shared/lib/images/dataUris';

import { createBaseName } from './createBaseName';
import { concatenateBytes } from './encoders/concatenateBytes';
import { serializeMapJson } from './serializeMapJson';

/** Compresses each map as it is added, so only one is in memory at a time. */
export function createBackupWriter() {
  const chunks: Uint8Array[] = [];
  let mapCount = 0;
  const archive = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    chunks.push(chunk);
  });
  const addEntry = (name: string, text: string) => {
    const entry = new ZipDeflate(name, { level: 3 });
    archive.add(entry);
    entry.push(strToU8(text), true);
  };
  addEntry(
    BACKUP_MANIFEST_NAME,
    JSON.stringify({ schemaVersion: SCHEMA_VERSION }),
  );

  return {
    addDocument(document: MapDocument): void {
      const baseName =
        `${++mapCount} ${createBaseName(document.map.title)}`.trim();
      addEntry(
        `maps/${baseName}.json`,
        serializeMapJson(buildTree(document), undefined, {
          hasReviewProgress: true,
        }),
      );
    },
    addImage(imageId: string, uri: string): void {
      const { mimeType, bytes } = decodeDataUri(uri);
      const extension = mimeType === 'image/png' ? 'png' : 'jpg';
      const entry = new ZipPassThrough(`images/${imageId}.${extension}`);
      archive.add(entry);
      entry.push(bytes, true);
    },
    closeArchive(): Uint8Array {
      archive.end();
      return concatenateBytes(chunks);
    },
  };
}
