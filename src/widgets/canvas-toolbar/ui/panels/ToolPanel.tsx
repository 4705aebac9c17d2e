import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';

import { editorActions } from '@entities/editor/model/editorSlice';
import { useAppDispatch } from '@shared/lib/store/hooks';
import { IconButton } from '@shared/ui/IconButton';
import { Panel } from '@shared/ui/Panel';
import { XStack, YStack } from '@shared/ui/Stacks';

const MAX_HEIGHT_RATIO = 0.4;

type Props = { header: ReactNode; maxWidth?: number; children?: ReactNode };

/** The options of the active tool, with the button that leaves it. */
export function ToolPanel({ header, maxWidth = 600, children }: Props) {
  const { t } = useTranslation(['canvas', 'common']);
  const dispatch = useAppDispatch();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;

  return (
    <Panel
      role="group"
      aria-label={t('tools.options')}
      width="100%"
      maxWidth={maxWidth}
      padding={3}
    >
      <XStack>
        {header}
        <IconButton
          icon="x"
          label={t('common:close')}
          onPress={() => dispatch(editorActions.resetTool())}
        />
      </XStack>
      {children && (
        <ScrollView style={{ maxHeight }}>
          <YStack paddingVertical={3}>{children}</YStack>
        </ScrollView>
      )}
    </Panel>
  );
}
