import {
  substituteFreePaper,
  substituteFreeSticker,
} from '@abstract/records/plusContent';
import type { MapDocument } from '@abstract/records/types';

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
