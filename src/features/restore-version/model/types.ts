import type { MapDocument } from '@abstract/records/types';
import type { MapVersion } from '@entities/map/lib/versions/types';

/** `versions` are newest first, and each differs from its successor. That of the first is `document`. */
export type VersionList = {
  document: MapDocument;
  versions: [MapVersion, ...MapVersion[]];
};
