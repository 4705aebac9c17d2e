import { memo } from 'react';

import type { ButtonActionId } from '@entities/editor/model/actions/types';
import { useAction } from '@entities/editor/model/actions/useAction';
import { Icon } from '@shared/ui/Icon';

import { ToolbarSlot } from './ToolbarSlot';

type Props = { id: ButtonActionId };

export const ActionButton = memo(function ActionButton({ id }: Props) {
  const { icon, ...slotProps } = useAction(id);

  return (
    <ToolbarSlot {...slotProps}>
      <Icon name={icon} size={22} />
    </ToolbarSlot>
  );
});
