import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { selectOpenMap, selectTree } from '@entities/map/model/documentSlice';
import { selectSelectedNode } from '@entities/map/model/selectionSlice';
import { useIsWideLayout } from '@shared/lib/hooks/useIsWideLayout';
import { useAppSelector } from '@shared/lib/store/hooks';
import { Card } from '@shared/ui/Card';
import { Box, YStack } from '@shared/ui/Stacks';

import { useRowActions } from '../model/useRowActions';
import { KeyboardSafeArea } from './KeyboardSafeArea';
import { OutlineList } from './OutlineList';
import { OutlineToolbar } from './OutlineToolbar';

const MAX_WIDTH = 800;
const MARGIN = 10;

type Props = { topInset: number; onClose: () => void };

export function OutlineEditor({ topInset, onClose }: Props) {
  const insets = useSafeAreaInsets();
  const font = useAppSelector(state => selectOpenMap(state)?.font);
  const nodeId = useAppSelector(
    state => (selectSelectedNode(state) ?? selectTree(state)?.root)?.id,
  );
  // On a phone, the keyboard stays closed until a row is tapped.
  const initialFocus = useIsWideLayout() && nodeId ? { nodeId } : null;
  const { focusRequest, clearFocusRequest, handleAction, handlePaste } =
    useRowActions(initialFocus, onClose);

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
          <Card flex={1} padding={6} overflow="hidden">
            {font && (
              <OutlineList
                font={font}
                focusRequest={focusRequest}
                onFocusApplied={clearFocusRequest}
                onAction={handleAction}
                onPaste={handlePaste}
              />
            )}
          </Card>
          <OutlineToolbar onAction={handleAction} />
        </YStack>
      </KeyboardSafeArea>
    </Box>
  );
}
