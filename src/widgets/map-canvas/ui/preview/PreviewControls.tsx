import { useTranslation } from 'react-i18next';

import { useIsWideLayout } from '@shared/lib/hooks/useIsWideLayout';
import { Button } from '@shared/ui/Button';
import { IconButton } from '@shared/ui/IconButton';
import { Panel } from '@shared/ui/Panel';
import { XStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

import type { Preview } from '../../model/preview/usePreview';

type Props = { preview: Preview; onCopy: () => void };

export function PreviewControls({ preview, onCopy }: Props) {
  const { t } = useTranslation(['versions', 'canvas']);
  const hasZoomButtons = useIsWideLayout();

  return (
    <XStack
      position="absolute"
      right={10}
      bottom={10}
      left={10}
      alignItems="flex-end"
      justifyContent="space-between"
      gap={8}
      pointerEvents="box-none"
    >
      {preview.selectedNode ? (
        <Panel flexShrink={1}>
          <Button
            variant="ghost"
            icon="copy"
            label={t('preview.copyNode')}
            borderRadius="$card"
            onPress={onCopy}
          />
        </Panel>
      ) : (
        <Panel
          flexShrink={1}
          paddingHorizontal={12}
          paddingVertical={6}
          pointerEvents="none"
        >
          <Text variant="caption">{t('preview.copyHint')}</Text>
        </Panel>
      )}
      <Panel
        role="group"
        aria-label={t('canvas:zoom.group')}
        flexDirection="row"
      >
        {hasZoomButtons && (
          <>
            <IconButton
              icon="minus"
              label={t('canvas:zoom.out')}
              onPress={() => preview.stepZoom(-1)}
            />
            <IconButton
              icon="plus"
              label={t('canvas:zoom.in')}
              onPress={() => preview.stepZoom(1)}
            />
          </>
        )}
        <IconButton
          icon="maximize"
          label={t('canvas:zoom.fit')}
          onPress={preview.fitScene}
        />
      </Panel>
    </XStack>
  );
}
