import type { ImageStore } from '@entities/map/api/images/createImageStore';
import type { InputFile } from '@shared/services/files/types';

export type ImageImportContext = {
  imageStore: ImageStore;
  /** Awaited before each image. Rejects once the user has cancelled. */
  reportProgress: () => Promise<void>;
};

/** The images of a JSON export or a backup, by id. */
export type ExportedImages = Map<string, InputFile>;
