type CommitText = (onCommit: () => void) => void;

/** At most one input has the focus, so at most one has pending text. */
let commitText: CommitText | null = null;

/** Returns the function that removes `commit`. */
export function registerTextCommit(commit: CommitText): () => void {
  commitText = commit;
  return () => {
    commitText = commitText === commit ? null : commitText;
  };
}

/** Runs `action` once a pending autocorrection or composition has been reported. */
export function runAfterTextCommit(action: () => void): void {
  if (commitText) {
    commitText(action);
  } else {
    action();
  }
}
