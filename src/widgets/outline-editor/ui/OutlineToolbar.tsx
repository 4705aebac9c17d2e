import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { selectTree } from '@entities/map/model/documentSlice';
import {
  selectCanRedo,
  selectCanUndo,
} from '@entities/map/model/history/historyThunks';
import { selectSelectedNode } from '@entities/map/model/selectionSlice';
import {
  findMovePosition,
  type MoveDirection,
} from '@features/edit-outline/lib/findMovePosition';
import { useIsWideLayout } from '@shared/lib/hooks/useIsWideLayout';
import { useAppSelector, useAppStore } from '@shared/lib/store/hooks';
import type { RootState } from '@shared/lib/store/types';
import { Button } from '@shared/ui/Button';
import { IconButton } from '@shared/ui/IconButton';
import { Panel } from '@shared/ui/Panel';
import { XStack } from '@shared/ui/Stacks';

import type { RowAction } from '../lib/resolveRowKey';
import type { RowActionHandler } from '../model/useRowActions';

const MOVE_DIRECTIONS: MoveDirection[] = ['outdent', 'indent', 'up', 'down'];
const ICONS = {
  outdent: 'chevrons-left',
  indent: 'chevrons-right',
  up: 'arrow-up',
  down: 'arrow-down',
  undo: 'rotate-ccw',
  redo: 'rotate-cw',
  close: 'share-2',
} as const;

function selectDisabledActions(state: RootState): RowAction[] {
  const node = selectSelectedNode(state);
  return [
    ...MOVE_DIRECTIONS.filter(
      direction => !node || !findMovePosition(node, direction),
    ),
    ...(selectCanUndo(state) ? [] : (['undo'] as const)),
    ...(selectCanRedo(state) ? [] : (['redo'] as const)),
  ];
}

type Props = { onAction: RowActionHandler };

export const OutlineToolbar = memo(function OutlineToolbar({
  onAction,
}: Props) {
  const { t } = useTranslation('outline');
  const store = useAppStore();
  const isWide = useIsWideLayout();
  const disabledActions = useAppSelector(selectDisabledActions, shallowEqual);

  const performAction = (action: RowAction) => {
    const node =
      selectSelectedNode(store.getState()) ??
      selectTree(store.getState())?.root;
    if (node) {
      onAction(action, { nodeId: node.id });
    }
  };
  const renderButton = (action: keyof typeof ICONS) => (
    <IconButton
      key={action}
      showsLabel
      keepsFocus
      icon={ICONS[action]}
      label={t(action)}
      isDisabled={disabledActions.includes(action)}
      paddingHorizontal={isWide ? 10 : 6}
      onPress={() => performAction(action)}
    />
  );
  const addButton = (
    <Button
      keepsFocus
      variant="primary"
      icon="plus"
      label={t('add')}
      flexGrow={1}
      onPress={() => performAction('split')}
    />
  );

  return isWide ? (
    <Panel
      flexDirection="row"
      alignItems="center"
      alignSelf="center"
      gap={4}
      paddingVertical={8}
      paddingHorizontal={12}
    >
      {addButton}
      {[...MOVE_DIRECTIONS, ...(['undo', 'redo', 'close'] as const)].map(
        renderButton,
      )}
    </Panel>
  ) : (
    <Panel gap={4} padding={8}>
      <XStack justifyContent="space-around">
        {MOVE_DIRECTIONS.map(renderButton)}
      </XStack>
      <XStack gap={6}>
        {renderButton('undo')}
        {renderButton('redo')}
        {addButton}
        {renderButton('close')}
      </XStack>
    </Panel>
  );
});
