import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Fills the screen above the soft keyboard, and follows its animation. */
export function KeyboardSafeArea({ children }: PropsWithChildren) {
  const { bottom } = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
