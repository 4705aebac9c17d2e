import { memo } from 'react';
import { View } from 'react-native';

import type { NodeRecord } from '@abstract/records/types';
import type { Rect } from '@entities/scene/lib/geometry/types';
import type { ControlKind } from '@entities/scene/lib/layout/queries/findPartAt';
import { getControlProps } from '@features/edit-content/lib/describeContent';
import { activateControl } from '@features/edit-content/model/activateControl';
import { useAppDispatch } from '@shared/lib/store/hooks';

import { createActivationProps } from '../lib/createActivationProps';

type Props = Rect & { record: NodeRecord; kind: ControlKind };

/** Mirrors a drawn checkbox, link or details icon. */
export const AccessibleControl = memo(function AccessibleControl({
  record,
  kind,
  x,
  y,
  width,
  height,
}: Props) {
  const dispatch = useAppDispatch();
  const handleActivation = () => dispatch(activateControl(record.id, kind));

  return (
    <View
      {...getControlProps(record, kind)}
      {...createActivationProps(handleActivation)}
      style={{ position: 'absolute', left: x, top: y, width, height }}
    />
  );
});
