export type OutputFile = {
  /** Includes the extension and contains no path separator. */
  name: string;
  mimeType: string;
  /** A string is written as UTF-8. Only a browser accepts a `Blob`. */
  content: string | Uint8Array | Blob;
};

export type InputFile = {
  name: string;
  byteCount: number;
  /** Reads the first `maxByteCount` bytes, by default the whole file. */
  readBytes: (maxByteCount?: number) => Promise<Uint8Array>;
};

export type FileDropListener = {
  onDragChange: (isDragging: boolean) => void;
  onDrop: (files: InputFile[]) => void;
};

export type ImageSource = 'library' | 'camera' | 'file';

export type FileService = {
  /** Opens the share sheet on a phone and starts a download in a browser. Resolves to false if the user cancels. */
  shareFile: (file: OutputFile) => Promise<boolean>;
  /** Resolves with an empty array when the user cancels. */
  pickFiles: () => Promise<InputFile[]>;
  imageSources: ImageSource[];
  /** Resolves with an empty array when the user cancels. */
  pickImages: (source: ImageSource) => Promise<InputFile[]>;
  /** Absent on a platform without drag and drop. Returns the unsubscribe function. */
  subscribeToFileDrops?: (listener: FileDropListener) => () => void;
  /** Reports each file that "Open in" gives the app, once. Absent in a browser. */
  subscribeToOpenedFiles?: (
    listener: (file: Promise<InputFile>) => void,
  ) => () => void;
};
