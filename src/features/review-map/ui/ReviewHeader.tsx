import { useTranslation } from 'react-i18next';

import { editorActions } from '@entities/editor/model/editorSlice';
import { selectOpenMap } from '@entities/map/model/documentSlice';
import { selectRound } from '@entities/review/model/reviewSlice';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import { Heading } from '@shared/ui/Heading';
import { IconButton } from '@shared/ui/IconButton';
import { Panel } from '@shared/ui/Panel';
import { XStack, YStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

import { selectQuestion } from '../model/roundSelectors';
import { AncestorPath } from './AncestorPath';
import { RoundProgress } from './RoundProgress';

type Props = { maxWidth: number };

export function ReviewHeader({ maxWidth }: Props) {
  const { t } = useTranslation(['review', 'common']);
  const dispatch = useAppDispatch();
  const title = useAppSelector(state => selectOpenMap(state)?.title.trim());
  const { items, answers } = useAppSelector(selectRound);
  const question = useAppSelector(selectQuestion);

  return (
    <Panel width="100%" maxWidth={maxWidth} padding={2}>
      <XStack gap={4} paddingRight={12}>
        <IconButton
          icon="x"
          label={t('end')}
          onPress={() => dispatch(editorActions.exitImmersiveMode())}
        />
        <Heading
          level={1}
          fontSize={24}
          lineHeight={34}
          numberOfLines={1}
          flex={1}
        >
          {title || t('common:untitledMap')}
        </Heading>
        {items.length > 0 && (
          <Text
            fontFamily="$heading"
            fontSize={22}
            lineHeight={34}
            flexShrink={0}
            paddingLeft={6}
          >
            {t('position', {
              position: Math.min(answers.length + 1, items.length),
              totalCount: items.length,
            })}
          </Text>
        )}
      </XStack>
      {items.length > 0 && (
        <YStack
          gap={7}
          paddingHorizontal={13}
          paddingBottom={question ? 6 : 12}
        >
          <RoundProgress itemCount={items.length} answers={answers} />
          {question && <AncestorPath node={question.node} />}
        </YStack>
      )}
    </Panel>
  );
}
