import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { editorActions } from '@entities/editor/model/editorSlice';
import { selectSelectedNodes } from '@entities/editor/model/selectionSelectors';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import { Button } from '@shared/ui/Button';
import { Panel } from '@shared/ui/Panel';
import { Text } from '@shared/ui/Text';

export function RowSelectionBar() {
  const { t } = useTranslation(['outline', 'common']);
  const dispatch = useAppDispatch();
  const rowCount = useAppSelector(state => selectSelectedNodes(state).length);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Panel
      flexDirection="row"
      alignItems="center"
      alignSelf="center"
      maxWidth="100%"
      gap={8}
      padding={2}
      paddingLeft={14}
    >
      <Text role="status" variant="secondary" flexShrink={1}>
        {t('selectionHint', { rowCount })}
      </Text>
      <Button
        variant="ghost"
        label={t('common:done')}
        onPress={() => dispatch(editorActions.resetTool())}
      />
    </Panel>
  );
}
