import { useTranslation } from 'react-i18next';

import type { NodeRecord } from '@abstract/records/types';
import { toggleElementSelection } from '@entities/editor/model/selectionThunks';
import { useAppDispatch } from '@shared/lib/store/hooks';
import { Touchable } from '@shared/ui/Touchable';

import { MIN_ROW_HEIGHT } from '../lib/rowMetrics';

type Props = { record: NodeRecord; isSelected: boolean };

/** Covers a row, except its drag handle, so that a tap selects it instead of editing it. */
export function RowCheckbox({ record: { id, text }, isSelected }: Props) {
  const { t } = useTranslation('outline');
  const dispatch = useAppDispatch();

  return (
    <Touchable
      role="checkbox"
      aria-label={text || t('placeholder')}
      aria-checked={isSelected}
      position="absolute"
      top={0}
      bottom={0}
      left={0}
      right={MIN_ROW_HEIGHT}
      hoverStyle={{ backgroundColor: 'transparent' }}
      onPress={() => dispatch(toggleElementSelection({ kind: 'node', id }))}
    />
  );
}
