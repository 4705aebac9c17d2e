import type { InputFile } from '../files/types';

export type ClipboardContent = {
  /** What other applications receive. */
  text: string;
  /** `text` for applications that read formatting. */
  html?: string;
  /** A richer form of `text` that only this application reads. */
  appData?: string;
};

/** The text field that receives a paste. Both texts are empty without one. */
export type PasteField = {
  text: string;
  /** `text` without the selected part. */
  remainingText: string;
};

export type ClipboardEventListener = {
  /**
   * An event in a text field is reported only when the field is, or is inside,
   * the element with this id.
   */
  fieldScopeId?: string;
  /** Returns the content to write, or `null` for the default action. */
  onCopy: () => ClipboardContent | null;
  onCut: () => ClipboardContent | null;
  /** Returns false for the default action. */
  onPaste: (content: ClipboardContent, field: PasteField) => boolean;
};

export type ClipboardService = {
  /** Only a browser writes `html`. */
  writeText: (text: string, html?: string) => Promise<void>;
  /** A browser asks for permission, and rejects when it is denied. */
  readText: () => Promise<string>;
  readImage: () => Promise<InputFile | null>;
  /** Takes each paste of images before `subscribeToEvents` does. Absent on a phone. */
  subscribeToImagePastes?: (
    listener: (files: InputFile[]) => void,
  ) => () => void;
  /**
   * Reports the system's copy, cut and paste commands, which need no
   * permission. Absent on a phone. Returns the unsubscribe function.
   */
  subscribeToEvents?: (listener: ClipboardEventListener) => () => void;
};
