import { useEffect, useEffectEvent, useState } from 'react';

import { useIsScreenFocused } from '@shared/lib/hooks/useIsScreenFocused';
import { useServices } from '@shared/lib/store/hooks';
import type { InputFile } from '@shared/services/files/types';
import { Heading } from '@shared/ui/Heading';
import { Icon } from '@shared/ui/Icon';
import { Overlay } from '@shared/ui/Overlay';
import { Panel } from '@shared/ui/Panel';
import { YStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

type Props = {
  title: string;
  message: string;
  isDisabled: boolean;
  onDrop: (files: InputFile[]) => void;
};

/** Stays subscribed while disabled: a browser navigates to a file that nothing accepts. */
export function DropTarget({ title, message, isDisabled, onDrop }: Props) {
  const { subscribeToFileDrops } = useServices().files;
  const isScreenFocused = useIsScreenFocused();
  const [isDragging, setIsDragging] = useState(false);
  const handleDrop = useEffectEvent(
    (files: InputFile[]) => isDisabled || onDrop(files),
  );

  useEffect(() => {
    if (isScreenFocused) {
      return subscribeToFileDrops?.({
        onDragChange: setIsDragging,
        onDrop: files => handleDrop(files),
      });
    }
  }, [isScreenFocused, subscribeToFileDrops]);

  return (
    <Overlay
      isOpen={isDragging && !isDisabled}
      label={title}
      isDimmed
      onClose={() => setIsDragging(false)}
      alignItems="center"
      justifyContent="center"
      padding={24}
    >
      <Panel width="100%" maxWidth={460} padding={12} borderRadius="$sheet">
        <YStack
          alignItems="center"
          gap={10}
          paddingVertical={44}
          paddingHorizontal={24}
          borderWidth={2}
          borderStyle="dashed"
          borderColor="$accent"
          borderRadius="$card"
        >
          <Icon name="download" size={32} color="$accent" />
          <Heading textAlign="center">{title}</Heading>
          <Text variant="secondary" textAlign="center">
            {message}
          </Text>
        </YStack>
      </Panel>
    </Overlay>
  );
}
