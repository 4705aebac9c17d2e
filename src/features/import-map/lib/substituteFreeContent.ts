import {
  substituteFreePaper,
  substituteFreeSticker,
} from '@abstract/records/plusContent';
import type { MapDocument } from '@abstract/records/types';
import { isPlusEntry } from '@entities/map/lib/isPlusEntry';
import { listRecordEntries } from '@entities/map/lib/mapDocument';

export function hasPlusContent(document: MapDocument): boolean {
  return listRecordEntries(document).some(isPlusEntry);
}

export function substituteFreeContent(document: MapDocument): MapDocument {
  return {
    ...document,
    map: substituteFreePaper(document.map),
    decorations: new Map(
      Array.from(document.decorations, ([id, record]) => [
        id,
        substituteFreeSticker(record),
      ]),
    ),
  };
}
