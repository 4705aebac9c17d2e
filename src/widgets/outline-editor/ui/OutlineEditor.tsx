import { Theme } from '@tamagui/core';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shallowEqual } from 'react-redux';

import { selectTool } from '@entities/editor/model/editorSlice';
import { selectSelectedNode } from '@entities/editor/model/selectionSelectors';
import {
  selectFocusRootId,
  selectOpenMap,
  selectTree,
} from '@entities/map/model/documentSlice';
import { getPaper } from '@entities/scene/lib/shapes/paper';
import { useIsWideLayout } from '@shared/lib/hooks/useIsWideLayout';
import { useAppSelector } from '@shared/lib/store/hooks';
import { Card } from '@shared/ui/Card';
import { Box, YStack } from '@shared/ui/Stacks';

import { useRowActions } from '../model/useRowActions';
import { KeyboardSafeArea } from './KeyboardSafeArea';
import { OutlineList } from './OutlineList';
import { OutlineToolbar } from './OutlineToolbar';
import { RowSelectionBar } from './RowSelectionBar';

const MAX_WIDTH = 800;
const MARGIN = 10;

type Props = { topInset: number };

export function OutlineEditor({ topInset }: Props) {
  const insets = useSafeAreaInsets();
  const font = useAppSelector(state => selectOpenMap(state)?.font);
  const focusRootId = useAppSelector(selectFocusRootId);
  const isSelecting = useAppSelector(selectTool).kind === 'lasso';
  const paper = useAppSelector(state => {
    const map = selectOpenMap(state);
    return map && getPaper(map, 1);
  }, shallowEqual);
  const nodeId = useAppSelector(
    state => (selectSelectedNode(state) ?? selectTree(state)?.root)?.id,
  );
  // On a phone, the keyboard stays closed until a row is tapped.
  const initialFocus = useIsWideLayout() && nodeId ? { nodeId } : null;
  const { focusRequest, clearFocusRequest, handleAction } =
    useRowActions(initialFocus);

  return (
    <Box position="absolute" inset={0} backgroundColor="$background">
      <KeyboardSafeArea>
        <YStack
          flex={1}
          gap={MARGIN}
          alignSelf="center"
          width="100%"
          maxWidth={MAX_WIDTH}
          paddingTop={topInset + MARGIN}
          paddingBottom={insets.bottom + MARGIN}
          paddingLeft={insets.left + MARGIN}
          paddingRight={insets.right + MARGIN}
        >
          <Card
            flex={1}
            padding={6}
            overflow="hidden"
            style={{ backgroundColor: paper?.color }}
          >
            {font && paper && (
              // Paper keeps its colour in dark mode.
              <Theme name="light">
                <OutlineList
                  key={focusRootId}
                  font={font}
                  paper={paper}
                  hasCheckbox={isSelecting}
                  focusRequest={focusRequest}
                  onFocusApplied={clearFocusRequest}
                  onAction={handleAction}
                />
              </Theme>
            )}
          </Card>
          {isSelecting && <RowSelectionBar />}
          <OutlineToolbar onAction={handleAction} />
        </YStack>
      </KeyboardSafeArea>
    </Box>
  );
}
