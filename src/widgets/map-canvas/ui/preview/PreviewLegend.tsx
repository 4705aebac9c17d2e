import { useTranslation } from 'react-i18next';

import { CHANGE_COLORS } from '@shared/config/mapColors';
import { IconButton } from '@shared/ui/IconButton';
import { Panel } from '@shared/ui/Panel';
import { Box, XStack, YStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

import type { PreviewContent } from '../../model/preview/types';

const CHANGE_TYPES = ['removed', 'edited'] as const;

type Props = { content: PreviewContent; onNextChange: () => void };

export function PreviewLegend({ content, onNextChange }: Props) {
  const { t } = useTranslation('versions');
  const types = CHANGE_TYPES.filter(type => content[`${type}Ids`].size > 0);

  return (
    types.length > 0 && (
      <Panel
        position="absolute"
        top={10}
        left={10}
        maxWidth="92%"
        flexDirection="row"
        alignItems="center"
        paddingLeft={12}
      >
        <YStack flexShrink={1} gap={2} paddingVertical={4}>
          {types.map(type => (
            <XStack key={type} gap={7}>
              <Box
                width={18}
                height={12}
                borderRadius={4}
                borderWidth={2}
                borderStyle={type === 'removed' ? 'dashed' : 'solid'}
                borderColor={CHANGE_COLORS[type]}
              />
              <Text variant="caption" color="$text" flexShrink={1}>
                {t(`preview.${type}`)}
              </Text>
            </XStack>
          ))}
        </YStack>
        <IconButton
          icon="chevron-right"
          label={t('preview.nextChange')}
          borderRadius="$card"
          isDisabled={content.changedNodeIds.length === 0}
          onPress={onNextChange}
        />
      </Panel>
    )
  );
}
