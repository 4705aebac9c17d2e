import { useTranslation } from 'react-i18next';

import { editorActions } from '@entities/editor/model/editorSlice';
import {
  addChildToActiveNode,
  addChildToSelection,
} from '@features/edit-node/model/addNodeThunks';
import { useAppDispatch } from '@shared/lib/store/hooks';
import { Button } from '@shared/ui/Button';
import { Panel } from '@shared/ui/Panel';

const BUTTON_STYLE = { flexGrow: 1, paddingHorizontal: 10 };

type Props = { isNode: boolean };

/** Replaces the toolbar above the soft keyboard. */
export function TypingBar({ isNode }: Props) {
  const { t } = useTranslation(['canvas', 'common']);
  const dispatch = useAppDispatch();

  return (
    <Panel flexDirection="row" width="100%" maxWidth={600} padding={5} gap={6}>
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
        </>
      )}
      <Button
        {...BUTTON_STYLE}
        variant={isNode ? 'ghost' : 'primary'}
        icon="check"
        label={t('common:done')}
        onPress={() => dispatch(editorActions.closeTextEdit())}
      />
    </Panel>
  );
}
