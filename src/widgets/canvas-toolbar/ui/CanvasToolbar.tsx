import { useTranslation } from 'react-i18next';

import {
  selectEditedElement,
  selectIsStudying,
} from '@entities/editor/model/editorSlice';
import { StudyBar } from '@features/study-map/ui/StudyBar';
import { useIsWideLayout } from '@shared/lib/hooks/useIsWideLayout';
import { useKeyboardInset } from '@shared/lib/hooks/useKeyboardInset';
import { useSelectorAfterPaint } from '@shared/lib/hooks/useSelectorAfterPaint';
import { useAppSelector } from '@shared/lib/store/hooks';
import type { RootState } from '@shared/lib/store/types';
import { Panel } from '@shared/ui/Panel';
import { Text } from '@shared/ui/Text';

import { ContextPanel } from './ContextPanel';
import { MainToolbar } from './MainToolbar';
import { TypingBar } from './TypingBar';

const selectEditedKind = (state: RootState) => selectEditedElement(state)?.kind;

/** Renders its bars from the bottom up, for a `column-reverse` parent. */
export function CanvasToolbar() {
  const { t } = useTranslation('canvas');
  const isWide = useIsWideLayout();
  const hasSoftKeyboard = useKeyboardInset() > 0;
  const isStudying = useAppSelector(selectIsStudying);
  const editedKind = useSelectorAfterPaint(selectEditedKind);

  if (isStudying) {
    return <StudyBar />;
  }
  if (hasSoftKeyboard || (editedKind && !isWide)) {
    return editedKind && <TypingBar />;
  }
  return (
    <>
      <MainToolbar />
      {editedKind ? (
        <Panel paddingHorizontal={14} paddingVertical={5}>
          <Text variant="secondary">
            {t(editedKind === 'node' ? 'hints.nodeKeys' : 'hints.textKeys')}
          </Text>
        </Panel>
      ) : (
        <ContextPanel />
      )}
    </>
  );
}
