import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { useAction } from '@entities/editor/model/actions/useAction';
import { editorActions } from '@entities/editor/model/editorSlice';
import { selectSelectedNode } from '@entities/editor/model/selectionSelectors';
import { selectionActions } from '@entities/editor/model/selectionSlice';
import { selectTree } from '@entities/map/model/documentSlice';
import {
  selectCanShiftSelection,
  shiftSelection,
} from '@features/move-node/model/shiftSelection';
import { useIsWideLayout } from '@shared/lib/hooks/useIsWideLayout';
import { useAppSelector, useAppStore } from '@shared/lib/store/hooks';
import { Button } from '@shared/ui/Button';
import { IconButton } from '@shared/ui/IconButton';
import { MenuTrigger } from '@shared/ui/MenuTrigger';
import { Panel } from '@shared/ui/Panel';
import { XStack } from '@shared/ui/Stacks';

import type { RowActionHandler } from '../model/useRowActions';

const SHIFT_BUTTONS = [
  { direction: 'outdent', icon: 'chevrons-left' },
  { direction: 'indent', icon: 'chevrons-right' },
  { direction: 'up', icon: 'arrow-up' },
  { direction: 'down', icon: 'arrow-down' },
] as const;

type Props = { onAction: RowActionHandler };

export const OutlineToolbar = memo(function OutlineToolbar({
  onAction,
}: Props) {
  const { t } = useTranslation('outline');
  const store = useAppStore();
  const isWide = useIsWideLayout();
  const enabledShifts = useAppSelector(
    state =>
      SHIFT_BUTTONS.map(({ direction }) =>
        selectCanShiftSelection(state, direction),
      ),
    shallowEqual,
  );
  const buttonProps = {
    showsLabel: true,
    keepsFocus: true,
    paddingHorizontal: isWide ? 10 : 4,
  };

  /** Selects the root when no row is selected, and returns the selected row. */
  const ensureSelectedRow = () => {
    const root = selectTree(store.getState())?.root;
    if (root && !selectSelectedNode(store.getState())) {
      store.dispatch(selectionActions.setNode(root.id));
    }
    return selectSelectedNode(store.getState());
  };

  const shiftButtons = SHIFT_BUTTONS.map(({ direction, icon }, index) => (
    <IconButton
      key={direction}
      {...buttonProps}
      icon={icon}
      label={t(direction)}
      isDisabled={!enabledShifts[index]}
      onPress={() => store.dispatch(shiftSelection(direction))}
    />
  ));
  const menuButton = (
    <MenuTrigger
      label={t('rowMenu')}
      onOpen={anchor => {
        ensureSelectedRow();
        store.dispatch(
          editorActions.openDialog({
            kind: 'menu',
            menuId: 'selection',
            anchor,
          }),
        );
      }}
    />
  );
  const historyButtons = [useAction('undo'), useAction('redo')].map(props => (
    <IconButton key={props.icon} {...buttonProps} {...props} />
  ));
  const closeButton = (
    <IconButton
      {...buttonProps}
      icon="share-2"
      label={t('close')}
      onPress={() => store.dispatch(editorActions.setOutlineOpen(false))}
    />
  );
  const addButton = (
    <Button
      keepsFocus
      icon="plus"
      label={t('add')}
      flexGrow={1}
      onPress={() => onAction('split', ensureSelectedRow()?.id ?? '')}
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
      {shiftButtons}
      {menuButton}
      {historyButtons}
      {closeButton}
    </Panel>
  ) : (
    <Panel gap={4} padding={8}>
      <XStack justifyContent="space-around">
        {shiftButtons}
        {menuButton}
      </XStack>
      <XStack gap={6}>
        {historyButtons}
        {addButton}
        {closeButton}
      </XStack>
    </Panel>
  );
});
