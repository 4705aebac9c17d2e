import { useTranslation } from 'react-i18next';

import { editorActions } from '@entities/editor/model/editorSlice';
import { selectSelection } from '@entities/editor/model/selectionSelectors';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import { Button } from '@shared/ui/Button';
import { MenuTrigger } from '@shared/ui/MenuTrigger';
import { Panel } from '@shared/ui/Panel';
import { YStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

export function LassoPanel() {
  const { t } = useTranslation(['canvas', 'common']);
  const dispatch = useAppDispatch();
  const count = useAppSelector(state => selectSelection(state).elements.length);

  return (
    <Panel
      role="group"
      aria-label={t('selection.menu')}
      flexDirection="row"
      alignItems="center"
      gap={4}
      width="100%"
      maxWidth={600}
      padding={6}
      paddingLeft={14}
    >
      <YStack flex={1}>
        <Text variant="label" aria-live="polite">
          {t('selection.count', { count })}
        </Text>
        <Text variant="caption">{t('hints.lasso')}</Text>
      </YStack>
      <MenuTrigger
        label={t('common:more')}
        onOpen={anchor =>
          dispatch(
            editorActions.openDialog({
              kind: 'menu',
              menuId: 'selection',
              anchor,
            }),
          )
        }
      />
      <Button
        label={t('common:done')}
        onPress={() => dispatch(editorActions.resetTool())}
      />
    </Panel>
  );
}
