import type { NodeRecord } from '@abstract/records/types';
import { getControlProps } from '@features/edit-content/lib/describeContent';
import { activateControl } from '@features/edit-content/model/activateControl';
import { useAppDispatch } from '@shared/lib/store/hooks';
import { Icon } from '@shared/ui/Icon';
import { Touchable } from '@shared/ui/Touchable';

import { MIN_ROW_HEIGHT } from '../lib/rowMetrics';

type Props = { record: NodeRecord };

export function RowTaskBox({ record }: Props) {
  const dispatch = useAppDispatch();
  const isDone = record.taskState === 'done';

  return (
    <Touchable
      {...getControlProps(record, 'checkbox')}
      keepsFocus
      width={MIN_ROW_HEIGHT}
      height={MIN_ROW_HEIGHT}
      alignItems="center"
      justifyContent="center"
      onPress={() => dispatch(activateControl(record.id, 'checkbox'))}
    >
      <Icon
        name={isDone ? 'check-square' : 'square'}
        color={isDone ? '$success' : '$text'}
      />
    </Touchable>
  );
}
