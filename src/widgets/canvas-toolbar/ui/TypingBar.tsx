import { useTranslation } from 'react-i18next';

import { editorActions } from '@entities/editor/model/editorSlice';
import {
  addChildToActiveNode,
  addChildToSelection,
  addSiblingToEditedParent,
  selectEditedNode,
} from '@features/edit-node/model/addNodeThunks';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import { Button } from '@shared/ui/Button';
import { IconButton } from '@shared/ui/IconButton';
import { Panel } from '@shared/ui/Panel';

const BUTTON_STYLE = {
  flexGrow: 1,
  flexShrink: 1,
  paddingHorizontal: 4,
  gap: 4,
};

/** Replaces the toolbar above the soft keyboard. */
export function TypingBar() {
  const { t } = useTranslation(['canvas', 'common']);
  const dispatch = useAppDispatch();
  const depth = useAppSelector(state => selectEditedNode(state)?.depth);
  const isNode = depth !== undefined;

  return (
    <Panel flexDirection="row" width="100%" maxWidth={600} padding={5} gap={4}>
      {isNode && (
        <>
          <Button
            {...BUTTON_STYLE}
            icon="plus"
            label={t('toolbar.add')}
            onPress={() => dispatch(addChildToSelection())}
          />
          <Button
            {...BUTTON_STYLE}
            variant="secondary"
            icon="corner-down-right"
            label={t('toolbar.addChild')}
            onPress={() => dispatch(addChildToActiveNode('parent'))}
          />
          <IconButton
            icon="corner-left-up"
            label={t('toolbar.addParentSibling')}
            isDisabled={depth < 2}
            onPress={() => dispatch(addSiblingToEditedParent())}
          />
        </>
      )}
      <Button
        {...BUTTON_STYLE}
        variant={isNode ? 'ghost' : 'primary'}
        label={t('common:done')}
        onPress={() => dispatch(editorActions.closeTextEdit())}
      />
    </Panel>
  );
}
