import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { editorActions } from '@entities/editor/model/editorSlice';
import { addChildToSelection } from '@features/edit-node/model/addNodeThunks';
import { useIsWideLayout } from '@shared/lib/hooks/useIsWideLayout';
import { useAppDispatch } from '@shared/lib/store/hooks';
import { Button } from '@shared/ui/Button';
import { Panel } from '@shared/ui/Panel';
import { Box, XStack } from '@shared/ui/Stacks';

import { useHasSingleRow } from '../model/useHasSingleRow';
import { HistoryButtons } from './HistoryButtons';
import { ToolbarButton } from './ToolbarButton';
import { ToolButtons } from './ToolButtons';

export const MainToolbar = memo(function MainToolbar() {
  const { t } = useTranslation('canvas');
  const dispatch = useAppDispatch();
  const isWide = useIsWideLayout();
  const hasSingleRow = useHasSingleRow();

  const addButton = (
    <Button
      icon="plus"
      label={t('toolbar.add')}
      flexGrow={6}
      marginLeft={isWide ? 4 : 2}
      marginRight={isWide ? 8 : 2}
      paddingHorizontal={isWide ? 20 : 10}
      onPress={() => dispatch(addChildToSelection())}
    />
  );
  const outlineButton = (
    <ToolbarButton
      icon="list"
      label={t('toolbar.outline')}
      onPress={() => dispatch(editorActions.setOutlineOpen(true))}
    />
  );
  const panelProps = {
    role: 'group',
    'aria-label': t('toolbar.group'),
  } as const;

  return hasSingleRow ? (
    <Panel {...panelProps} flexDirection="row" minWidth={600} padding={7}>
      {addButton}
      <ToolButtons />
      <Box width={1} margin={7} backgroundColor="$border" />
      <HistoryButtons />
      {outlineButton}
    </Panel>
  ) : (
    <Panel {...panelProps} width="100%" maxWidth={600} padding={6} gap={4}>
      <XStack>
        <ToolButtons />
      </XStack>
      <XStack>
        <HistoryButtons />
        {addButton}
        {outlineButton}
      </XStack>
    </Panel>
  );
});
