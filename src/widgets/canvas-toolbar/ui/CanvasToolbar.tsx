import {
  selectEditedElement,
  selectIsStudying,
} from '@entities/editor/model/editorSlice';
import { StudyBar } from '@features/study-map/ui/StudyBar';
import { useKeyboardInset } from '@shared/lib/hooks/useKeyboardInset';
import { useAppSelector } from '@shared/lib/store/hooks';
import type { RootState } from '@shared/lib/store/types';
import { Panel } from '@shared/ui/Panel';

import { useToolbarLayout } from '../model/useToolbarLayout';
import { DockedToolbar } from './bars/DockedToolbar';
import { ToolbarRow } from './bars/ToolbarRow';
import { ContextPanel, selectHasContextPanel } from './panels/ContextPanel';
import { TypingHint } from './panels/TypingHint';
import { SelectionBar } from './selection/SelectionBar';

const selectEditedKind = (state: RootState) => selectEditedElement(state)?.kind;

type Props = { hasFit: boolean };

/** Renders its bars from the bottom up, for a `column-reverse` parent. */
export function CanvasToolbar({ hasFit }: Props) {
  const layout = useToolbarLayout();
  const hasSoftKeyboard = useKeyboardInset() > 0;
  const isStudying = useAppSelector(selectIsStudying);
  const editedKind = useAppSelector(selectEditedKind);
  const panel = useAppSelector(selectHasContextPanel) && <ContextPanel />;
  const typedKind =
    layout === 'desktop' && !hasSoftKeyboard ? undefined : editedKind;

  if (isStudying) {
    return <StudyBar />;
  }
  if (hasSoftKeyboard && !editedKind) {
    return null;
  }
  if (layout === 'phone') {
    return <DockedToolbar typedKind={typedKind} panel={panel} />;
  }
  return (
    <>
      <Panel width="100%" maxWidth={hasFit ? 680 : 620} borderRadius={20}>
        <ToolbarRow typedKind={typedKind} hasRedo hasFit={hasFit} />
      </Panel>
      {!editedKind && panel}
      {layout === 'desktop' &&
        (editedKind ? (
          <TypingHint isNode={editedKind === 'node'} />
        ) : (
          <SelectionBar />
        ))}
    </>
  );
}
