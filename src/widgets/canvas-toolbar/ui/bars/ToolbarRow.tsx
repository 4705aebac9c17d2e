import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ElementReference } from '@abstract/records/tree';
import { XStack } from '@shared/ui/Stacks';

import { ActionButton } from './ActionButton';
import { AddButton } from './AddButton';
import { ToolButtons } from './ToolButtons';
import { TypingButtons } from './TypingButtons';

type Props = {
  /** Replaces the tools with the buttons for typing into this kind of element. */
  typedKind: ElementReference['kind'] | undefined;
  hasRedo?: boolean;
  hasFit?: boolean;
};

/** Add is the same button while a node is typed, so it stays under the finger. */
export const ToolbarRow = memo(function ToolbarRow({
  typedKind,
  hasRedo,
  hasFit,
}: Props) {
  const { t } = useTranslation('canvas');

  return (
    <XStack
      role="group"
      aria-label={t('toolbar.group')}
      height={64}
      paddingHorizontal={3}
    >
      <ActionButton id="undo" />
      {hasRedo && <ActionButton id="redo" />}
      {typedKind ? (
        <TypingButtons isNode={typedKind === 'node'} />
      ) : (
        <>
          <ToolButtons />
          {hasFit && <ActionButton id="fit" />}
          <ActionButton id="openOutline" />
        </>
      )}
      {(typedKind ?? 'node') === 'node' && <AddButton />}
    </XStack>
  );
});
