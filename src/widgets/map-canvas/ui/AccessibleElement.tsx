import { memo } from 'react';
import { Platform, View } from 'react-native';

import type { ElementReference } from '@abstract/records/tree';
import type { Rect } from '@entities/scene/lib/geometry/types';
import { useAppDispatch } from '@shared/lib/store/hooks';
import { HiddenDescription } from '@shared/ui/HiddenDescription';
import { PlainView } from '@shared/ui/PlainView';

import { createActivationProps } from '../lib/createActivationProps';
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
    isChecked?: boolean;
    description?: string;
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
  isChecked,
  description,
}: Props) {
  const dispatch = useAppDispatch();
  const descriptionId = `${getAccessibleElementId(id)}-description`;
  const handleActivation = () => dispatch(activateElement({ kind, id }));
  // On the web, a `View` with the button role also takes the focus and keys.
  const Container = kind === 'node' ? PlainView : View;

  return (
    <Container
      id={getAccessibleElementId(id)}
      role={kind === 'node' ? 'treeitem' : 'button'}
      aria-label={label}
      aria-expanded={isExpanded}
      aria-checked={isChecked}
      {...createActivationProps(handleActivation)}
      {...Platform.select<object>({
        web: {
          'aria-level': level,
          'aria-describedby': description ? descriptionId : undefined,
          [kind === 'node' ? 'aria-selected' : 'aria-pressed']: isSelected,
        },
        default: {
          'aria-selected': isSelected,
          accessibilityHint: levelHint,
          'aria-valuetext': description,
        },
      })}
      style={{ position: 'absolute', left: x, top: y, width, height }}
    >
      <HiddenDescription id={descriptionId} text={description} />
    </Container>
  );
});
