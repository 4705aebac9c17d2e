import { useState } from 'react';

/** The state of a dialog's text field. An edit clears the validation error. */
export function useTextDraft(initialText: string) {
  const [draft, setDraft] = useState(initialText);
  const [error, setError] = useState<string | null>(null);

  return {
    draft,
    isUnchanged: draft === initialText,
    setError,
    fieldProps: {
      value: draft,
      error,
      onChangeText: (text: string) => {
        setDraft(text);
        setError(null);
      },
      selectTextOnFocus: true,
      autoComplete: 'off',
      enterKeyHint: 'done',
      blurOnSubmit: false,
    } as const,
  };
}
