import { memo } from 'react';
import { Platform, View } from 'react-native';

import type { ElementReference } from '@abstract/records/tree';
import type { Rect } from '@entities/scene/model/types';
import { useAppDispatch } from '@shared/lib/store/hooks';

import { getAccessibleElementId } from '../lib/elementIds';
import { activateElement } from '../model/activateElement';

type Props = ElementReference &
  Rect & {
    label: string;
    isSelected: boolean;
    level?: number;
    /** Read on iOS and Android, which have no tree role. */
    levelHint?: string;
    isExpanded?: boolean;
  };

export const AccessibleElement = memo(function AccessibleElement({
  kind,
  id,
  x,
  y,
  width,
  height,
  label,
  isSelected,
  level,
  levelHint,
  isExpanded,
}: Props) {
  const dispatch = useAppDispatch();
  const handleActivation = () => dispatch(activateElement({ kind, id }));

  return (
    <View
      id={getAccessibleElementId(id)}
      role={kind === 'node' ? 'treeitem' : 'button'}
      aria-label={label}
      aria-expanded={isExpanded}
      {...Platform.select<object>({
        web: {
          'aria-level': level,
          [kind === 'node' ? 'aria-selected' : 'aria-pressed']: isSelected,
          // Only a click without a pointer has `detail` 0.
          onClick: ({ detail }: { detail: number }) =>
            detail === 0 && handleActivation(),
        },
        default: {
          accessible: true,
          'aria-selected': isSelected,
          accessibilityHint: levelHint,
          accessibilityActions: [{ name: 'activate' }],
          onAccessibilityAction: handleActivation,
        },
      })}
      style={{ position: 'absolute', left: x, top: y, width, height }}
    />
  );
});
