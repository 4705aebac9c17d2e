import { useEffect, useId, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import { DEFAULT_PAPER_COLOR } from '@abstract/records/constants';
import { getTree } from '@entities/map/lib/buildTree';
import { createDocument } from '@entities/map/model/commands/createDocument';
import { createWriteContext } from '@entities/map/model/executeCommand';
import { renderThumbnail } from '@entities/scene/api/renderThumbnail';
import { PAPER_COLOR_VALUES } from '@shared/config/mapColors';
import { getDefaultMapFont } from '@shared/lib/i18n/getDefaultMapFont';
import { useDependencies } from '@shared/lib/store/hooks';
import { OUTLINE_WIDTH, OutlinedCard } from '@shared/ui/OutlinedCard';
import { Box, YStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';
import { TitleText } from '@shared/ui/TitleText';
import { Touchable } from '@shared/ui/Touchable';

import type { Template } from '../lib/listTemplates';

type Props = { template: Template; onPress: () => void };

export function TemplateCard({
  template: { name, description, content },
  onPress,
}: Props) {
  const dependencies = useDependencies();
  const descriptionId = useId();
  const [uri, setUri] = useState<string>();

  useEffect(() => {
    const document = createDocument(createWriteContext(dependencies), {
      ...content,
      style: { font: getDefaultMapFont(), ...content.style },
    });
    renderThumbnail(getTree(document), 'card', dependencies.fontStore).then(
      setUri,
      (error: unknown) =>
        console.warn('Thumbnail of a template was not rendered', error),
    );
  }, [content, dependencies]);

  return (
    <Touchable
      aria-label={name}
      aria-describedby={descriptionId}
      flexGrow={1}
      borderRadius="$card"
      hoverStyle={{ boxShadow: '0 5px 14px $scrim' }}
      pressStyle={{ opacity: 0.7 }}
      onPress={onPress}
    >
      <OutlinedCard flexGrow={1} overflow="hidden">
        <Box
          aria-hidden
          aspectRatio={173 / 112}
          style={{ backgroundColor: PAPER_COLOR_VALUES[DEFAULT_PAPER_COLOR] }}
        >
          {uri !== undefined && (
            <Image
              source={{ uri }}
              fadeDuration={0}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Box>
        <YStack
          paddingHorizontal={11}
          paddingTop={5}
          paddingBottom={8}
          borderTopWidth={OUTLINE_WIDTH}
          borderColor="$outline"
        >
          <TitleText fontSize={19} lineHeight={24}>
            {name}
          </TitleText>
          <Text id={descriptionId} variant="caption">
            {description}
          </Text>
        </YStack>
      </OutlinedCard>
    </Touchable>
  );
}
