import { useLayoutEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { selectOpenMap } from '@entities/map/model/documentSlice';
import { selectCurrentItem } from '@entities/review/model/reviewSlice';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import { Panel } from '@shared/ui/Panel';

import { selectQuestion } from '../model/roundSelectors';
import { dropInvalidItems } from '../model/roundThunks';
import { QuestionControls } from './QuestionControls';
import { RoundSummary } from './RoundSummary';

type Props = { maxWidth: number; isDocked: boolean };

export function ReviewFooter({ maxWidth, isDocked }: Props) {
  const dispatch = useAppDispatch();
  const safeArea = useSafeAreaInsets();
  const mapId = useAppSelector(state => selectOpenMap(state)?.id);
  const item = useAppSelector(selectCurrentItem);
  const question = useAppSelector(selectQuestion);

  useLayoutEffect(() => {
    if (mapId && item && !question) {
      dispatch(dropInvalidItems(mapId));
    }
  }, [dispatch, mapId, item, question]);

  return (
    <Panel
      width="100%"
      borderRadius="$sheet"
      {...(isDocked
        ? {
            borderBottomLeftRadius: 0,
            borderBottomRightRadius: 0,
            borderBottomWidth: 0,
            paddingBottom: safeArea.bottom,
          }
        : { maxWidth })}
    >
      {question && <QuestionControls question={question} />}
      {!item && <RoundSummary />}
    </Panel>
  );
}
