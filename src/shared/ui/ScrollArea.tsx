import type { ReactNode } from 'react';
import { Platform, ScrollView } from 'react-native';

type Props = { label: string; children: ReactNode };

/** In a browser it takes the focus, so that the keyboard can scroll plain text. */
export function ScrollArea({ label, children }: Props) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...(Platform.OS === 'web' && {
        role: 'group',
        'aria-label': label,
        tabIndex: 0,
      })}
    >
      {children}
    </ScrollView>
  );
}
