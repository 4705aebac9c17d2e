import { FocusBreadcrumb } from '@features/focus-node/ui/FocusBreadcrumb';

import { BarStack } from './BarStack';
import { EditorFindBar } from './EditorFindBar';
import { EditorNotices } from './EditorNotices';
import { TopBar } from './TopBar';

type Props = { hasMap: boolean; onHeightChange: (height: number) => void };

export function EditorHeader({ hasMap, onHeightChange }: Props) {
  return (
    <BarStack edge="top" onHeightChange={onHeightChange}>
      <TopBar />
      <FocusBreadcrumb />
      <EditorFindBar />
      {hasMap && <EditorNotices />}
    </BarStack>
  );
}
