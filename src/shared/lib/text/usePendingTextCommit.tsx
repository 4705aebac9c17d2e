import { type RefObject, useCallback, useEffect, useRef } from 'react';
import { Platform, TextInput } from 'react-native';

import { registerTextCommit } from './pendingText';

const IS_IOS = Platform.OS === 'ios';
/** The actions still run if the system refuses to move the focus. */
const FOCUS_TIMEOUT_MS = 300;

/**
 * iOS applies a pending autocorrection or composition to whatever text the
 * input is given next, unless the input loses the focus first. To commit it
 * with the keyboard up, the focus passes through the invisible `relayInput`,
 * which the caller renders. The caller ignores a blur while `isCommitting()`.
 */
export function usePendingTextCommit(inputRef: RefObject<TextInput | null>) {
  const relayRef = useRef<TextInput>(null);
  const actionsRef = useRef<(() => void)[]>([]);
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const runActions = useCallback(() => {
    clearTimeout(timeoutRef.current);
    actionsRef.current.splice(0).forEach(runAction => runAction());
  }, []);

  useEffect(() => {
    if (IS_IOS) {
      return registerTextCommit(onCommit => {
        const input = inputRef.current;
        if (actionsRef.current.push(onCommit) > 1) {
          return;
        }
        if (input?.isFocused()) {
          timeoutRef.current = setTimeout(runActions, FOCUS_TIMEOUT_MS);
          relayRef.current?.focus();
          input.focus();
        } else {
          runActions();
        }
      });
    }
  }, [inputRef, runActions]);

  return {
    isCommitting: () => actionsRef.current.length > 0,
    relayInput: IS_IOS && (
      <TextInput
        ref={relayRef}
        accessibilityElementsHidden
        autoComplete="off"
        enterKeyHint="done"
        // The change event of the committed text precedes this event.
        onFocus={runActions}
        style={{ position: 'absolute', width: 1, height: 1, opacity: 0 }}
      />
    ),
  };
}
