import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_WOBBLE } from '@abstract/records/limits';
import { setMapStyle } from '@entities/map/model/commands/mapCommands';
import { selectOpenMap } from '@entities/map/model/documentSlice';
import { executeCommand } from '@entities/map/model/executeCommand';
import { createId } from '@shared/lib/createId';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import { Slider } from '@shared/ui/Slider';

export function WobbleSlider() {
  const { t } = useTranslation('style');
  const dispatch = useAppDispatch();
  const value = useAppSelector(state => selectOpenMap(state)?.wobble ?? 0);
  // All changes of one drag share this key, and so one undo step.
  const dragHistoryKey = useRef<string>(undefined);

  return (
    <Slider
      label={t('wobble.label')}
      minLabel={t('wobble.min')}
      maxLabel={t('wobble.max')}
      min={0}
      max={MAX_WOBBLE}
      value={value}
      onChange={wobble => {
        dragHistoryKey.current ??= createId();
        dispatch(
          executeCommand(setMapStyle({ wobble }), dragHistoryKey.current),
        );
      }}
      onCommit={() => {
        dragHistoryKey.current = undefined;
      }}
    />
  );
}
