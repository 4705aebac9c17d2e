import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePreventScreenRemoval } from '@shared/lib/hooks/usePreventScreenRemoval';

import { EnterTransition } from './EnterTransition';
import { Heading } from './Heading';
import { Overlay } from './Overlay';
import { Panel } from './Panel';
import { XStack, YStack } from './Stacks';
import { Text } from './Text';

type Props = {
  isOpen: boolean;
  title: string;
  /** `null` during work that cannot be cancelled: Esc, Back and the backdrop do nothing. */
  onClose: (() => void) | null;
  message?: string;
  children?: ReactNode;
  actions?: ReactNode;
  /** `false` protects typed text from a stray press outside the dialog. */
  closesOnBackdrop?: boolean;
  /** The user did not ask for it, so it waits until no other overlay is open. */
  isNotice?: boolean;
};

export function Dialog({
  isOpen,
  title,
  onClose,
  message,
  children,
  actions,
  closesOnBackdrop,
  isNotice,
}: Props) {
  const safeArea = useSafeAreaInsets();
  usePreventScreenRemoval(isOpen && !onClose);

  return (
    <Overlay
      isOpen={isOpen}
      label={title}
      isDimmed
      isNotice={isNotice}
      closesOnBackdrop={closesOnBackdrop}
      onClose={() => onClose?.()}
      alignItems="center"
      justifyContent="center"
      paddingHorizontal={16}
      paddingTop={safeArea.top + 16}
      paddingBottom={safeArea.bottom + 16}
    >
      <EnterTransition
        offsetY={12}
        style={{ width: '100%', maxWidth: 420, flexShrink: 1 }}
      >
        <Panel flexShrink={1} borderRadius="$sheet" paddingVertical={16}>
          <ScrollView keyboardShouldPersistTaps="handled">
            <YStack gap={12} paddingHorizontal={22} paddingVertical={4}>
              <Heading>{title}</Heading>
              {message ? <Text variant="paragraph">{message}</Text> : null}
              {children}
            </YStack>
          </ScrollView>
          {actions && (
            <XStack
              flexWrap="wrap"
              justifyContent="flex-end"
              gap={8}
              paddingHorizontal={22}
              paddingTop={16}
              paddingBottom={4}
            >
              {actions}
            </XStack>
          )}
        </Panel>
      </EnterTransition>
    </Overlay>
  );
}
