export type ClipboardContent = {
  /** What other applications receive. */
  text: string;
  /** A richer form of `text` that only this application reads. */
  appData?: string;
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
  onPaste: (content: ClipboardContent) => boolean;
};

export type ClipboardService = {
  writeText: (text: string) => Promise<void>;
  /** A browser asks for permission, and rejects when it is denied. */
  readText: () => Promise<string>;
  /**
   * Reports the system's copy, cut and paste commands, which need no
   * permission. Absent on a phone. Returns the unsubscribe function.
   */
  subscribeToEvents?: (listener: ClipboardEventListener) => () => void;
};
